import { addDays } from 'date-fns/addDays';
import { endOfMinute } from 'date-fns/endOfMinute';

import type { Period, Settings } from './records';
import {
  getMinuteOfDay,
  HOUR_MS,
  MINUTE_MS,
  MINUTES_PER_DAY,
  setTimeOfDay,
  toIsoString,
} from './time';

export const OVERRIDE_OPTIONS_MINUTES = [60, 120, 240] as const;
const OVERRIDE_LEAD_TIME_MS = HOUR_MS;
const MAX_DAYLIGHT_SAVING_SHIFT_MS = 2 * HOUR_MS;

type QuietHours = Pick<Settings, 'quietEnabled' | 'quietStart' | 'quietEnd'>;

/** One occurrence of quiet hours. `startAt` is inclusive and `endAt` is exclusive. */
export interface QuietWindow {
  startAt: number;
  endAt: number;
}

export function isQuietTimeOfDay(quietHours: QuietHours, timeOfDay: string): boolean {
  const { quietEnabled, quietStart, quietEnd } = quietHours;
  if (!quietEnabled) return false;
  return quietStart > quietEnd
    ? timeOfDay >= quietStart || timeOfDay < quietEnd
    : timeOfDay >= quietStart && timeOfDay < quietEnd;
}

export function getWakingMinutes({ quietEnabled, quietStart, quietEnd }: QuietHours): number {
  if (!quietEnabled) return MINUTES_PER_DAY;
  const quietMinutes =
    (getMinuteOfDay(quietEnd) - getMinuteOfDay(quietStart) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return MINUTES_PER_DAY - quietMinutes;
}

function getUtcOffsetMs(instant: number): number {
  return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

/** Returns the first instant on `day` at which the wall clock reads `timeOfDay` or later. */
function getFirstOccurrenceAt(day: Date, timeOfDay: string): number {
  const date = setTimeOfDay(day, timeOfDay);
  const isSkipped = date.getHours() * 60 + date.getMinutes() !== getMinuteOfDay(timeOfDay);
  let instant = date.getTime();
  // `Date` resolves a skipped time to an instant after the transition. Step back to the transition.
  while (isSkipped && getUtcOffsetMs(instant - MINUTE_MS) === getUtcOffsetMs(instant)) {
    instant -= MINUTE_MS;
  }
  return instant;
}

/** Returns the last instant on `day` at which the wall clock advances to `timeOfDay` or past it. */
function getLastOccurrenceAt(day: Date, timeOfDay: string): number {
  const firstAt = getFirstOccurrenceAt(day, timeOfDay);
  const laterOffsetMs = getUtcOffsetMs(firstAt + MAX_DAYLIGHT_SAVING_SHIFT_MS);
  const secondAt = firstAt + getUtcOffsetMs(firstAt) - laterOffsetMs;
  return getUtcOffsetMs(secondAt - MINUTE_MS) === laterOffsetMs ? secondAt : firstAt;
}

/** Returns the window that starts on `day`, shortened by the override. It may be empty. */
function getQuietWindow(settings: Settings, day: Date): QuietWindow {
  const { quietStart, quietEnd, quietHoursOverride } = settings;
  const startAt = getFirstOccurrenceAt(day, quietStart);
  const endAt = getLastOccurrenceAt(quietStart > quietEnd ? addDays(day, 1) : day, quietEnd);
  if (quietHoursOverride && Date.parse(quietHoursOverride.startAt) < endAt) {
    return { startAt: Math.max(startAt, Date.parse(quietHoursOverride.endAt)), endAt };
  }
  return { startAt, endAt };
}

/** Returns the first non-empty matching window among those that start at `dayOffsets`. */
function findQuietWindow(
  settings: Settings,
  instant: number,
  dayOffsets: number[],
  isMatch: (quietWindow: QuietWindow) => boolean,
): QuietWindow | null {
  if (!settings.quietEnabled) return null;
  const noon = setTimeOfDay(instant, '12:00');
  for (const dayOffset of dayOffsets) {
    const quietWindow = getQuietWindow(settings, addDays(noon, dayOffset));
    if (quietWindow.startAt < quietWindow.endAt && isMatch(quietWindow)) return quietWindow;
  }
  return null;
}

/** Returns the window that contains `instant`, or else the next one. */
export function getUpcomingQuietWindow(settings: Settings, instant: number): QuietWindow | null {
  return findQuietWindow(settings, instant, [-1, 0, 1, 2, 3], ({ endAt }) => endAt > instant);
}

/** Returns the latest window that ended at or before `instant`. */
export function getPreviousQuietWindow(settings: Settings, instant: number): QuietWindow | null {
  return findQuietWindow(settings, instant, [0, -1, -2, -3], ({ endAt }) => endAt <= instant);
}

/** Returns the override's end, or null when no override is in effect at `now`. */
export function getQuietHoursOverrideUntil(settings: Settings, now: number): number | null {
  if (!settings.quietHoursOverride) return null;
  const endAt = Date.parse(settings.quietHoursOverride.endAt);
  return now < endAt ? endAt : null;
}

/** Returns true during quiet hours and in the hour before them. */
export function canOverrideQuietHours(settings: Settings, now: number): boolean {
  const quietWindow = getUpcomingQuietWindow(settings, now);
  return quietWindow !== null && now >= quietWindow.startAt - OVERRIDE_LEAD_TIME_MS;
}

/**
 * Returns an override of `durationMin` from `now`, ending no later than the upcoming window. It
 * includes its last minute, so that a reminder exactly `durationMin` from `now` is delivered.
 */
export function createQuietHoursOverride(
  settings: Settings,
  durationMin: number,
  now: number,
): Period {
  const quietWindow = getUpcomingQuietWindow({ ...settings, quietHoursOverride: null }, now);
  const endAt = Math.min(
    endOfMinute(now + durationMin * MINUTE_MS).getTime(),
    quietWindow?.endAt ?? Infinity,
  );
  return { startAt: toIsoString(now), endAt: toIsoString(endAt) };
}

export function isQuietTime(settings: Settings, instant: number): boolean {
  const quietWindow = getUpcomingQuietWindow(settings, instant);
  return quietWindow !== null && instant >= quietWindow.startAt;
}
