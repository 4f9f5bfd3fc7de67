import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import { REMINDER_MESSAGE } from '../data/messages';
import { useAppSelector, useAppStore } from '../state/hooks';
import { deliverReminder } from '../state/slices/alertThunks';
import { selectIsForeground } from '../state/slices/appSlice';
import { selectIsLiftDue, selectNextReminderAt } from '../state/slices/countdownSelectors';
import { selectHold } from '../state/slices/liftEntrySlice';
import { rescheduleReminders } from '../state/slices/remindersThunks';
import { useClockSelector } from './useClockSelector';
import { useReminderToast } from './useReminderToast';

/** Alerts once for each reminder that falls due while the app is open, or after a hold ends. */
export function useInAppAlert(isTodayFocused: boolean): void {
  const { accessibility, clock, reminderScheduler } = useServices();
  const store = useAppStore();
  const showReminderToast = useReminderToast(isTodayFocused);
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
    if (!selectIsLiftDue(store.getState(), clock.getNow())) return;
    void store.dispatch(deliverReminder());
    if (!isForeground) return;
    if (isTodayFocused) accessibility.announce(`Lift overdue. ${REMINDER_MESSAGE}`);
    else showReminderToast();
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
