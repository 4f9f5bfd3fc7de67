import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getCountdown, isLiftDue } from '../../domain/countdown';
import type { CycleInput } from '../../domain/cycle';
import { getQuietHoursOverrideUntil } from '../../domain/quietHours';
import { getNextReminderAt } from '../../domain/reminderTimes';
import type { RootState } from '../store';
import { selectLatestLift } from './liftsSlice';
import { selectSettings } from './settingsSlice';

// The default cache would keep one entry for every value of `now`.
const SINGLE_ENTRY_CACHE = { memoize: lruMemoize, argsMemoize: lruMemoize };

export const selectCycleInput = createSelector(
  [selectSettings, selectLatestLift, (_state: RootState, now: number) => now],
  (settings, latestLift, now): CycleInput => ({
    settings,
    lastLiftAt: latestLift ? Date.parse(latestLift.at) : null,
    now,
  }),
  SINGLE_ENTRY_CACHE,
);

export const selectCountdown = createSelector([selectCycleInput], getCountdown, SINGLE_ENTRY_CACHE);

export const selectNextReminderAt = createSelector(
  [selectCycleInput],
  getNextReminderAt,
  SINGLE_ENTRY_CACHE,
);

export function selectQuietHoursOverrideUntil(state: RootState, now: number): number | null {
  return getQuietHoursOverrideUntil(selectSettings(state), now);
}

export function selectIsLiftDue(state: RootState, now: number): boolean {
  return isLiftDue(selectCycleInput(state, now));
}
