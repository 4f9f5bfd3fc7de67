import { type CycleInput, getNextDueAt, getPausedUntil } from './cycle';
import { getUpcomingQuietWindow } from './quietHours';
import { getNextReminderAt } from './reminderTimes';

/** `nextReminderAt` is null when the waking time is too short for any reminder. */
export type Countdown =
  | { status: 'counting'; dueAt: number; remainingMs: number; nextReminderAt: number | null }
  | { status: 'overdue'; dueAt: number; overdueMs: number }
  | { status: 'quiet' | 'paused'; endAt: number; nextReminderAt: number | null };

export function getCountdown(input: CycleInput): Countdown {
  const { settings, now } = input;
  const nextReminderAt = getNextReminderAt(input);

  const pausedUntil = getPausedUntil(input);
  if (pausedUntil !== null && now < pausedUntil) {
    return { status: 'paused', endAt: pausedUntil, nextReminderAt };
  }

  const window = getUpcomingQuietWindow(settings, now);
  if (window && now >= window.startAt) {
    return { status: 'quiet', endAt: window.endAt, nextReminderAt };
  }

  const dueAt = getNextDueAt(input);
  return now > dueAt
    ? { status: 'overdue', dueAt, overdueMs: now - dueAt }
    : { status: 'counting', dueAt, remainingMs: dueAt - now, nextReminderAt };
}

export function isLiftDue(countdown: Countdown): boolean {
  return (
    countdown.status === 'overdue' ||
    (countdown.status === 'counting' && countdown.remainingMs === 0)
  );
}
