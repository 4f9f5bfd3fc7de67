import { format } from 'date-fns/format';

import { addDaysToDayKey, countDaysBetween, parseDayKey } from '../domain/time';

const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

function isYearImplied(dayKey: string, todayKey: string): boolean {
  const isCurrentYear = dayKey.slice(0, 4) === todayKey.slice(0, 4);
  return isCurrentYear || Math.abs(countDaysBetween(dayKey, todayKey)) <= MAX_AGE_WITHOUT_YEAR_DAYS;
}

/** Formats `dayKey` with a date-fns `pattern`. */
export function formatDayKey(dayKey: string, pattern: string): string {
  return format(parseDayKey(dayKey), pattern);
}

/** "4 Jan 2027" */
export function formatFullDate(dayKey: string): string {
  return formatDayKey(dayKey, 'd MMM yyyy');
}

/** Formats `dayKey` with `pattern`, and appends the year unless the date is recent. */
export function formatDate(dayKey: string, todayKey: string, pattern = 'd MMM'): string {
  return formatDayKey(dayKey, isYearImplied(dayKey, todayKey) ? pattern : `${pattern} yyyy`);
}

/** Returns "Today" or "Yesterday", or undefined for any other day. */
export function getRelativeDayName(dayKey: string, todayKey: string): string | undefined {
  if (dayKey === todayKey) return 'Today';
  return dayKey === addDaysToDayKey(todayKey, -1) ? 'Yesterday' : undefined;
}

export function formatRelativeDate(dayKey: string, todayKey: string, pattern?: string): string {
  return getRelativeDayName(dayKey, todayKey) ?? formatDate(dayKey, todayKey, pattern);
}

/** "2 Dec", "6–21 Dec" or "10 Dec – 8 Jan" */
export function formatDateRange(firstDayKey: string, lastDayKey: string, todayKey: string): string {
  const end = formatDate(lastDayKey, todayKey);
  if (firstDayKey >= lastDayKey) return end;
  const isSameMonth = firstDayKey.slice(0, 7) === lastDayKey.slice(0, 7);
  return isSameMonth
    ? `${formatDayKey(firstDayKey, 'd')}–${end}`
    : `${formatDate(firstDayKey, lastDayKey)} – ${end}`;
}

/** "15:50", or "3:50 PM" with a no-break space */
export function formatClockTime(instant: number | Date, uses24HourClock: boolean): string {
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm\u00A0a');
}
