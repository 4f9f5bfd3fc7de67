import type { AppThunk } from '../store';
import { selectLoadState } from './appSlice';

/**
 * Runs `write` while holding `storageMutex`. Rejects unless the stored data is loaded, so that a
 * queued change never overwrites data that is damaged, unreadable or from a newer version.
 */
export const runWrite =
  (write: AppThunk): AppThunk =>
  (dispatch, getState, { storageMutex }) =>
    storageMutex.runExclusive(() => {
      const { status } = selectLoadState(getState());
      if (status !== 'ready') throw new Error(`Cannot write: load status is ${status}`);
      return dispatch(write);
    });
