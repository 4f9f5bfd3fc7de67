import { type CycleInput, getCycleStartAt, getIntervalMs } from './cycle';
import { getUpcomingQuietWindow } from './quietHours';
import type { Settings } from './records';
import { HOUR_MS } from './time';

const REMINDER_COUNT = 24;
const FOLLOW_UP_COUNT = 24;
const FOLLOW_UP_INTERVAL_MS = 2 * HOUR_MS;
/** Ends the search when the waking time is too short to hold any reminder. */
const MAX_QUIET_WINDOW_COUNT = REMINDER_COUNT + 2;

interface Series {
  firstAt: number;
  stepMs: number;
  count: number;
}

/** Returns the times of `series`, which restarts one interval after each quiet window. */
function listTimesOutsideQuietHours(settings: Settings, startAt: number, series: Series): number[] {
  const fireTimes: number[] = [];
  let fireAt = series.firstAt;
  let quietWindow = getUpcomingQuietWindow(settings, startAt);
  let remainingWindowCount = MAX_QUIET_WINDOW_COUNT;
  while (fireTimes.length < series.count && remainingWindowCount > 0) {
    if (quietWindow && fireAt >= quietWindow.startAt) {
      fireAt = quietWindow.endAt + getIntervalMs(settings);
      quietWindow = getUpcomingQuietWindow(settings, quietWindow.endAt);
      remainingWindowCount -= 1;
    } else {
      fireTimes.push(fireAt);
      fireAt += series.stepMs;
    }
  }
  return fireTimes;
}

/** Returns the next `count` reminder times after `input.now`, in ascending order. */
export function getReminderTimes(input: CycleInput, count = REMINDER_COUNT): number[] {
  const stepMs = getIntervalMs(input.settings);
  const cycleStartAt = getCycleStartAt(input);
  const elapsedIntervalCount = Math.floor(Math.max(0, input.now - cycleStartAt) / stepMs);
  const firstAt = cycleStartAt + (elapsedIntervalCount + 1) * stepMs;
  return listTimesOutsideQuietHours(input.settings, cycleStartAt, { firstAt, stepMs, count });
}

export function getNextReminderAt(input: CycleInput): number | null {
  return getReminderTimes(input, 1)[0] ?? null;
}

/** Returns the times of the slower notifications that follow the last of `reminderTimes`. */
export function getFollowUpTimes(settings: Settings, reminderTimes: number[]): number[] {
  const lastReminderAt = reminderTimes.at(-1);
  if (lastReminderAt === undefined) return [];
  return listTimesOutsideQuietHours(settings, lastReminderAt, {
    firstAt: lastReminderAt + FOLLOW_UP_INTERVAL_MS,
    stepMs: FOLLOW_UP_INTERVAL_MS,
    count: FOLLOW_UP_COUNT,
  });
}
