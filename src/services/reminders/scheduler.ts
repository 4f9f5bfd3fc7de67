import * as Notifications from 'expo-notifications';

import type { Clock } from '../types';
import { registerLiftCategory } from './category';
import { createChannel } from './channels';
import { getFireAt, hasKind, type NotificationKind } from './content';
import { installForegroundHandler } from './foregroundHandler';
import { getDeliveryStatus, requestPermission } from './permissions';
import {
  createFollowUpRequests,
  createImmediateRequest,
  createLiftRequests,
  createSkinCheckRequest,
  createTestRequest,
} from './requests';
import { subscribeToResponses } from './responses';
import { settleAll } from './settleAll';
import type { AlertOptions, ReminderScheduler, ScheduledReminder } from './types';

const LIFT_SERIES_KINDS: NotificationKind[] = [
  'lift',
  'immediateLift',
  'followUp',
  'finalFollowUp',
];

/**
 * Sets up the channel and category, then schedules the result of `createRequests`, which runs after
 * the setup so that it reads the current time. A setup failure rejects only after scheduling,
 * because a reminder without its sound or action is still a reminder.
 */
async function scheduleRequests(
  options: AlertOptions,
  createRequests: () => Notifications.NotificationRequestInput[],
): Promise<string[]> {
  const setupSteps = [createChannel(options), registerLiftCategory()];
  await Promise.allSettled(setupSteps);
  const notificationIds = await settleAll(
    createRequests().map(Notifications.scheduleNotificationAsync),
  );
  await Promise.all(setupSteps);
  return notificationIds;
}

async function getPendingRequests(
  kinds: NotificationKind[],
): Promise<Notifications.NotificationRequest[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.filter((request) => hasKind(request, kinds));
}

async function cancelRequests(requests: Notifications.NotificationRequest[]): Promise<void> {
  await settleAll(
    requests.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
}

async function cancelAll(): Promise<void> {
  await cancelRequests(await getPendingRequests(LIFT_SERIES_KINDS));
}

async function getScheduled(): Promise<ScheduledReminder[]> {
  const requests = await getPendingRequests(['lift']);
  return requests
    .map((request) => ({ notificationId: request.identifier, fireAt: getFireAt(request) }))
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

async function replaceSkinCheckReminders(
  timesOfDay: string[],
  options: AlertOptions,
): Promise<void> {
  const currentIds = await scheduleRequests(options, () =>
    timesOfDay.map((timeOfDay) => createSkinCheckRequest(timeOfDay, options)),
  );
  const requests = await getPendingRequests(['skinCheck']);
  await cancelRequests(requests.filter(({ identifier }) => !currentIds.includes(identifier)));
}

async function dismissDelivered(): Promise<void> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await settleAll(
    notifications
      .filter(({ request }) => hasKind(request, LIFT_SERIES_KINDS))
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

async function clearAllNotifications(): Promise<void> {
  await settleAll([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}

/** Creates the expo-notifications scheduler and installs its foreground handler. */
export function createReminderScheduler(clock: Clock): ReminderScheduler {
  let isInAppAlertActive = false;
  installForegroundHandler(() => isInAppAlertActive);

  return {
    requestPermission,
    getDeliveryStatus,
    cancelAll,
    getScheduled,
    replaceSkinCheckReminders,
    dismissDelivered,
    clearAllNotifications,
    subscribeToResponses,
    clearLastResponse: Notifications.clearLastNotificationResponse,

    schedule(fireTimes, options) {
      return scheduleRequests(options, () =>
        createLiftRequests(fireTimes, options, clock.getNow()),
      );
    },
    async scheduleFollowUps(fireTimes, options) {
      await scheduleRequests(options, () =>
        createFollowUpRequests(fireTimes, options, clock.getNow()),
      );
    },
    async scheduleTestReminder(fireAt, options) {
      await scheduleRequests(options, () => [createTestRequest(fireAt, options, clock.getNow())]);
    },
    async presentLiftReminder(options) {
      await scheduleRequests(options, () => [createImmediateRequest('immediateLift', options)]);
    },
    async presentSaveFailure(options) {
      await scheduleRequests(options, () => [createImmediateRequest('saveFailure', options)]);
    },
    setInAppAlertActive(isActive) {
      isInAppAlertActive = isActive;
    },
  };
}
