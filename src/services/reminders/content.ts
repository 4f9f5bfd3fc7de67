import type { NotificationContentInput, NotificationRequest } from 'expo-notifications';
import { Platform } from 'react-native';

import { REMINDER_MESSAGE, SAVE_FAILURE_MESSAGE } from '../../data/messages';
import { ANDROID_VIBRATION_PATTERN_MS } from '../vibrationPattern';
import { LIFT_CATEGORY_ID } from './category';
import { CHIME_SOUND, SILENT_SOUND } from './sounds';
import type { AlertOptions } from './types';

const LIFT_CONTENT = {
  body: REMINDER_MESSAGE,
  categoryIdentifier: LIFT_CATEGORY_ID,
};

const CONTENT_BY_KIND = {
  lift: LIFT_CONTENT,
  immediateLift: LIFT_CONTENT,
  followUp: {
    body: 'Reminders have slowed down. Open Sitwell to get back on schedule.',
    categoryIdentifier: LIFT_CATEGORY_ID,
  },
  finalFollowUp: {
    body: 'Reminders have stopped. Open Sitwell to start them again.',
    categoryIdentifier: LIFT_CATEGORY_ID,
  },
  saveFailure: { body: SAVE_FAILURE_MESSAGE, categoryIdentifier: LIFT_CATEGORY_ID },
  skinCheck: { body: 'Time to check your skin' },
  test: { body: 'This is a test reminder' },
} satisfies Record<string, NotificationContentInput>;

/** Stored in each notification's `data`, so pending notifications carry it across app updates. */
export type NotificationKind = keyof typeof CONTENT_BY_KIND;

/** Never returns `undefined`, for which both platforms play their default sound. */
function getSound({ sound, vibrate }: AlertOptions): string | false {
  if (sound) return CHIME_SOUND;
  // iOS vibrates only for a notification that has a sound.
  return vibrate && Platform.OS === 'ios' ? SILENT_SOUND : false;
}

/** Stores `fireAt` in `data`, because iOS converts a date trigger into a relative interval. */
export function createContent(
  kind: NotificationKind,
  options: AlertOptions,
  fireAt?: Date,
): NotificationContentInput {
  return {
    ...CONTENT_BY_KIND[kind],
    data: fireAt ? { kind, fireAt: fireAt.toISOString() } : { kind },
    interruptionLevel: 'timeSensitive',
    sound: getSound(options),
    // Android ignores the channel's vibration if the content has neither sound nor pattern.
    ...(options.vibrate && { vibrate: ANDROID_VIBRATION_PATTERN_MS }),
  };
}

export function hasKind(request: NotificationRequest, kinds: NotificationKind[]): boolean {
  return kinds.some((kind) => kind === request.content.data?.kind);
}

export function getFireAt(request: NotificationRequest): Date {
  return new Date(String(request.content.data?.fireAt));
}
