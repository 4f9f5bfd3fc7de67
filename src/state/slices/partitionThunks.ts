import type { UnknownAction } from '@reduxjs/toolkit';

import {
  type Collection,
  type CollectionRecords,
  getPartitionKey,
  getUtcDay,
} from '../../services/storage/keys';
import type { PartitionsByDay } from '../../services/storage/types';
import { listUnreadUtcDays } from '../partitionSets';
import type { AppThunk } from '../store';
import { liftPartitionsChanged } from './liftsSlice';
import { rescheduleReminders } from './remindersThunks';
import { skinCheckPartitionsChanged } from './skinChecksSlice';
import { runWrite } from './writeThunks';

const CHANGE_ACTIONS: {
  [Name in Collection]: (partitions: PartitionsByDay<CollectionRecords[Name]>) => UnknownAction;
} = { lifts: liftPartitionsChanged, skinChecks: skinCheckPartitionsChanged };

/** Reads the members of `utcDays` that are not loaded. A failed read is recorded, not thrown. */
export const loadPartitions =
  <Name extends Collection>(collection: Name, utcDays: string[]): AppThunk =>
  (dispatch, getState, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      const unreadUtcDays = listUnreadUtcDays(getState()[collection], utcDays);
      if (unreadUtcDays.length === 0) return;
      dispatch(CHANGE_ACTIONS[collection](await storage.readPartitions(collection, unreadUtcDays)));
    });

/**
 * Applies `updateRecords` to the stored partition of `record`, so that records that are not loaded
 * are never lost. The caller must hold `storageMutex`.
 */
export const updatePartition =
  <Name extends Collection>(
    collection: Name,
    record: CollectionRecords[Name],
    updateRecords: (records: CollectionRecords[Name][]) => CollectionRecords[Name][],
  ): AppThunk =>
  async (dispatch, getState, { storage }) => {
    const utcDay = getUtcDay(Date.parse(record.at));
    const stored = await storage.readPartition(collection, utcDay);
    // Recording the damage makes History, and the next foreground, offer the repair.
    if (stored.status === 'invalid') dispatch(CHANGE_ACTIONS[collection]({ [utcDay]: stored }));
    if (stored.status !== 'valid') {
      throw new Error(
        `Cannot update ${getPartitionKey(collection, utcDay)}: value is ${stored.status}`,
      );
    }
    const records = updateRecords(stored.records);
    const written = await storage.writePartition(collection, utcDay, records);

    // Emptying a partition can make the previous one hold the latest record.
    const set = getState()[collection];
    const previousUtcDays =
      records.length === 0 ? set.utcDays.filter((day) => day < utcDay).slice(0, 1) : [];
    const previous = await storage.readPartitions(
      collection,
      listUnreadUtcDays(set, previousUtcDays),
    );
    dispatch(CHANGE_ACTIONS[collection]({ ...previous, ...written }));
  };

/** Rewrites the damaged partition `utcDay` with only its valid records. */
export const repairPartition = <Name extends Collection>(collection: Name, utcDay: string) =>
  runWrite(async (dispatch, getState, { storage }) => {
    if (getState()[collection].partitions[utcDay]?.status !== 'invalid') return;
    const { status, records } = await storage.readPartition(collection, utcDay);
    if (status === 'unreadable') {
      throw new Error(`Cannot repair ${getPartitionKey(collection, utcDay)}: value is unreadable`);
    }
    dispatch(CHANGE_ACTIONS[collection](await storage.writePartition(collection, utcDay, records)));
    void dispatch(rescheduleReminders());
  });
