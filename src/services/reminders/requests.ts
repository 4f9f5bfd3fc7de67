import { type NotificationRequestInput, SchedulableTriggerInputTypes } from 'expo-notifications';

import { getChannel } from './channels';
import { createContent, type NotificationKind } from './content';
import type { AlertOptions } from './types';

// expo-notifications assigns a uuid to a request without an `identifier`. A request with the
// `identifier` of a pending one replaces it.

/** iOS floors a trigger date to the second and rejects a past one. Android ignores a past one. */
const MIN_LEAD_TIME_MS = 2000;

function isSchedulable(fireAt: Date, now: number): boolean {
  return fireAt.getTime() - now >= MIN_LEAD_TIME_MS;
}

function createDateRequest(
  kind: NotificationKind,
  fireAt: Date,
  options: AlertOptions,
): NotificationRequestInput {
  return {
    content: createContent(kind, options, fireAt),
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: getChannel(options).id,
    },
  };
}

export function createLiftRequests(
  fireTimes: Date[],
  options: AlertOptions,
  now: number,
): NotificationRequestInput[] {
  return fireTimes
    .filter((fireAt) => isSchedulable(fireAt, now))
    .map((fireAt) => createDateRequest('lift', fireAt, options));
}

export function createFollowUpRequests(
  fireTimes: Date[],
  options: AlertOptions,
  now: number,
): NotificationRequestInput[] {
  const schedulableTimes = fireTimes.filter((fireAt) => isSchedulable(fireAt, now));
  const lastIndex = schedulableTimes.length - 1;
  return schedulableTimes.map((fireAt, index) =>
    createDateRequest(index === lastIndex ? 'finalFollowUp' : 'followUp', fireAt, options),
  );
}

/** Postpones a `fireAt` that is too near, because a skipped test would look like a delivery fault. */
export function createTestRequest(
  fireAt: Date,
  options: AlertOptions,
  now: number,
): NotificationRequestInput {
  const schedulableTime = new Date(Math.max(fireAt.getTime(), now + MIN_LEAD_TIME_MS));
  return { identifier: 'test-reminder', ...createDateRequest('test', schedulableTime, options) };
}

/** `timeOfDay` is a local "HH:mm" time. */
export function createSkinCheckRequest(
  timeOfDay: string,
  options: AlertOptions,
): NotificationRequestInput {
  return {
    identifier: `skin-check-${timeOfDay}`,
    content: createContent('skinCheck', options),
    trigger: {
      type: SchedulableTriggerInputTypes.DAILY,
      hour: Number(timeOfDay.slice(0, 2)),
      minute: Number(timeOfDay.slice(3)),
      channelId: getChannel(options).id,
    },
  };
}

export function createImmediateRequest(
  kind: NotificationKind,
  options: AlertOptions,
): NotificationRequestInput {
  // On Android, a `null` trigger selects the library's fallback channel, which ignores `options`.
  return { content: createContent(kind, options), trigger: { channelId: getChannel(options).id } };
}
