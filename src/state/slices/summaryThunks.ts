import { filterUtcDays } from '../../services/storage/keys';
import type { AppThunk } from '../store';
import { selectLiftSet } from './liftsSlice';
import { loadLiftPartitions } from './liftsThunks';
import { selectSkinCheckSet } from './skinChecksSlice';
import { loadSkinCheckPartitions } from './skinChecksThunks';

/** Reads the lifts and skin checks of the `dayCount` days up to `todayKey`. */
export const loadSummaryData =
  (todayKey: string, dayCount: number): AppThunk =>
  async (dispatch, getState) => {
    const liftUtcDays = selectLiftSet(getState()).utcDays;
    const checkUtcDays = selectSkinCheckSet(getState()).utcDays;
    await dispatch(loadSkinCheckPartitions(filterUtcDays(checkUtcDays, todayKey, dayCount)));
    await dispatch(loadLiftPartitions(filterUtcDays(liftUtcDays, todayKey, dayCount)));
  };
