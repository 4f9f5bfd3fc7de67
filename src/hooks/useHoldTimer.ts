import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../state/hooks';
import { completeHold } from '../state/slices/holdThunks';
import { selectHold } from '../state/slices/liftEntrySlice';
import { useClockSelector } from './useClockSelector';
import { useSave } from './useSave';

/** Keeps the screen awake during a hold, and completes the hold when its time is up. */
export function useHoldTimer(): void {
  const { device } = useServices();
  const save = useSave();
  const isHolding = useAppSelector(selectHold) !== null;
  const isExpired = useClockSelector((state, now) => now >= (selectHold(state)?.endAt ?? Infinity));

  useEffect(() => {
    if (!isHolding) return;
    void device.setKeepAwake(true);
    return () => void device.setKeepAwake(false);
  }, [device, isHolding]);

  useEffect(() => {
    if (isExpired) void save(completeHold());
  }, [isExpired, save]);
}
