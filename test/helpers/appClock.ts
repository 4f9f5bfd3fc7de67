import { act } from '@testing-library/react-native';

import { getInstant } from './domainFixtures';

export { getInstant };

const IDLE_STEP_MS = 50;
const IDLE_STEP_COUNT = 3;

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
