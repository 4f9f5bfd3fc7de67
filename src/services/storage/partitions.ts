import type { KeyValueStore } from '../types';
import { type Collection, type CollectionRecords, getPartitionKey } from './keys';
import { parsePartition } from './parsers';
import type { Partition, PartitionsByDay } from './types';

export async function readPartition<Name extends Collection>(
  store: KeyValueStore,
  collection: Name,
  utcDay: string,
): Promise<Partition<CollectionRecords[Name]>> {
  try {
    const json = await store.getItem(getPartitionKey(collection, utcDay));
    const { isValid, value } = parsePartition(collection, json);
    return { status: isValid ? 'valid' : 'invalid', records: value };
  } catch {
    return { status: 'unreadable', records: [] };
  }
}

/** Reads each key separately, because `multiGet` rejects as a whole when one key fails. */
export async function readPartitions<Name extends Collection>(
  store: KeyValueStore,
  collection: Name,
  utcDays: string[],
): Promise<PartitionsByDay<CollectionRecords[Name]>> {
  const entries = await Promise.all(
    utcDays.map(
      async (utcDay) => [utcDay, await readPartition(store, collection, utcDay)] as const,
    ),
  );
  return Object.fromEntries(entries);
}
