import { isWithinDoubleTapTimeout } from '../../domain/doubleTap';
import type { SkinCheck } from '../../domain/records';
import { getDayKey, toIsoString } from '../../domain/time';
import type { AppThunk } from '../store';
import { updatePartition } from './partitionThunks';
import { runWrite } from './writeThunks';

const updateSkinCheckPartition = (
  check: SkinCheck,
  updateChecks: (checks: SkinCheck[]) => SkinCheck[],
) => runWrite(updatePartition('skinChecks', check, updateChecks));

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
