import { isWithinDoubleTapTimeout } from '../../domain/doubleTap';
import type { SkinCheck } from '../../domain/records';
import { getDayKey, toIsoString } from '../../domain/time';
import { getUtcDay } from '../../services/storage/keys';
import { listUnreadUtcDays } from '../partitionSets';
import type { AppThunk } from '../store';
import { selectSkinCheckSet, skinCheckPartitionsChanged } from './skinChecksSlice';
import { runWrite } from './writeThunks';

const updateSkinCheckPartition = (
  check: SkinCheck,
  updateChecks: (checks: SkinCheck[]) => SkinCheck[],
) =>
  runWrite(async (dispatch, _getState, { storage }) => {
    const utcDay = getUtcDay(Date.parse(check.at));
    const partitions = await storage.updatePartition('skinChecks', utcDay, updateChecks);
    dispatch(skinCheckPartitionsChanged(partitions));
  });

/** Logs a check at the current time. It replaces the check from the first half of a double tap. */
export const logSkinCheck =
  (): AppThunk<SkinCheck> =>
  async (dispatch, _getState, { clock, device }) => {
    const now = clock.getNow();
    const check = { id: device.createUuid(), at: toIsoString(now), dayKey: getDayKey(now) };
    await dispatch(
      updateSkinCheckPartition(check, (checks) => [
        ...checks.filter(({ at }) => !isWithinDoubleTapTimeout(Date.parse(at), now)),
        check,
      ]),
    );
    return check;
  };

export const deleteSkinCheck = (check: SkinCheck) =>
  updateSkinCheckPartition(check, (checks) => checks.filter(({ id }) => id !== check.id));

export const loadSkinCheckPartitions =
  (utcDays: string[]): AppThunk =>
  (dispatch, getState, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      const unreadUtcDays = listUnreadUtcDays(selectSkinCheckSet(getState()), utcDays);
      dispatch(
        skinCheckPartitionsChanged(await storage.readPartitions('skinChecks', unreadUtcDays)),
      );
    });
