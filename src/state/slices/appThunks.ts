import { CHART_DAY_COUNT } from '../../domain/lifts';
import { getDayKey } from '../../domain/time';
import { filterUtcDays } from '../../services/storage/keys';
import type { AppStorage } from '../../services/storage/storage';
import type { InvalidValue, PartitionSet } from '../../services/storage/types';
import type { AppThunk, RootState } from '../store';
import {
  dataLoaded,
  foregroundEntered,
  loadFailed,
  selectIsReady,
  selectLoadState,
} from './appSlice';
import { selectLiftSet } from './liftsSlice';
import { rescheduleReminders } from './remindersThunks';
import { selectSkinCheckSet } from './skinChecksSlice';

/** Returns false before the first load, and after the clock has moved to days that are not loaded. */
function hasCurrentData(state: RootState, now: number): boolean {
  const hasRecentPartitions = ({ utcDays, partitions }: PartitionSet<unknown>) =>
    filterUtcDays(utcDays, getDayKey(now), CHART_DAY_COUNT).every(
      (utcDay) => partitions[utcDay]?.status === 'valid',
    );
  return (
    selectIsReady(state) &&
    hasRecentPartitions(selectLiftSet(state)) &&
    hasRecentPartitions(selectSkinCheckSet(state))
  );
}

/** Replaces the state with the stored data. The caller must hold `storageMutex`. */
const readStoredData =
  (): AppThunk =>
  async (dispatch, _getState, { clock, storage }) => {
    const result = await storage.load(clock.getNow());
    dispatch(result.status === 'ready' ? dataLoaded(result.data) : loadFailed(result));
  };

export const ensureDataLoaded =
  (): AppThunk =>
  (dispatch, getState, { clock, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      if (!hasCurrentData(getState(), clock.getNow())) await dispatch(readStoredData());
    });

/** Runs at launch, on each return from the background, and on "Try again" after a failed read. */
export const enterForeground =
  (): AppThunk =>
  async (dispatch, getState, { device, reminderScheduler }) => {
    dispatch(foregroundEntered({ uses24HourClock: device.uses24HourClock() }));
    await dispatch(ensureDataLoaded());
    if (!selectIsReady(getState())) return;
    await Promise.allSettled([
      dispatch(rescheduleReminders()),
      reminderScheduler.dismissDelivered(),
    ]);
  };

/** Runs a write that spans several keys, then reloads, because it may have been applied in part. */
const writeAndReload =
  (write: (storage: AppStorage, state: RootState) => Promise<void>): AppThunk =>
  (dispatch, getState, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      try {
        await write(storage, getState());
      } finally {
        await dispatch(readStoredData());
        void dispatch(rescheduleReminders());
      }
    });

/** Repairs the keys of `invalidValues` that are still invalid, so a repeat discards no new record. */
export const removeInvalidRecords = (invalidValues: InvalidValue[]) =>
  writeAndReload(async (storage, state) => {
    const load = selectLoadState(state);
    if (load.status !== 'invalid') return;
    const keys = invalidValues.map(({ key }) => key);
    await storage.removeInvalidRecords(load.invalidValues.filter(({ key }) => keys.includes(key)));
  });

export const deleteAllData = () =>
  writeAndReload(async (storage, state) => {
    const { status } = selectLoadState(state);
    if (status !== 'ready' && status !== 'invalid') {
      throw new Error(`Cannot delete all data: load status is ${status}`);
    }
    await storage.removeAll();
  });

/** Resolves when no storage access and no rescheduling is running or queued. */
export const waitForPendingWork =
  (): AppThunk =>
  async (_dispatch, _getState, { scheduleQueue, storageMutex }) => {
    do {
      await storageMutex.waitForUnlock();
      await scheduleQueue.waitUntilIdle();
    } while (storageMutex.isLocked());
  };

/** Hermes caches the UTC offset, so only a new runtime applies a changed time zone. */
export const reloadIfTimeZoneChanged =
  (): AppThunk =>
  async (dispatch, _getState, { device, runtimeTimeZone, storageMutex }) => {
    if (device.getTimeZone() === runtimeTimeZone) return;
    await dispatch(waitForPendingWork());
    await storageMutex.runExclusive(() => device.reloadApp());
  };
