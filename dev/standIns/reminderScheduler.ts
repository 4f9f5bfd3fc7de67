import type { ReminderScheduler } from '../../src/services/reminders/types';
import type { Clock } from '../../src/services/types';
import type { FakeNotification, FakeNotificationCenter } from './notificationCenter';
import { waitForDelay } from './waitForDelay';

export interface SchedulerFaults {
  failingMethod?: keyof ReminderScheduler;
  delayMs?: number;
}

const isInLiftSeries = ({ kind }: FakeNotification) => kind !== 'test' && kind !== 'saveFailure';

export function createFakeReminderScheduler(
  center: FakeNotificationCenter,
  clock: Clock,
  faults: SchedulerFaults,
): ReminderScheduler {
  async function applyFaults(method: keyof ReminderScheduler) {
    await waitForDelay(faults.delayMs);
    if (faults.failingMethod === method) throw new Error(`Injected failure in ${method}`);
  }

  return {
    async requestPermission() {
      await applyFaults('requestPermission');
      if (center.deliveryStatus === 'permissionUndetermined')
        center.deliveryStatus = center.promptResult;
      return center.deliveryStatus === 'permissionDenied' ? 'denied' : 'granted';
    },
    getDeliveryStatus: async () => center.deliveryStatus,

    async schedule(fireTimes, options) {
      await applyFaults('schedule');
      return fireTimes.map((fireAt) => center.addNotification('lift', fireAt, options));
    },
    async scheduleFollowUps(fireTimes, options) {
      await applyFaults('scheduleFollowUps');
      fireTimes.forEach((fireAt) => center.addNotification('followUp', fireAt, options));
    },
    async cancelAll() {
      await applyFaults('cancelAll');
      center.cancelPending(isInLiftSeries);
    },
    async getScheduled() {
      const reminders = center.listPending().filter(({ kind }) => kind === 'lift');
      return reminders.map(({ notificationId, fireAt }) => ({ notificationId, fireAt }));
    },

    async replaceSkinCheckReminders(timesOfDay) {
      await applyFaults('replaceSkinCheckReminders');
      center.skinCheckTimes = timesOfDay;
    },
    async scheduleTestReminder(fireAt, options) {
      await applyFaults('scheduleTestReminder');
      center.cancelPending(({ kind }) => kind === 'test');
      center.addNotification('test', fireAt, options);
    },
    async presentLiftReminder(options) {
      center.addNotification('immediateLift', new Date(clock.getNow()), options);
    },
    async presentSaveFailure(options) {
      center.addNotification('saveFailure', new Date(clock.getNow()), options);
    },

    dismissDelivered: async () => center.dismissDelivered(isInLiftSeries),
    async clearAllNotifications() {
      center.skinCheckTimes = [];
      center.cancelPending(() => true);
      center.dismissDelivered(() => true);
    },

    setInAppAlertActive: (isActive) => center.setLiftRemindersHidden(isActive),
    subscribeToResponses(listener) {
      center.responseListeners.add(listener);
      if (center.lastResponse) listener(center.lastResponse);
      return () => center.responseListeners.delete(listener);
    },
    clearLastResponse() {
      center.lastResponse = null;
    },
  };
}
