import { CHART_DAY_COUNT } from '../../domain/lifts';
import type { AreaRecord, Settings } from '../../domain/records';
import { createDefaultSettings } from '../../domain/settings';
import { getDayKey } from '../../domain/time';
import type { KeyValueStore } from '../types';
import {
  AREA_KEY_PREFIX,
  type Collection,
  type CollectionRecords,
  filterUtcDays,
  getLocalDayKeys,
  getPartitionKey,
  getUtcDay,
  listUtcDays,
  SETTINGS_KEY,
  STORAGE_VERSION,
  VERSION_KEY,
} from './keys';
import { parseAreaPointId, parseAreaRecord, parseSettings, parseVersion } from './parsers';
import { readPartitions } from './partitions';
import type { InvalidValue, LoadResult, PartitionSet } from './types';

interface LoadContext {
  store: KeyValueStore;
  keys: readonly string[];
  now: number;
  /** Each loader appends the values that fail validation. */
  invalidValues: InvalidValue[];
}

async function loadSettings(context: LoadContext, oldestLiftUtcDay?: string): Promise<Settings> {
  const defaults = createDefaultSettings(context.now);
  if (oldestLiftUtcDay) defaults.firstLaunchOn = getLocalDayKeys(oldestLiftUtcDay).middle;

  const json = await context.store.getItem(SETTINGS_KEY);
  if (json === null) return defaults;
  const { isValid, value } = parseSettings(json, defaults);
  if (!isValid) {
    const subject = { type: 'settings' } as const;
    context.invalidValues.push({ key: SETTINGS_KEY, subject, validPart: value });
  }
  return value;
}

async function loadAreas({ store, keys, invalidValues }: LoadContext): Promise<AreaRecord[]> {
  const entries = await store.multiGet(keys.filter((key) => key.startsWith(AREA_KEY_PREFIX)));
  return entries.flatMap(([key, storedJson]) => {
    // A listed key without a value has lost its record, which must be reported as damage.
    const json = storedJson ?? '';
    const { isValid, value } = parseAreaRecord(key.slice(AREA_KEY_PREFIX.length), json);
    if (!isValid) {
      const subject = { type: 'area', pointId: parseAreaPointId(json) } as const;
      invalidValues.push({ key, subject, validPart: value });
    }
    return value ?? [];
  });
}

/** Reads the chart's days and, if they hold no past record, the newest partition before them. */
async function loadRecentPartitions<Name extends Collection>(
  { store, keys, now, invalidValues }: LoadContext,
  collection: Name,
): Promise<PartitionSet<CollectionRecords[Name]>> {
  const utcDays = listUtcDays(keys, collection);
  const recentUtcDays = filterUtcDays(utcDays, getDayKey(now), CHART_DAY_COUNT);
  const partitions = await readPartitions(store, collection, recentUtcDays);

  for (const [utcDay, { status, records }] of Object.entries(partitions)) {
    const key = getPartitionKey(collection, utcDay);
    if (status === 'unreadable') throw new Error(`Failed to read key ${key}`);
    if (status === 'invalid') {
      const validPart = records.length > 0 ? records : null;
      invalidValues.push({ key, subject: { type: collection, utcDay }, validPart });
    }
  }

  const hasPastRecord = Object.values(partitions).some(({ records }) =>
    records.some((record) => Date.parse(record.at) <= now),
  );
  if (hasPastRecord) return { utcDays, partitions };

  const currentUtcDay = getUtcDay(now);
  const olderUtcDays = utcDays.filter((utcDay) => utcDay < currentUtcDay && !partitions[utcDay]);
  const olderPartitions = await readPartitions(store, collection, olderUtcDays.slice(0, 1));
  return { utcDays, partitions: { ...partitions, ...olderPartitions } };
}

/** Reads and validates what the app needs at launch. Writes nothing, and rejects if a read fails. */
export async function loadStoredData(store: KeyValueStore, now: number): Promise<LoadResult> {
  const versionJson = await store.getItem(VERSION_KEY);
  const version = versionJson === null ? STORAGE_VERSION : parseVersion(versionJson);
  if (version !== undefined && version > STORAGE_VERSION) return { status: 'newerVersion' };

  const invalidValues: InvalidValue[] = [];
  if (version === undefined) {
    invalidValues.push({
      key: VERSION_KEY,
      subject: { type: 'version' },
      validPart: STORAGE_VERSION,
    });
  }

  const context = { store, keys: await store.getAllKeys(), now, invalidValues };
  const lifts = await loadRecentPartitions(context, 'lifts');
  const skinChecks = await loadRecentPartitions(context, 'skinChecks');
  const areas = await loadAreas(context);
  const settings = await loadSettings(context, lifts.utcDays.at(-1));

  return invalidValues.length > 0
    ? { status: 'invalid', invalidValues }
    : { status: 'ready', data: { settings, lifts, skinChecks, areas } };
}
