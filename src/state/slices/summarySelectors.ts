import { createSelector } from '@reduxjs/toolkit';

import type { SummaryDay } from '../../domain/summary';
import { getDayKey, listDayKeys } from '../../domain/time';
import { filterUtcDays, getLocalDayKeys } from '../../services/storage/keys';
import type { PartitionSet } from '../../services/storage/types';
import type { RootState } from '../store';
import { selectLiftCountsByDay, selectLiftSet } from './liftsSlice';
import { selectSettings } from './settingsSlice';
import { selectSkinCheckSet, selectSkinCheckTimes } from './skinChecksSlice';

export interface SummaryData {
  days: SummaryDay[];
  /** True when a partition in the period is damaged or unreadable. */
  isIncomplete: boolean;
}

/** Returns the period's damaged or unreadable partitions, or null while any is still loading. */
function listFailedUtcDays(set: PartitionSet<unknown>, todayKey: string, dayCount: number) {
  const utcDays = filterUtcDays(set.utcDays, todayKey, dayCount);
  if (utcDays.some((utcDay) => !set.partitions[utcDay])) return null;
  return utcDays.filter((utcDay) => set.partitions[utcDay]?.status !== 'valid');
}

/** Selects the `dayCount` days up to `todayKey`, or null while they are loading. */
export const selectSummaryData = createSelector(
  [
    selectLiftSet,
    selectSkinCheckSet,
    selectLiftCountsByDay,
    selectSkinCheckTimes,
    (state: RootState) => selectSettings(state).firstLaunchOn,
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
    const failedLiftDays = listFailedUtcDays(lifts, todayKey, dayCount);
    const failedCheckDays = listFailedUtcDays(checks, todayKey, dayCount);
    if (!failedLiftDays || !failedCheckDays) return null;

    const unknownDayKeys = new Set(
      failedLiftDays.flatMap((utcDay) => Object.values(getLocalDayKeys(utcDay))),
    );
    const checkedDayKeys = new Set(checkTimes.map(getDayKey));
    return {
      days: listDayKeys(todayKey, dayCount).map((dayKey) => ({
        dayKey,
        liftCount: unknownDayKeys.has(dayKey) ? null : (liftCounts.get(dayKey) ?? 0),
        hasSkinCheck: checkedDayKeys.has(dayKey),
        isBeforeFirstLaunch: dayKey < firstLaunchOn && dayKey !== todayKey,
      })),
      isIncomplete: failedLiftDays.length + failedCheckDays.length > 0,
    };
  },
);
