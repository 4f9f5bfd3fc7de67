import { listActiveAreas, listResolvedAreas } from './areas';
import type { SkinArea } from './records';

export const SUMMARY_OPTIONS_DAYS = [7, 30, 90] as const;

export interface SummaryDay {
  dayKey: string;
  /** Null when the day's lifts are damaged or unreadable. */
  liftCount: number | null;
  hasSkinCheck: boolean;
  isBeforeFirstLaunch: boolean;
}

export interface SummaryTotals {
  /** The number of days in the average: those since the first launch that have a lift count. */
  averagedDayCount: number;
  averageLiftCount: number;
  goalDayCount: number;
  skinCheckDayCount: number;
}

export function calculateSummaryTotals(days: SummaryDay[], dailyGoal: number): SummaryTotals {
  const liftCounts = days.flatMap((day) => (day.isBeforeFirstLaunch ? [] : (day.liftCount ?? [])));
  const totalLiftCount = liftCounts.reduce((sum, liftCount) => sum + liftCount, 0);
  return {
    averagedDayCount: liftCounts.length,
    averageLiftCount: liftCounts.length > 0 ? totalLiftCount / liftCounts.length : 0,
    goalDayCount: liftCounts.filter((liftCount) => liftCount >= dailyGoal).length,
    skinCheckDayCount: days.filter((day) => day.hasSkinCheck).length,
  };
}

/** Returns the areas that were open on or after `firstDayKey`, active ones first. */
export function listAreasOpenSince(areas: SkinArea[], firstDayKey: string): SkinArea[] {
  const openAreas = areas.filter(({ resolvedOn }) => !resolvedOn || resolvedOn >= firstDayKey);
  return [...listActiveAreas(openAreas), ...listResolvedAreas(openAreas)];
}
