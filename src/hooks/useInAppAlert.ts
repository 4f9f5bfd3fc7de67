import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { isLiftDue } from '../domain/countdown';
import { useAppSelector, useAppStore } from '../state/hooks';
import { selectIsForeground } from '../state/slices/appSlice';
import { selectCountdown, selectNextReminderAt } from '../state/slices/countdownSelectors';
import { selectHold } from '../state/slices/liftEntrySlice';
import { logLift } from '../state/slices/liftsThunks';
import { deliverReminder, rescheduleReminders } from '../state/slices/remindersThunks';
import { useClockSelector } from './useClockSelector';
import { useSave } from './useSave';

const REMINDER_MESSAGE = 'Time for a pressure relief lift';
const REMINDER_TOAST_TIMEOUT_MS = 30_000;

/** Alerts once for each reminder that falls due while the app is open, or after a hold ends. */
export function useInAppAlert(isTodayFocused: boolean): void {
  const { accessibility, clock, reminderScheduler } = useServices();
  const store = useAppStore();
  const save = useSave();
  const { showToast } = useToast();
  const isForeground = useAppSelector(selectIsForeground);
  const isHolding = useAppSelector(selectHold) !== null;
  const nextReminderAt = useClockSelector(selectNextReminderAt);
  const awaitedReminderAt = useRef<number | null>(null);
  const isAlertPending = useRef(false);

  useEffect(() => {
    reminderScheduler.setInAppAlertActive(isForeground);
    return () => reminderScheduler.setInAppAlertActive(false);
  }, [isForeground, reminderScheduler]);

  const alertIfDue = useEffectEvent(() => {
    if (!isLiftDue(selectCountdown(store.getState(), clock.getNow()))) return;
    void store.dispatch(deliverReminder());
    if (!isForeground) return;
    if (isTodayFocused) {
      accessibility.announce(`Lift overdue. ${REMINDER_MESSAGE}`);
      return;
    }
    showToast({
      type: 'reminder',
      message: REMINDER_MESSAGE,
      timeoutMs: REMINDER_TOAST_TIMEOUT_MS,
      actions: [{ label: 'Not now' }, { label: 'Lift done', onPress: () => void save(logLift()) }],
    });
  });

  useEffect(() => {
    const awaitedAt = awaitedReminderAt.current;
    // In the background the system delivers reminders, so none is awaited here.
    awaitedReminderAt.current = isForeground ? nextReminderAt : null;
    if (awaitedAt !== null && awaitedAt !== nextReminderAt && awaitedAt <= clock.getNow()) {
      isAlertPending.current = true;
      // Keeps the full series pending while the app stays open.
      void store.dispatch(rescheduleReminders());
    }
    if (isAlertPending.current && !isHolding) {
      isAlertPending.current = false;
      alertIfDue();
    }
  }, [clock, isForeground, isHolding, nextReminderAt, store]);
}
