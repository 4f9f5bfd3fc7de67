import { useAppSelector } from '../state/hooks';
import { selectUses24HourClock } from '../state/slices/appSlice';
import { formatClockTime } from '../utils/formatDate';

export type TimeFormatter = (instant: number | Date) => string;

/** Returns a formatter that follows the phone's 12-hour or 24-hour setting. */
export function useTimeFormatter(): TimeFormatter {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  return (instant) => formatClockTime(instant, uses24HourClock);
}
