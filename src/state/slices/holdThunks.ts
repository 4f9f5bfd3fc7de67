import { SECOND_MS } from '../../domain/time';
import type { AppThunk } from '../store';
import { playAlert } from './alertThunks';
import { holdEnded, holdStarted } from './liftEntrySlice';
import { logLift } from './liftsThunks';

export const startHold =
  (durationSeconds: number): AppThunk =>
  async (dispatch, _getState, { clock }) => {
    const startAt = clock.getNow();
    dispatch(holdStarted({ startAt, endAt: startAt + durationSeconds * SECOND_MS }));
  };

export const completeHold = (): AppThunk => async (dispatch) => {
  void dispatch(playAlert());
  try {
    await dispatch(logLift());
  } finally {
    dispatch(holdEnded());
  }
};
