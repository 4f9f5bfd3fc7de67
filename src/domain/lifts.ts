import type { LiftEvent } from './records';

export const CHART_DAY_COUNT = 7;

export interface LiftDay {
  dayKey: string;
  lifts: LiftEvent[];
}

/** Groups consecutive lifts that share a `dayKey`, keeping their order. */
export function groupLiftsByDay(sortedLifts: LiftEvent[]): LiftDay[] {
  const days: LiftDay[] = [];
  for (const lift of sortedLifts) {
    const currentDay = days.at(-1);
    if (currentDay?.dayKey === lift.dayKey) currentDay.lifts.push(lift);
    else days.push({ dayKey: lift.dayKey, lifts: [lift] });
  }
  return days;
}
