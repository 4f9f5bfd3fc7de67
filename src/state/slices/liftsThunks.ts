import { getPausedUntil } from '../../domain/cycle';
import { isDoubleTap } from '../../domain/doubleTap';
import type { LiftEvent } from '../../domain/records';
import { getDayKey, toIsoString } from '../../domain/time';
import type { AppThunk, RootState } from '../store';
import { selectCountdown, selectCycleInput } from './countdownSelectors';
import { liftDeleted, liftLogged, selectLastLoggedLift } from './liftEntrySlice';
import { selectHasLift } from './liftsSlice';
import { updatePartition } from './partitionThunks';
import { rescheduleReminders } from './remindersThunks';
import { selectSettings } from './settingsSlice';
import { updateSettings } from './settingsThunks';
import { runWrite } from './writeThunks';

function createLift(state: RootState, id: string, at: number, note: string | null): LiftEvent {
  const wasOverdue = selectCountdown(state, at).status === 'overdue';
  return { id, at: toIsoString(at), note, wasOverdue, dayKey: getDayKey(at) };
}

/** Rewrites the partition that holds `lift`. The caller must hold `storageMutex`. */
const updateLiftPartition =
  (lift: LiftEvent, updateLifts: (lifts: LiftEvent[]) => LiftEvent[]): AppThunk =>
  async (dispatch) => {
    await dispatch(updatePartition('lifts', lift, updateLifts));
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

/** Restores the state before the lift, including a pause that the lift ended. */
export const deleteLift = (lift: LiftEvent) =>
  runWrite(async (dispatch) => {
    await dispatch(updateLiftPartition(lift, (lifts) => lifts.filter(({ id }) => id !== lift.id)));
    dispatch(liftDeleted(lift.id));
  });

/** Unlike Undo, a later deletion must not silence reminders by restoring a pause. */
export const deleteLiftFromHistory =
  (lift: LiftEvent): AppThunk =>
  async (dispatch, getState, { clock }) => {
    const input = selectCycleInput(getState(), clock.getNow());
    const isPauseEnded = input.settings.pause !== null && getPausedUntil(input) === null;
    if (isPauseEnded) await dispatch(updateSettings({ pause: null }));
    await dispatch(deleteLift(lift));
  };
