import { createLift, createStoreEntries } from '../../dev/scenarios/records';
import { createMemoryKeyValueStore } from '../../dev/standIns/keyValueStore';
import { createStandInServices } from '../../dev/standIns/services';
import { DAY_MS } from '../../src/domain/time';
import { enterForeground } from '../../src/state/slices/appThunks';
import { selectAreaRecordsById } from '../../src/state/slices/areasSlice';
import { selectCountdown } from '../../src/state/slices/countdownSelectors';
import { selectLiftDays } from '../../src/state/slices/liftsSlice';
import { createAppStore } from '../../src/state/store';
import { formatTime, getInstant } from './domainFixtures';
import { isReadCall, isWriteCall, listKeys, recordStorageCalls } from './storageCalls';

/** Starts each test of the calling file at 10:00 on 8 January 2027, on fake timers. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: getInstant('10:00') });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

export const setTime = (time) => jest.setSystemTime(getInstant(time));

/** Returns one record a day for the `dayCount` days up to `lastTime`, newest first. */
export function createDailyRecords(lastTime, dayCount, createRecord = createLift) {
  const lastAt = getInstant(lastTime);
  return Array.from({ length: dayCount }, (_, index) => createRecord(lastAt - index * DAY_MS));
}

/** Creates a store that has not loaded yet, over `entries` or else over `contents`. */
export function createHarness({ entries: initialEntries, ...contents } = {}) {
  const installedAt = getInstant('2026-01-01T12:00');
  const entries = initialEntries ?? createStoreEntries({ installedAt, ...contents });
  const storageCalls = [];
  const services = createStandInServices({
    clock: { getNow: () => Date.now() },
    keyValueStore: recordStorageCalls(createMemoryKeyValueStore(entries), storageCalls),
  });
  let store = createAppStore(services);

  const harness = {
    ...services,
    entries,
    getStore: () => store,
    getState: () => store.getState(),
    dispatch: (action) => store.dispatch(action),

    /** Dispatches `action`, then lets the rescheduling that follows it finish. */
    async runAction(action) {
      try {
        return await store.dispatch(action);
      } finally {
        await advanceTime(0);
      }
    },

    /** Discards the state and the work in flight. Storage and notifications remain. */
    terminateApp() {
      // Clearing the fake timers also rewinds their clock.
      const now = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(now);
      store = createAppStore(services);
    },

    async restartApp() {
      harness.terminateApp();
      await harness.runAction(enterForeground());
    },

    clearStorageCalls() {
      storageCalls.length = 0;
    },
    listReadKeys: () => listKeys(storageCalls.filter(isReadCall)),
    listWrittenKeys: () => listKeys(storageCalls.filter(isWriteCall)),

    getCountdown: () => selectCountdown(store.getState(), Date.now()),
    listLifts: () => selectLiftDays(store.getState()).flatMap((day) => day.lifts),
    listAreaRecords: () => Object.values(selectAreaRecordsById(store.getState())),
    listDeliveredKinds: () => services.notificationCenter.listDelivered().map(({ kind }) => kind),
    listPendingTimes: (kind = 'lift') =>
      services.notificationCenter
        .listPending()
        .filter((notification) => notification.kind === kind)
        .map(({ fireAt }) => formatTime(fireAt)),
  };
  return harness;
}

export async function launchHarness(options = {}) {
  const harness = createHarness(options);
  await harness.runAction(enterForeground());
  return harness;
}
