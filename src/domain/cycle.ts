import { getPreviousQuietWindow } from './quietHours';
import type { Settings } from './records';
import { MINUTE_MS } from './time';

/** Everything that the countdown and the reminder times depend on. */
export interface CycleInput {
  settings: Settings;
  /** Time of the latest lift at or before `now`. */
  lastLiftAt: number | null;
  now: number;
}

export function getIntervalMs(settings: Settings): number {
  return settings.intervalMin * MINUTE_MS;
}

/** Returns the scheduled end of the latest pause, or null if none has started or a lift ended it. */
export function getPausedUntil({
  settings: { pause },
  lastLiftAt,
  now,
}: CycleInput): number | null {
  if (!pause || Date.parse(pause.startAt) > now) return null;
  const isEndedByLift = lastLiftAt !== null && lastLiftAt > Date.parse(pause.startAt);
  return isEndedByLift ? null : Date.parse(pause.endAt);
}

/** Returns the instant that the countdown runs from. It is after `now` only during a pause. */
export function getCycleStartAt(input: CycleInput): number {
  const { settings, lastLiftAt, now } = input;
  return Math.max(
    Math.min(Date.parse(settings.cycleAnchor), now),
    lastLiftAt ?? -Infinity,
    getPreviousQuietWindow(settings, now)?.endAt ?? -Infinity,
    getPausedUntil(input) ?? -Infinity,
  );
}

export function getNextDueAt(input: CycleInput): number {
  return getCycleStartAt(input) + getIntervalMs(input.settings);
}
