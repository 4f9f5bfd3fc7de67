import type { LiftEvent } from './records';

export const CHART_DAY_COUNT = 7;

export interface LiftDay {
  dayKey: string;
  lifts: LiftEvent[];
}

/** Groups consecutive lifts that share a `dayKey`, keeping their order. */
export function groupLiftsByDay(sortedLifts: LiftEvent[]): LiftDay[] {
  const days: LiftDay[] = [];
  let currentDay: LiftDay | undefined;
  for (const lift of sortedLifts) {
    if (currentDay?.dayKey !== lift.dayKey) {
      currentDay = { dayKey: lift.dayKey, lifts: [] };
      days.push(currentDay);
    }
    currentDay.lifts.push(lift);
  }
  return days;
}
