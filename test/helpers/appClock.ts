import { act } from '@testing-library/react-native';

const DEFAULT_DAY = '2027-01-08';
const IDLE_STEP_MS = 50;
const IDLE_STEP_COUNT = 3;

/** Parses a local "HH:mm" time on Friday 8 January 2027, or a full ISO date and time. */
export function getInstant(time) {
  return Date.parse(time.includes('T') ? time : `${DEFAULT_DAY}T${time}`);
}

export async function advanceClock(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets writes, effects and animation frames finish. Takes 150 ms of fake time. */
export async function waitForIdle() {
  for (let step = 0; step < IDLE_STEP_COUNT; step += 1) await advanceClock(IDLE_STEP_MS);
}

/** Moves the clock to `time` with the app open, running only the last tick before it. */
export async function setClock(time) {
  jest.setSystemTime(getInstant(time) - 1000);
  await advanceClock(1000);
  await waitForIdle();
}
