import type { AreaRecord, Settings } from '../../domain/records';
import type { KeyValueStore } from '../types';
import {
  type Collection,
  type CollectionRecords,
  getAreaKey,
  getPartitionKey,
  KEY_PREFIX,
  SETTINGS_KEY,
  STORAGE_VERSION,
  VERSION_KEY,
} from './keys';
import { loadStoredData } from './loadStoredData';
import { readPartition, readPartitions } from './partitions';
import type { InvalidValue, LoadResult, PartitionsByDay } from './types';

export type AppStorage = ReturnType<typeof createStorage>;

/** Creates the only module that writes to `store`. Every write rejects on failure. */
export function createStorage(store: KeyValueStore) {
  /** Removes `key` when `value` is null. */
  function writeValue(key: string, value: unknown): Promise<void> {
    return value === null ? store.multiRemove([key]) : store.setItem(key, JSON.stringify(value));
  }

  async function writePartition<Name extends Collection>(
    collection: Name,
    utcDay: string,
    records: CollectionRecords[Name][],
  ): Promise<PartitionsByDay<CollectionRecords[Name]>> {
    await writeValue(getPartitionKey(collection, utcDay), records.length > 0 ? records : null);
    return { [utcDay]: { status: 'valid', records } };
  }

  return {
    load(now: number): Promise<LoadResult> {
      return loadStoredData(store, now).catch(() => ({ status: 'unreadable' }));
    },

    readPartition<Name extends Collection>(collection: Name, utcDay: string) {
      return readPartition(store, collection, utcDay);
    },

    readPartitions<Name extends Collection>(collection: Name, utcDays: string[]) {
      return readPartitions(store, collection, utcDays);
    },

    writePartition,

    writeVersion: () => writeValue(VERSION_KEY, STORAGE_VERSION),
    writeSettings: (settings: Settings) => writeValue(SETTINGS_KEY, settings),
    writeArea: (record: AreaRecord) => writeValue(getAreaKey(record.area.id), record),
    removeArea: (areaId: string) => writeValue(getAreaKey(areaId), null),

    async removeInvalidRecords(invalidValues: InvalidValue[]): Promise<void> {
      for (const { key, validPart } of invalidValues) await writeValue(key, validPart);
    },

    /** Removes settings last, so that an interruption never looks like a finished deletion. */
    async removeAll(): Promise<void> {
      const finalKeys = [SETTINGS_KEY, VERSION_KEY];
      const keys = await store.getAllKeys();
      const recordKeys = keys.filter(
        (key) => key.startsWith(KEY_PREFIX) && !finalKeys.includes(key),
      );
      if (recordKeys.length > 0) await store.multiRemove(recordKeys);
      await store.multiRemove(finalKeys);
    },
  };
}
