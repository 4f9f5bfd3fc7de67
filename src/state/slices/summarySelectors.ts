import { createSelector } from '@reduxjs/toolkit';

import type { SummaryDay } from '../../domain/summary';
import { getDayKey, listDayKeys } from '../../domain/time';
import { type Collection, filterUtcDays, getLocalDayKeys } from '../../services/storage/keys';
import type { PartitionSet } from '../../services/storage/types';
import { type FailedPartition, listFailedPartitions } from '../partitionSets';
import type { RootState } from '../store';
import { selectLiftCountsByDay, selectLiftSet } from './liftsSlice';
import { selectSettings } from './settingsSlice';
import { selectSkinCheckSet, selectSkinCheckTimes } from './skinChecksSlice';

interface SummaryData {
  days: SummaryDay[];
  failedPartitions: FailedPartition[];
}

/** Returns the period's damaged or unreadable partitions, or null while any is still loading. */
function listPeriodFailures(
  collection: Collection,
  set: PartitionSet<unknown>,
  todayKey: string,
  dayCount: number,
): FailedPartition[] | null {
  const utcDays = filterUtcDays(set.utcDays, todayKey, dayCount);
  if (utcDays.some((utcDay) => !set.partitions[utcDay])) return null;
  return listFailedPartitions(collection, set).filter(({ utcDay }) => utcDays.includes(utcDay));
}

/** A stored day in the future came from a wrong clock, so the oldest lift's day replaces it. */
function selectFirstLaunchOn(state: RootState, todayKey: string): string {
  const oldestUtcDay = selectLiftSet(state).utcDays.at(-1);
  const oldestLiftDayKey = oldestUtcDay ? getLocalDayKeys(oldestUtcDay).middle : todayKey;
  const candidates = [selectSettings(state).firstLaunchOn, oldestLiftDayKey];
  return candidates.find((dayKey) => dayKey <= todayKey) ?? todayKey;
}

/** Selects the `dayCount` days up to `todayKey`, or null while they are loading. */
export const selectSummaryData = createSelector(
  [
    selectLiftSet,
    selectSkinCheckSet,
    selectLiftCountsByDay,
    selectSkinCheckTimes,
    selectFirstLaunchOn,
    (_state: RootState, todayKey: string) => todayKey,
    (_state: RootState, _todayKey: string, dayCount: number) => dayCount,
  ],
  (
    lifts,
    checks,
    liftCounts,
    checkTimes,
    firstLaunchOn,
    todayKey,
    dayCount,
  ): SummaryData | null => {
    const liftFailures = listPeriodFailures('lifts', lifts, todayKey, dayCount);
    const checkFailures = listPeriodFailures('skinChecks', checks, todayKey, dayCount);
    if (!liftFailures || !checkFailures) return null;

    const unknownDayKeys = new Set(
      liftFailures.flatMap(({ utcDay }) => Object.values(getLocalDayKeys(utcDay))),
    );
    const checkedDayKeys = new Set(checkTimes.map(getDayKey));
    return {
      days: listDayKeys(todayKey, dayCount).map((dayKey) => ({
        dayKey,
        liftCount: unknownDayKeys.has(dayKey) ? null : (liftCounts.get(dayKey) ?? 0),
        hasSkinCheck: checkedDayKeys.has(dayKey),
        isBeforeFirstLaunch: dayKey < firstLaunchOn,
      })),
      failedPartitions: [...liftFailures, ...checkFailures],
    };
  },
);
