import { clampDailyGoal } from '../../domain/goal';
import type { Settings } from '../../domain/records';
import {
  applySettingsChanges,
  getClockCorrectionChanges,
  getPauseChanges,
  getQuietHoursOverrideChanges,
  getResumeChanges,
  type SettingsChanges,
} from '../../domain/settings';
import { toIsoString } from '../../domain/time';
import type { AppThunk } from '../store';
import { selectIsReady } from './appSlice';
import { permissionRequestChanged } from './remindersSlice';
import { requestNotificationPermission, rescheduleReminders } from './remindersThunks';
import { selectSettings, settingsChanged } from './settingsSlice';
import { runWrite } from './writeThunks';

/** `getChanges` runs after earlier writes have finished, so it receives the current settings. */
const saveSettings =
  (getChanges: (settings: Settings, now: number) => SettingsChanges): AppThunk =>
  (dispatch, getState, { clock, storage }) => {
    // Like a lift, a change is timed when it is made, so that the two keep their order.
    const now = clock.getNow();
    return dispatch(
      runWrite(async () => {
        const current = selectSettings(getState());
        const settings = applySettingsChanges(current, getChanges(current, now), now);
        await storage.writeSettings(settings);
        dispatch(settingsChanged(settings));
        void dispatch(rescheduleReminders());
      }),
    );
  };

export const updateSettings = (changes: SettingsChanges) => saveSettings(() => changes);

export const stepDailyGoal = (step: number) =>
  saveSettings(({ dailyGoal }) => ({
    dailyGoal: clampDailyGoal(dailyGoal + step),
    isDailyGoalCustom: true,
  }));

export const pauseReminders = (durationMin: number) =>
  saveSettings((_settings, now) => getPauseChanges(durationMin, now));

export const resumeReminders = () => saveSettings((_settings, now) => getResumeChanges(now));

export const overrideQuietHours = (durationMin: number) =>
  saveSettings((settings, now) => getQuietHoursOverrideChanges(settings, durationMin, now));

export const acceptDisclaimer =
  (): AppThunk =>
  async (dispatch, _getState, { storage }) => {
    dispatch(permissionRequestChanged(true));
    try {
      await dispatch(runWrite(storage.writeVersion));
      await dispatch(
        saveSettings((_settings, now) => ({
          disclaimerAcceptedAt: toIsoString(now),
          cycleAnchor: toIsoString(now),
        })),
      );
      await dispatch(requestNotificationPermission());
    } finally {
      dispatch(permissionRequestChanged(false));
    }
  };

/**
 * Discards timestamps left in the future by a clock that was set back. Unlike other changes, it
 * applies even if the write fails, because the countdown cannot run from a future anchor.
 */
export const correctFutureTimestamps =
  (): AppThunk =>
  (dispatch, getState, { clock, storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      if (!selectIsReady(getState())) return;
      const current = selectSettings(getState());
      const settings = { ...current, ...getClockCorrectionChanges(current, clock.getNow()) };
      await Promise.allSettled([storage.writeSettings(settings)]);
      dispatch(settingsChanged(settings));
      void dispatch(rescheduleReminders());
    });
