import { useEffect } from 'react';

import { needsClockCorrection } from '../domain/settings';
import { useAppDispatch } from '../state/hooks';
import { selectSettings } from '../state/slices/settingsSlice';
import { correctFutureTimestamps } from '../state/slices/settingsThunks';
import { useClockSelector } from './useClockSelector';

/** Corrects the settings whenever the clock is set back past one of their timestamps. */
export function useClockCorrection(): void {
  const dispatch = useAppDispatch();
  const isNeeded = useClockSelector((state, now) =>
    needsClockCorrection(selectSettings(state), now),
  );
  useEffect(() => {
    if (isNeeded) void dispatch(correctFutureTimestamps());
  }, [dispatch, isNeeded]);
}
