import {
  applyAreaChange,
  type AreaChange,
  createAreaRecord,
  getResolveChange,
  type NewArea,
} from '../../src/domain/areaChanges';
import type {
  AreaRecord,
  LiftEvent,
  Settings,
  Severity,
  SkinCheck,
} from '../../src/domain/records';
import { applySettingsChanges, createDefaultSettings } from '../../src/domain/settings';
import { getDayKey, toIsoString } from '../../src/domain/time';
import {
  type Collection,
  getAreaKey,
  getPartitionKey,
  getUtcDay,
  SETTINGS_KEY,
  STORAGE_VERSION,
  VERSION_KEY,
} from '../../src/services/storage/keys';
import type { StoreEntries } from '../standIns/keyValueStore';

const createId = () => crypto.randomUUID();

export function createSkinCheck(at: number): SkinCheck {
  return { id: createId(), at: toIsoString(at), dayKey: getDayKey(at) };
}

export function createLift(at: number, note: string | null = null): LiftEvent {
  return { id: createId(), at: toIsoString(at), dayKey: getDayKey(at), note, wasOverdue: false };
}

type TimedAreaChange = AreaChange & { at: number };

export function createSeverityChange(at: number, from: Severity, to: Severity): TimedAreaChange {
  return { at, fields: { severity: to }, severityChange: { from, to } };
}

export function createResolveChange(at: number): TimedAreaChange {
  return { at, ...getResolveChange(at) };
}

/** Creates an area at `createdAt`, then applies each of `changes` at its time. */
export function createAreaHistory(
  createdAt: number,
  fields: Partial<NewArea>,
  changes: TimedAreaChange[] = [],
): AreaRecord {
  const newArea: NewArea = {
    pointId: 'sacrum',
    severity: 'mild',
    openedOn: getDayKey(createdAt),
    note: '',
    ...fields,
  };
  return changes.reduce(
    (record, change) => applyAreaChange(record, change, { now: change.at, createId }),
    createAreaRecord(newArea, { now: createdAt, createId }),
  );
}

export interface StoreContents {
  /** The time at which the disclaimer was accepted. */
  installedAt: number;
  settings?: Partial<Settings>;
  lifts?: LiftEvent[];
  skinChecks?: SkinCheck[];
  areas?: AreaRecord[];
}

function groupByPartitionKey(collection: Collection, records: { at: string }[]) {
  const partitions: Record<string, unknown[]> = {};
  for (const record of records) {
    const key = getPartitionKey(collection, getUtcDay(Date.parse(record.at)));
    (partitions[key] ??= []).push(record);
  }
  return partitions;
}

/** Serialises `contents` in the current storage format. */
export function createStoreEntries({
  installedAt,
  settings,
  lifts = [],
  skinChecks = [],
  areas = [],
}: StoreContents): StoreEntries {
  const changes = { disclaimerAcceptedAt: toIsoString(installedAt), ...settings };
  const values = {
    [VERSION_KEY]: STORAGE_VERSION,
    [SETTINGS_KEY]: applySettingsChanges(createDefaultSettings(installedAt), changes, installedAt),
    ...groupByPartitionKey('lifts', lifts),
    ...groupByPartitionKey('skinChecks', skinChecks),
    ...Object.fromEntries(areas.map((record) => [getAreaKey(record.area.id), record])),
  };
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
