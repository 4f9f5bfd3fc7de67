import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_VIBRATION_PATTERN_MS } from '../vibrationPattern';
import { CHIME_SOUND } from './sounds';
import type { AlertOptions } from './types';

const ALL_ALERT_OPTIONS: AlertOptions[] = [
  { sound: true, vibrate: true },
  { sound: true, vibrate: false },
  { sound: false, vibrate: true },
  { sound: false, vibrate: false },
];

/**
 * Android fixes a channel's sound and vibration at creation, so each combination has its own
 * channel, and a change to either needs a new `id`.
 */
export function getChannel({ sound, vibrate }: AlertOptions): { id: string; name: string } {
  if (sound && vibrate)
    return { id: 'sound-vibration', name: 'Reminders with sound and vibration' };
  if (sound) return { id: 'sound', name: 'Reminders with sound' };
  if (vibrate) return { id: 'vibration', name: 'Reminders with vibration' };
  return { id: 'silent', name: 'Silent reminders' };
}

/** Creates the Android channel for `options`. An existing channel keeps the user's changes. */
export async function createChannel(options: AlertOptions): Promise<void> {
  if (Platform.OS !== 'android') return;

  const { id, name } = getChannel(options);
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    sound: options.sound ? CHIME_SOUND : null,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.NOTIFICATION,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: options.vibrate,
    vibrationPattern: options.vibrate ? ANDROID_VIBRATION_PATTERN_MS : null,
  });
}

export async function createAllChannels(): Promise<void> {
  await Promise.all(ALL_ALERT_OPTIONS.map(createChannel));
}

export async function isChannelBlocked(options: AlertOptions): Promise<boolean> {
  if (Platform.OS !== 'android') return false;

  const channel = await Notifications.getNotificationChannelAsync(getChannel(options).id);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
