import { isDoubleTap } from '../../domain/doubleTap';
import type { LiftEvent } from '../../domain/records';
import { getDayKey, toIsoString } from '../../domain/time';
import { getUtcDay } from '../../services/storage/keys';
import { listUnreadUtcDays } from '../partitionSets';
import type { AppThunk, RootState } from '../store';
import { selectCountdown } from './countdownSelectors';
import { liftDeleted, liftLogged, selectLastLoggedLift } from './liftEntrySlice';
import { liftPartitionsChanged, selectHasLift, selectLiftSet } from './liftsSlice';
import { rescheduleReminders } from './remindersThunks';
import { selectSettings } from './settingsSlice';
import { runWrite } from './writeThunks';

function createLift(state: RootState, id: string, at: number, note: string | null): LiftEvent {
  const wasOverdue = selectCountdown(state, at).status === 'overdue';
  return { id, at: toIsoString(at), note, wasOverdue, dayKey: getDayKey(at) };
}

/** Rewrites the partition that holds `lift`. The caller must hold `storageMutex`. */
const updateLiftPartition =
  (lift: LiftEvent, updateLifts: (lifts: LiftEvent[]) => LiftEvent[]): AppThunk =>
  async (dispatch, _getState, { storage }) => {
    const utcDay = getUtcDay(Date.parse(lift.at));
    dispatch(liftPartitionsChanged(await storage.updatePartition('lifts', utcDay, updateLifts)));
    void dispatch(rescheduleReminders());
  };

const logLiftAt = (pressedAt: number, notificationId?: string) =>
  runWrite(async (dispatch, getState, { clock, device, haptics, reminderScheduler }) => {
    const state = getState();
    if (isDoubleTap(selectLastLoggedLift(state), pressedAt)) return;
    if (notificationId && selectHasLift(state, notificationId)) return;
    // A response can arrive after "Delete all data".
    if (!selectSettings(state).disclaimerAcceptedAt) return;

    const lift = createLift(state, notificationId ?? device.createUuid(), pressedAt, null);
    await dispatch(updateLiftPartition(lift, (lifts) => [...lifts, lift]));
    dispatch(liftLogged({ lift, savedAt: clock.getNow() }));

    // The lift is saved, so a failure of this feedback must not be reported as a failed save.
    void Promise.allSettled([
      reminderScheduler.dismissDelivered(),
      selectSettings(state).vibrate && haptics.playConfirmation(),
    ]);
  });

/** Logs a lift at the current time, unless it is a double tap or `notificationId` is logged. */
export const logLift =
  (notificationId?: string): AppThunk =>
  (dispatch, _getState, { clock }) =>
    dispatch(logLiftAt(clock.getNow(), notificationId));

export const logBackdatedLift = ({ at, note }: { at: number; note: string | null }) =>
  runWrite((dispatch, getState, { device }) => {
    const lift = createLift(getState(), device.createUuid(), at, note);
    return dispatch(updateLiftPartition(lift, (lifts) => [...lifts, lift]));
  });

export function updateLiftNote(lift: LiftEvent, note: string | null): AppThunk {
  const setNote = (stored: LiftEvent) => (stored.id === lift.id ? { ...stored, note } : stored);
  return runWrite(updateLiftPartition(lift, (lifts) => lifts.map(setNote)));
}

export const deleteLift = (lift: LiftEvent) =>
  runWrite(async (dispatch) => {
    await dispatch(updateLiftPartition(lift, (lifts) => lifts.filter(({ id }) => id !== lift.id)));
    dispatch(liftDeleted(lift.id));
  });

/** Reads the members of `utcDays` that are not loaded. A failed read is recorded, not thrown. */
export const loadLiftPartitions =
  (utcDays: string[]): AppThunk =>
  (dispatch, getState, { storage, storageMutex }) =>
    storageMutex.runExclusive(async () => {
      const unreadUtcDays = listUnreadUtcDays(selectLiftSet(getState()), utcDays);
      if (unreadUtcDays.length === 0) return;
      dispatch(liftPartitionsChanged(await storage.readPartitions('lifts', unreadUtcDays)));
    });

/** Rewrites the damaged partition `utcDay` with only its valid lifts. */
export const removeInvalidLifts = (utcDay: string) =>
  runWrite(async (dispatch, getState, { storage }) => {
    const partition = selectLiftSet(getState()).partitions[utcDay];
    if (partition?.status !== 'invalid') return;
    dispatch(
      liftPartitionsChanged(await storage.writePartition('lifts', utcDay, partition.records)),
    );
  });
