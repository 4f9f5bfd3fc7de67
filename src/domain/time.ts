import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Instants are milliseconds since the Unix epoch, day keys are local "YYYY-MM-DD" dates, and times
// of day are local "HH:mm" strings. Day keys and times of day sort correctly as strings.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;

export function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}

export function getDayKey(instant: number | Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of the local day `dayKey`. */
export function parseDayKey(dayKey: string): Date {
  return parseISO(dayKey);
}

export function addDaysToDayKey(dayKey: string, dayCount: number): string {
  return getDayKey(addDays(parseDayKey(dayKey), dayCount));
}

export function countDaysBetween(firstDayKey: string, lastDayKey: string): number {
  return differenceInCalendarDays(parseDayKey(lastDayKey), parseDayKey(firstDayKey));
}

/** Returns the `dayCount` day keys that end with `lastDayKey`, in ascending order. */
export function listDayKeys(lastDayKey: string, dayCount: number): string[] {
  const lastDay = parseDayKey(lastDayKey);
  return Array.from({ length: dayCount }, (_, index) =>
    getDayKey(addDays(lastDay, index + 1 - dayCount)),
  );
}

export function getTimeOfDay(instant: number | Date): string {
  return lightFormat(instant, 'HH:mm');
}

export function getMinuteOfDay(timeOfDay: string): number {
  return Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));
}

/** Returns `timeOfDay` moved back by `minuteCount`, wrapping at midnight. */
export function subtractFromTimeOfDay(timeOfDay: string, minuteCount: number): string {
  const utcInstant = (getMinuteOfDay(timeOfDay) - minuteCount) * MINUTE_MS;
  return toIsoString(utcInstant).slice(11, 16);
}

/** Returns `timeOfDay` on the local day of `day`. A time skipped by daylight saving moves forward. */
export function setTimeOfDay(day: number | Date, timeOfDay: string): Date {
  const date = new Date(day);
  date.setHours(0, getMinuteOfDay(timeOfDay), 0, 0);
  return date;
}

/** Returns `timeOfDay` on a date without a daylight-saving transition, for display and pickers. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return setTimeOfDay(new Date(2026, 0, 7), timeOfDay);
}
