import { CHART_DAY_COUNT } from '../../domain/lifts';
import { getDayKey } from '../../domain/time';
import { filterUtcDays } from '../../services/storage/keys';
import type { AppStorage } from '../../services/storage/storage';
import type { InvalidValue } from '../../services/storage/types';
import type { AppThunk, RootState } from '../store';
import { dataLoaded, foregroundEntered, loadFailed, selectIsReady } from './appSlice';
import { selectLiftSet } from './liftsSlice';
import { rescheduleReminders } from './remindersThunks';

/** Returns false before the first load, and after the clock has moved to days that are not loaded. */
function hasCurrentData(state: RootState, now: number): boolean {
  const { utcDays, partitions } = selectLiftSet(state);
  return (
    selectIsReady(state) &&
    filterUtcDays(utcDays, getDayKey(now), CHART_DAY_COUNT).every(
      (utcDay) => partitions[utcDay]?.status === 'valid',
    )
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
  (write: (storage: AppStorage) => Promise<void>): AppThunk =>
  (dispatch, _getState, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      try {
        await write(storage);
      } finally {
        await dispatch(readStoredData());
        void dispatch(rescheduleReminders());
      }
    });

export const removeInvalidRecords = (invalidValues: InvalidValue[]) =>
  writeAndReload((storage) => storage.removeInvalidRecords(invalidValues));

export const deleteAllData = () => writeAndReload((storage) => storage.removeAll());

/** Hermes caches the UTC offset, so only a new runtime applies a changed time zone. */
export const reloadIfTimeZoneChanged =
  (): AppThunk =>
  async (_dispatch, _getState, { device, runtimeTimeZone, scheduleQueue, storageMutex }) => {
    if (device.getTimeZone() === runtimeTimeZone) return;
    await storageMutex.waitForUnlock();
    await scheduleQueue.waitUntilIdle();
    await storageMutex.runExclusive(() => device.reloadApp());
  };
