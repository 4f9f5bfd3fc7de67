import { createSelector } from '@reduxjs/toolkit';

import type { LiftEvent } from '../../domain/records';
import { getLocalDayKeys } from '../../services/storage/keys';
import { type FailedPartition, listFailedPartitions } from '../partitionSets';
import type { RootState } from '../store';
import { selectLiftDays, selectLiftSet } from './liftsSlice';

/** The lifts of one local day, or a placeholder for a partition that did not load. */
export interface LiftLogSection {
  key: string;
  dayKey: string;
  data: LiftEvent[];
  failedPartition?: FailedPartition;
}

/**
 * Selects the log for the newest `partitionCount` partitions, newest day first. A local day that
 * continues into a partition outside the log is left out, so that no day shows a partial count.
 */
export const selectLiftLogSections = createSelector(
  [selectLiftSet, selectLiftDays, (_state: RootState, partitionCount: number) => partitionCount],
  ({ utcDays, partitions }, liftDays, partitionCount): LiftLogSection[] => {
    const boundaryUtcDay = utcDays.find(
      (utcDay, index) => index >= partitionCount || !partitions[utcDay],
    );
    const boundaryDayKey = boundaryUtcDay ? getLocalDayKeys(boundaryUtcDay).last : '';

    const liftSections = liftDays.map(({ dayKey, lifts }) => ({
      key: dayKey,
      dayKey,
      data: lifts,
    }));
    const failedSections = listFailedPartitions('lifts', { utcDays, partitions }).map(
      (failedPartition) => ({
        key: `failed:${failedPartition.utcDay}`,
        dayKey: failedPartition.dayKey,
        data: [],
        failedPartition,
      }),
    );
    return [...liftSections, ...failedSections]
      .filter(({ dayKey }) => dayKey > boundaryDayKey)
      .sort((first, second) => Date.parse(second.dayKey) - Date.parse(first.dayKey));
  },
);
