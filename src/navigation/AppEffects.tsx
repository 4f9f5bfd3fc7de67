import { useIsFocused } from '@react-navigation/native';

import { useClockCorrection } from '../hooks/useClockCorrection';
import { useHoldTimer } from '../hooks/useHoldTimer';
import { useInAppAlert } from '../hooks/useInAppAlert';
import { useRequestedTab } from '../hooks/useRequestedTab';
import { useTimeZoneReload } from '../hooks/useTimeZoneReload';
import { useUndoLiftToast } from '../hooks/useUndoLiftToast';

interface AppEffectsProps {
  isTodaySelected: boolean;
}

/** Runs the effects that apply on every screen. It renders nothing, so its updates are cheap. */
export function AppEffects({ isTodaySelected }: AppEffectsProps) {
  const isTodayFocused = useIsFocused() && isTodaySelected;
  useClockCorrection();
  useHoldTimer();
  useInAppAlert(isTodayFocused);
  useRequestedTab();
  useTimeZoneReload();
  useUndoLiftToast();
  return null;
}
