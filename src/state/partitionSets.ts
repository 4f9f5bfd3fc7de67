import { freeze, weakMapMemoize } from '@reduxjs/toolkit';

import { type Collection, getLocalDayKeys } from '../services/storage/keys';
import type { Partition, PartitionsByDay, PartitionSet } from '../services/storage/types';

export interface FailedPartition {
  collection: Collection;
  utcDay: string;
  /** The local day that contains most of `utcDay`. */
  dayKey: string;
  status: 'invalid' | 'unreadable';
}

interface TimedRecord {
  at: string;
}

/** Returns `set` with `partitions` added or replaced, and its `utcDays` index updated. */
export function mergePartitions<Item>(
  set: PartitionSet<Item>,
  partitions: PartitionsByDay<Item>,
): PartitionSet<Item> {
  let { utcDays } = set;
  for (const [utcDay, { status, records }] of Object.entries(partitions)) {
    if (status === 'valid' && records.length === 0) {
      utcDays = utcDays.filter((storedUtcDay) => storedUtcDay !== utcDay);
    } else if (!utcDays.includes(utcDay)) {
      utcDays = [utcDay, ...utcDays].sort().reverse();
    }
  }
  // Immer does not traverse a frozen object, which would otherwise cost one step per record.
  return freeze({ utcDays, partitions: { ...set.partitions, ...partitions } });
}

const sortNewestFirst = weakMapMemoize(<Item extends TimedRecord>(partition: Partition<Item>) =>
  [...partition.records].sort((first, second) => Date.parse(second.at) - Date.parse(first.at)),
);

/** Returns the records of the valid partitions, newest first. */
export function listValidRecords<Item extends TimedRecord>(
  partitions: PartitionsByDay<Item>,
): Item[] {
  return Object.entries(partitions)
    .sort(([firstUtcDay], [secondUtcDay]) => (firstUtcDay < secondUtcDay ? 1 : -1))
    .flatMap(([, partition]) => (partition.status === 'valid' ? sortNewestFirst(partition) : []));
}

/** Returns the members of `utcDays` that have not been read, or whose last read failed. */
export function listUnreadUtcDays(set: PartitionSet<unknown>, utcDays: string[]): string[] {
  return utcDays.filter(
    (utcDay) => (set.partitions[utcDay]?.status ?? 'unreadable') === 'unreadable',
  );
}

export function listFailedPartitions(
  collection: Collection,
  set: PartitionSet<unknown>,
): FailedPartition[] {
  return Object.entries(set.partitions).flatMap(([utcDay, { status }]) =>
    status === 'valid'
      ? []
      : { collection, utcDay, dayKey: getLocalDayKeys(utcDay).middle, status },
  );
}
