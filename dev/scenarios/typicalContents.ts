import { subDays } from 'date-fns/subDays';

import type { AreaRecord, LiftEvent } from '../../src/domain/records';
import { MINUTE_MS, setTimeOfDay } from '../../src/domain/time';
import {
  createAreaHistory,
  createLift,
  createResolveChange,
  createSeverityChange,
  createSkinCheck,
  type StoreContents,
} from './records';

/** Yesterday first. */
const DAILY_LIFT_COUNTS = [
  27, 33, 30, 22, 31, 26, 25, 23, 31, 30, 28, 32, 30, 26, 14, 0, 20, 24, 30, 33, 29, 30, 27, 12, 18,
  31, 30, 25, 22, 28, 30, 19, 26, 31, 24, 21, 17, 23, 16, 9,
];
const WAKING_MINUTES = 850;

function getInstant(now: number, daysAgo: number, timeOfDay: string): number {
  return setTimeOfDay(subDays(now, daysAgo), timeOfDay).getTime();
}

function createLifts(now: number): LiftEvent[] {
  const earlierLifts = DAILY_LIFT_COUNTS.flatMap((liftCount, dayIndex) => {
    const firstAt = getInstant(now, dayIndex + 1, '07:30');
    return Array.from({ length: liftCount }, (_, index) =>
      createLift(firstAt + Math.round((index * WAKING_MINUTES) / liftCount) * MINUTE_MS),
    );
  });
  const firstTodayAt = getInstant(now, 0, '07:24');
  const todayLifts = Array.from({ length: 31 }, (_, index) =>
    createLift(
      firstTodayAt + index * 28 * MINUTE_MS,
      index === 16 ? 'Side lean, both sides' : null,
    ),
  );
  return [...earlierLifts, ...todayLifts].filter((lift) => Date.parse(lift.at) <= now);
}

function createAreas(now: number): AreaRecord[] {
  return [
    createAreaHistory(getInstant(now, 4, '08:05'), { pointId: 'sacrum', severity: 'watch' }, [
      createSeverityChange(getInstant(now, 2, '21:40'), 'watch', 'mild'),
      { at: getInstant(now, 1, '08:10'), text: 'A little smaller. Checked the air in my cushion.' },
    ]),
    createAreaHistory(getInstant(now, 1, '21:15'), { pointId: 'ischial-right', severity: 'watch' }),
    createAreaHistory(getInstant(now, 33, '08:00'), { pointId: 'trochanter-left' }, [
      createSeverityChange(getInstant(now, 29, '08:20'), 'mild', 'moderate'),
      createResolveChange(getInstant(now, 18, '08:00')),
    ]),
    createAreaHistory(getInstant(now, 37, '08:00'), { pointId: 'ankle-right', severity: 'watch' }, [
      createResolveChange(getInstant(now, 37, '21:00')),
    ]),
  ];
}

/** Returns 40 days of everyday use that end at `now`. */
export function createTypicalContents(now: number) {
  const checkTimes = DAILY_LIFT_COUNTS.map((_, daysAgo) => getInstant(now, daysAgo, '08:10'));
  return {
    installedAt: getInstant(now, DAILY_LIFT_COUNTS.length, '07:00'),
    lifts: createLifts(now),
    skinChecks: checkTimes
      .filter((at, daysAgo) => at <= now && daysAgo % 7 !== 5)
      .map(createSkinCheck),
    areas: createAreas(now),
  } satisfies StoreContents;
}
