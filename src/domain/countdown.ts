import { type CycleInput, getNextDueAt, getPausedUntil } from './cycle';
import { getUpcomingQuietWindow, isQuietTime } from './quietHours';
import { getNextReminderAt } from './reminderTimes';
import { SECOND_MS } from './time';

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

  const quietWindow = getUpcomingQuietWindow(settings, now);
  if (quietWindow && now >= quietWindow.startAt) {
    return { status: 'quiet', endAt: quietWindow.endAt, nextReminderAt };
  }

  const dueAt = getNextDueAt(input);
  return now > dueAt
    ? { status: 'overdue', dueAt, overdueMs: now - dueAt }
    : { status: 'counting', dueAt, remainingMs: dueAt - now, nextReminderAt };
}

/** The first second of quiet hours counts, so that a reminder just before them is still played. */
export function isLiftDue(input: CycleInput): boolean {
  return getNextDueAt(input) <= input.now && !isQuietTime(input.settings, input.now - SECOND_MS);
}
