import { MAX_AREA_NOTE_LENGTH, MAX_LIFT_NOTE_LENGTH } from '../../src/domain/forms';
import { type Settings, SEVERITIES } from '../../src/domain/records';
import { getPauseChanges } from '../../src/domain/settings';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import type { DeliveryStatus } from '../../src/services/reminders/types';
import {
  getAreaKey,
  getPartitionKey,
  getUtcDay,
  STORAGE_VERSION,
  VERSION_KEY,
} from '../../src/services/storage/keys';
import type { StoreEntries } from '../standIns/keyValueStore';
import type { StandInServices } from '../standIns/services';
import { createLongTermContents } from './longTermContents';
import { createAreaHistory, createLift, createStoreEntries } from './records';
import { createTypicalContents } from './typicalContents';

export interface Scenario {
  /** The local "HH:mm" time at which the scenario starts. */
  timeOfDay?: string;
  createEntries(now: number): StoreEntries;
  configureServices?(services: StandInServices): void;
}

const TRUNCATED_ARRAY = '[{"id":"5d0c';
const LONG_TEXT =
  'Leaned to each side, then checked with the long mirror. Warm, but no darker. '.repeat(14);

function getLiftKey(instant: number): string {
  return getPartitionKey('lifts', getUtcDay(instant));
}

function createTypicalEntries(now: number, settings?: Partial<Settings>): StoreEntries {
  return createStoreEntries({ ...createTypicalContents(now), settings });
}

/** Typical use without the lifts of the last 20 minutes, and with a severe area. */
function createOverdueEntries(now: number): StoreEntries {
  const contents = createTypicalContents(now - 20 * MINUTE_MS);
  contents.areas.push(
    createAreaHistory(now - 8 * DAY_MS, { pointId: 'heel-left', severity: 'severe' }),
  );
  return createStoreEntries(contents);
}

/** The longest notes, names and numbers, and four areas on one point. */
function createLongContentEntries(now: number): StoreEntries {
  const contents = createLongTermContents(now, 10);
  const note = LONG_TEXT.slice(0, MAX_AREA_NOTE_LENGTH);
  return createStoreEntries({
    ...contents,
    settings: {
      intervalMin: 120,
      dailyGoal: 200,
      isDailyGoalCustom: true,
      holdDurationSeconds: 30,
      morningCheckEnabled: true,
      eveningCheckEnabled: true,
      eveningCheckTime: '22:30',
    },
    lifts: [...contents.lifts, createLift(now, LONG_TEXT.slice(0, MAX_LIFT_NOTE_LENGTH))],
    areas: SEVERITIES.map((severity) =>
      createAreaHistory(now - 400 * DAY_MS, { pointId: 'scapula-right', severity, note }),
    ),
  });
}

function createManyNotesEntries(now: number): StoreEntries {
  const installedAt = now - 25 * DAY_MS;
  const notes = Array.from({ length: 24 }, (_, index) => ({
    at: installedAt + (index + 1) * DAY_MS,
    text: 'No change since yesterday.',
  }));
  return createStoreEntries({ installedAt, areas: [createAreaHistory(installedAt, {}, notes)] });
}

function getInvalidLiftKey(now: number): string {
  return getLiftKey(now - 12 * DAY_MS);
}

function createInvalidHistoryEntries(now: number): StoreEntries {
  const contents = { installedAt: now - 20 * DAY_MS, lifts: [createLift(now - 15 * DAY_MS)] };
  return { ...createStoreEntries(contents), [getInvalidLiftKey(now)]: TRUNCATED_ARRAY };
}

function createServiceScenario(configureServices: Scenario['configureServices']): Scenario {
  return { createEntries: createTypicalEntries, configureServices };
}

function createDeliveryScenario(deliveryStatus: DeliveryStatus): Scenario {
  return createServiceScenario(({ notificationCenter }) => {
    notificationCenter.deliveryStatus = deliveryStatus;
  });
}

export const SCENARIOS: Record<string, Scenario> = {
  'first-launch': { createEntries: () => ({}) },
  empty: { createEntries: (now) => createStoreEntries({ installedAt: now }) },
  typical: { createEntries: createTypicalEntries },
  overdue: { timeOfDay: '15:52', createEntries: createOverdueEntries },
  'late-evening': {
    timeOfDay: '21:35',
    createEntries: (now) => createTypicalEntries(now, { intervalMin: 45 }),
  },
  'quiet-hours': { timeOfDay: '05:40', createEntries: createTypicalEntries },
  paused: {
    createEntries: (now) => createTypicalEntries(now, getPauseChanges(60, now - MINUTE_MS)),
  },
  'hold-timer': { createEntries: (now) => createTypicalEntries(now, { holdDurationSeconds: 60 }) },
  'short-waking-time': {
    timeOfDay: '07:05',
    createEntries: (now) => createTypicalEntries(now, { quietStart: '07:20' }),
  },
  'many-notes': { createEntries: createManyNotesEntries },
  'long-content': {
    timeOfDay: '10:48',
    createEntries: createLongContentEntries,
    configureServices({ device }) {
      device.uses24HourClock = () => false;
    },
  },
  'ten-years': {
    timeOfDay: '20:55',
    createEntries: (now) => createStoreEntries(createLongTermContents(now, 3650)),
  },
  'permission-denied': createDeliveryScenario('permissionDenied'),
  'permission-undetermined': createDeliveryScenario('permissionUndetermined'),
  'channel-blocked': createDeliveryScenario('channelBlocked'),
  'scheduling-failure': createServiceScenario(({ schedulerFaults }) => {
    schedulerFaults.failingMethod = 'schedule';
  }),
  'write-failure': createServiceScenario(({ storageFaults }) => {
    storageFaults.failingWriteKeys = /./;
  }),
  'read-failure': createServiceScenario(({ storageFaults }) => {
    storageFaults.failingReadKeys = /./;
  }),
  'damaged-store': {
    createEntries: (now) => ({
      ...createTypicalEntries(now),
      [getLiftKey(now - 2 * DAY_MS)]: JSON.stringify([createLift(now - 2 * DAY_MS), { id: 7 }]),
      [getAreaKey('damaged')]: '{"area":{"id":"damaged","pointId":"heel-left","sev',
    }),
  },
  'damaged-history': { createEntries: createInvalidHistoryEntries },
  'unreadable-history': {
    createEntries: createInvalidHistoryEntries,
    configureServices({ clock, storageFaults }) {
      storageFaults.failingReadKeys = new RegExp(getInvalidLiftKey(clock.getNow()));
    },
  },
  'newer-version': { createEntries: () => ({ [VERSION_KEY]: String(STORAGE_VERSION + 1) }) },
  // Only the first call throws, so that "Try again" recovers.
  crash: createServiceScenario(({ reminderScheduler }) => {
    const { setInAppAlertActive } = reminderScheduler;
    reminderScheduler.setInAppAlertActive = () => {
      reminderScheduler.setInAppAlertActive = setInAppAlertActive;
      throw new Error('Injected failure in setInAppAlertActive');
    };
  }),
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(
      `Unknown scenario "${name}": expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  return scenario;
}
