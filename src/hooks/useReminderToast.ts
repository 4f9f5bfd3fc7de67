import { useEffect, useEffectEvent } from 'react';

import { useToast } from '../context/ToastContext';
import { REMINDER_MESSAGE } from '../data/messages';
import { useAppSelector } from '../state/hooks';
import { selectIsForeground } from '../state/slices/appSlice';
import { selectIsLiftDue } from '../state/slices/countdownSelectors';
import { logLift } from '../state/slices/liftsThunks';
import { useClockSelector } from './useClockSelector';
import { useSave } from './useSave';

const REMINDER_TOAST_TIMEOUT_MS = 30_000;

/** Manages the toast that reports a due lift outside Today, and returns a function that shows it. */
export function useReminderToast(isTodayFocused: boolean): () => void {
  const save = useSave();
  const { hideToast, showToast } = useToast();
  const isForeground = useAppSelector(selectIsForeground);
  const isApplicable = useClockSelector(selectIsLiftDue) && !isTodayFocused;

  function showReminderToast() {
    showToast({
      type: 'reminder',
      message: REMINDER_MESSAGE,
      timeoutMs: REMINDER_TOAST_TIMEOUT_MS,
      actions: [{ label: 'Not now' }, { label: 'Lift done', onPress: () => void save(logLift()) }],
    });
  }

  // Entering the foreground dismisses the delivered notifications, so the toast replaces them.
  const handleForeground = useEffectEvent(() => {
    if (isApplicable) showReminderToast();
  });
  useEffect(() => {
    if (isForeground) handleForeground();
  }, [isForeground]);

  useEffect(() => {
    if (!isApplicable) hideToast('reminder');
  }, [hideToast, isApplicable]);

  return showReminderToast;
}
