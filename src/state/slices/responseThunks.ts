import type { ReminderResponse } from '../../services/reminders/types';
import type { AppThunk } from '../store';
import { requestedTabChanged, selectIsReady } from './appSlice';
import { ensureDataLoaded } from './appThunks';
import { logLift } from './liftsThunks';
import { responseHandled, selectIsResponseHandled } from './remindersSlice';
import { selectAlertOptions } from './settingsSlice';

const logLiftFromNotification =
  (notificationId: string): AppThunk =>
  async (dispatch, getState) => {
    await dispatch(ensureDataLoaded());
    if (!selectIsReady(getState())) {
      throw new Error(`Cannot log notificationId ${notificationId}: stored data did not load`);
    }
    await dispatch(logLift(notificationId));
  };

/**
 * Handles a tap on a notification or on its action. Resolves only after the lift is saved and the
 * reminders are rescheduled, because Android then stops the background runtime.
 */
export const handleReminderResponse =
  (response: ReminderResponse): AppThunk =>
  async (dispatch, getState, { reminderScheduler, scheduleQueue }) => {
    reminderScheduler.clearLastResponse();
    if (response.type === 'open') {
      dispatch(requestedTabChanged(response.destination));
      return;
    }
    if (selectIsResponseHandled(getState(), response.notificationId)) return;
    dispatch(responseHandled(response.notificationId));

    const [saveResult] = await Promise.allSettled([
      dispatch(logLiftFromNotification(response.notificationId)),
      reminderScheduler.dismissDelivered(),
    ]);
    if (saveResult.status === 'rejected') {
      await reminderScheduler.presentSaveFailure(selectAlertOptions(getState()));
    }
    await scheduleQueue.waitUntilIdle();
  };
