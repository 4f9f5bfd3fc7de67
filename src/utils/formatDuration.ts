import { formatCount } from './formatCount';

const SECONDS_PER_HOUR = 3600;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "mm:ss" up to 60:00 and "h:mm:ss" above. */
export function formatCountdown(totalSeconds: number): string {
  const totalMinutes = Math.floor(totalSeconds / 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return totalSeconds <= SECONDS_PER_HOUR
    ? `${padTwoDigits(totalMinutes)}:${seconds}`
    : `${Math.floor(totalMinutes / 60)}:${padTwoDigits(totalMinutes % 60)}:${seconds}`;
}

/** "30 min", "2 hours". `minutes` must be under 60 or a multiple of 60. */
export function formatInterval(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : formatCount(minutes / 60, 'hour');
}

/** "30 sec", "2 min". `seconds` must be under 60 or a multiple of 60. */
export function formatHoldDuration(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${seconds / 60} min`;
}

/** "30 minutes", "1 hour", "1 hour 5 minutes" */
export function formatMinutesInWords(totalMinutes: number): string {
  const minutes = formatCount(totalMinutes % 60, 'minute');
  if (totalMinutes < 60) return minutes;
  const hours = formatCount(Math.floor(totalMinutes / 60), 'hour');
  return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
}
