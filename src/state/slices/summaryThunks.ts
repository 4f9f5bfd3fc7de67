import { filterUtcDays } from '../../services/storage/keys';
import type { AppThunk } from '../store';
import { loadPartitions } from './partitionThunks';

/** Reads the skin checks and lifts of the `dayCount` days up to `todayKey`. */
export const loadSummaryData =
  (todayKey: string, dayCount: number): AppThunk =>
  async (dispatch, getState) => {
    for (const collection of ['skinChecks', 'lifts'] as const) {
      const utcDays = filterUtcDays(getState()[collection].utcDays, todayKey, dayCount);
      await dispatch(loadPartitions(collection, utcDays));
    }
  };
