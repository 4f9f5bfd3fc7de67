import type { LiftEvent } from './records';

const DOUBLE_TAP_TIMEOUT_MS = 3000;
const DEBOUNCE_TIMEOUT_MS = 600;
const DEBOUNCE_RADIUS = 30;

export interface Touch {
  controlId: string;
  /** Milliseconds on a monotonic clock. */
  timestamp: number;
  pageX: number;
  pageY: number;
}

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

/** Returns true when `touch` follows `previous` too closely, in time and position, to be deliberate. */
export function isRepeatedTouch(previous: Touch, touch: Touch): boolean {
  const distance = Math.hypot(touch.pageX - previous.pageX, touch.pageY - previous.pageY);
  return touch.timestamp - previous.timestamp < DEBOUNCE_TIMEOUT_MS && distance < DEBOUNCE_RADIUS;
}
