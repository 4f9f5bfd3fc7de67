import { getFollowUpTimes, getReminderTimes } from '../../domain/reminderTimes';
import { listSkinCheckReminderTimes } from '../../domain/skinCheckReminders';
import { SECOND_MS } from '../../domain/time';
import type { AlertOptions, ReminderScheduler } from '../../services/reminders/types';
import type { AppThunk } from '../store';
import { selectIsReady } from './appSlice';
import { selectCycleInput } from './countdownSelectors';
import { type ReminderStatus, reminderStatusChanged } from './remindersSlice';
import { selectAlertOptions, selectSettings } from './settingsSlice';

export const TEST_REMINDER_DELAY_SECONDS = 5;
const SCHEDULING_TIMEOUT_MS = 15 * SECOND_MS;
/** iOS keeps 64 notifications, of which follow-ups, skin checks and a test can take 27. */
const MAX_PENDING_LIFT_REMINDERS = 37;

const toDates = (instants: number[]) => instants.map((instant) => new Date(instant));

/**
 * After a failed cancellation, any subset of the old series may remain. Adding only the missing
 * reminders keeps them coming without duplicates.
 */
async function scheduleMissingReminders(
  scheduler: ReminderScheduler,
  reminderTimes: number[],
  options: AlertOptions,
): Promise<void> {
  const pendingTimes = (await scheduler.getScheduled()).map(({ fireAt }) => fireAt.getTime());
  const missingTimes = reminderTimes.filter((fireAt) => !pendingTimes.includes(fireAt));
  const freeSlotCount = Math.max(0, MAX_PENDING_LIFT_REMINDERS - pendingTimes.length);
  await scheduler.schedule(toDates(missingTimes.slice(0, freeSlotCount)), options);
}

/** Replaces the device's pending notifications with those that the current state requires. */
const replaceNotifications =
  (): AppThunk<ReminderStatus> =>
  async (_dispatch, getState, { clock, reminderScheduler }) => {
    if (!selectSettings(getState()).disclaimerAcceptedAt) {
      await reminderScheduler.clearAllNotifications();
      return 'available';
    }

    const [cancellation] = await Promise.allSettled([reminderScheduler.cancelAll()]);
    const input = selectCycleInput(getState(), clock.getNow());
    const options = selectAlertOptions(getState());
    const reminderTimes = getReminderTimes(input);
    const followUpTimes = getFollowUpTimes(input.settings, reminderTimes);
    const skinCheckTimes = listSkinCheckReminderTimes(input.settings);
    const liftSeriesCalls =
      cancellation.status === 'fulfilled'
        ? [
            reminderScheduler.schedule(toDates(reminderTimes), options),
            reminderScheduler.scheduleFollowUps(toDates(followUpTimes), options),
          ]
        : [scheduleMissingReminders(reminderScheduler, reminderTimes, options)];
    // Every call must settle before the next run cancels, or a late one would add duplicates.
    const results = await Promise.allSettled([
      ...liftSeriesCalls,
      reminderScheduler.replaceSkinCheckReminders(skinCheckTimes, options),
    ]);

    const deliveryStatus = await reminderScheduler.getDeliveryStatus(options);
    const hasFailure = [cancellation, ...results].some(({ status }) => status === 'rejected');
    return hasFailure && deliveryStatus === 'available' ? 'schedulingFailed' : deliveryStatus;
  };

/** Never rejects: a failed or stalled run sets the status that Today's banner shows. */
export const rescheduleReminders =
  (): AppThunk =>
  (dispatch, getState, { scheduleQueue }) =>
    scheduleQueue.run(async () => {
      if (!selectIsReady(getState())) return;
      const reportFailure = () => dispatch(reminderStatusChanged('schedulingFailed'));
      const timeoutId = setTimeout(reportFailure, SCHEDULING_TIMEOUT_MS);
      try {
        dispatch(reminderStatusChanged(await dispatch(replaceNotifications())));
      } catch {
        reportFailure();
      } finally {
        clearTimeout(timeoutId);
      }
    });

export const requestNotificationPermission =
  (): AppThunk =>
  async (dispatch, _getState, { reminderScheduler }) => {
    // Rescheduling reads the resulting permission, also when the prompt could not be shown.
    await Promise.allSettled([reminderScheduler.requestPermission()]);
    void dispatch(rescheduleReminders());
  };

/** Schedules a test notification if it can be delivered, and returns the outcome. */
export const sendTestReminder =
  (): AppThunk<ReminderStatus> =>
  async (dispatch, getState, { clock, reminderScheduler }) => {
    await dispatch(requestNotificationPermission());
    const options = selectAlertOptions(getState());
    try {
      const status = await reminderScheduler.getDeliveryStatus(options);
      if (status === 'available') {
        const fireAt = new Date(clock.getNow() + TEST_REMINDER_DELAY_SECONDS * SECOND_MS);
        await reminderScheduler.scheduleTestReminder(fireAt, options);
      }
      return status;
    } catch {
      return 'schedulingFailed';
    }
  };
