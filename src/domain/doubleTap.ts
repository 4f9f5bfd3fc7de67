import type { LiftEvent } from './records';

const DOUBLE_TAP_TIMEOUT_MS = 3000;
const DEBOUNCE_TIMEOUT_MS = 600;

/** A lift logged at the current time, as opposed to a backdated one. */
export interface LoggedLift {
  lift: LiftEvent;
  savedAt: number;
}

export function isWithinDoubleTapTimeout(previousAt: number, pressedAt: number): boolean {
  return pressedAt >= previousAt && pressedAt - previousAt < DOUBLE_TAP_TIMEOUT_MS;
}

/** Returns true when `pressedAt` is within 3 s of `previous`, or while its write was in flight. */
export function isDoubleTap(previous: LoggedLift | null, pressedAt: number): boolean {
  if (!previous) return false;
  const previousAt = Date.parse(previous.lift.at);
  const wasWriteInFlight = pressedAt >= previousAt && pressedAt <= previous.savedAt;
  return wasWriteInFlight || isWithinDoubleTapTimeout(previousAt, pressedAt);
}

/** Returns true when `pressedAt` follows `previousAt` too closely to be a deliberate second press. */
export function isContactBounce(previousAt: number, pressedAt: number): boolean {
  return pressedAt >= previousAt && pressedAt - previousAt < DEBOUNCE_TIMEOUT_MS;
}
