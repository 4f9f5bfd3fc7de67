import { isContactBounce } from '../../domain/doubleTap';
import { SECOND_MS } from '../../domain/time';
import type { AppThunk } from '../store';
import { holdEnded, holdStarted, selectHold } from './liftEntrySlice';
import { logLift } from './liftsThunks';
import { playAlert } from './remindersThunks';

export const startHold =
  (durationSeconds: number): AppThunk =>
  async (dispatch, _getState, { clock }) => {
    const startAt = clock.getNow();
    dispatch(holdStarted({ startAt, endAt: startAt + durationSeconds * SECOND_MS }));
  };

/** Cancel replaces the start button, so the second half of a double tap must not cancel. */
export const cancelHold =
  (): AppThunk =>
  async (dispatch, getState, { clock }) => {
    const hold = selectHold(getState());
    if (hold && !isContactBounce(hold.startAt, clock.getNow())) dispatch(holdEnded());
  };

export const completeHold = (): AppThunk => async (dispatch) => {
  void dispatch(playAlert());
  try {
    await dispatch(logLift());
  } finally {
    dispatch(holdEnded());
  }
};
