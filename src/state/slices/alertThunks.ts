import type { AppThunk } from '../store';
import { selectIsForeground } from './appSlice';
import { selectAlertOptions } from './settingsSlice';

/** Plays the chime and the vibration, as far as the settings enable them. */
export const playAlert =
  (): AppThunk =>
  async (_dispatch, getState, { audio, haptics }) => {
    const { sound, vibrate } = selectAlertOptions(getState());
    if (vibrate) haptics.playAlert();
    if (sound) await Promise.allSettled([audio.playChime()]);
  };

/** Delivers a due reminder whose scheduled notification was hidden because the app was open. */
export const deliverReminder =
  (): AppThunk =>
  async (dispatch, getState, { reminderScheduler }) => {
    if (selectIsForeground(getState())) return dispatch(playAlert());
    const options = selectAlertOptions(getState());
    await Promise.allSettled([reminderScheduler.presentLiftReminder(options)]);
  };
