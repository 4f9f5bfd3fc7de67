import type { ReminderResponse } from '../../services/reminders/types';
import type { AppThunk } from '../store';
import { requestedTabChanged } from './appSlice';
import { ensureDataLoaded, waitForPendingWork } from './appThunks';
import { logLift } from './liftsThunks';
import { responseHandled, selectIsResponseHandled, selectReminderStatus } from './remindersSlice';
import { rescheduleReminders } from './remindersThunks';
import { selectAlertOptions } from './settingsSlice';

const logLiftFromNotification =
  (notificationId: string): AppThunk =>
  async (dispatch, getState, { reminderScheduler }) => {
    // The load and the write join the storage queue together, so no reload can run between them.
    const [, saveResult] = await Promise.allSettled([
      dispatch(ensureDataLoaded()),
      dispatch(logLift(notificationId)),
      reminderScheduler.dismissDelivered(),
    ]);
    if (saveResult.status === 'fulfilled') return;
    const options = selectAlertOptions(getState());
    await Promise.allSettled([reminderScheduler.presentSaveFailure(options)]);
  };

/**
 * Handles a tap on a notification or on its action. Every delivery of "Lift done" resolves only
 * after the save and the rescheduling, because Android then stops the background runtime.
 */
export const handleReminderResponse =
  (response: ReminderResponse): AppThunk =>
  async (dispatch, getState, { reminderScheduler, storageMutex }) => {
    if (response.type === 'open') {
      reminderScheduler.clearLastResponse();
      dispatch(requestedTabChanged(response.destination));
      return;
    }

    if (selectIsResponseHandled(getState(), response.notificationId)) {
      await storageMutex.waitForUnlock();
    } else {
      dispatch(responseHandled(response.notificationId));
      await dispatch(logLiftFromNotification(response.notificationId));
    }
    // Until the save has settled, a restarted runtime must receive the response again.
    reminderScheduler.clearLastResponse();
    await dispatch(waitForPendingWork());
    // In the background, nobody sees the banner that offers this retry.
    if (selectReminderStatus(getState()) === 'schedulingFailed') {
      await dispatch(rescheduleReminders());
    }
  };
