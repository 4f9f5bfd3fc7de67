import { useSyncExternalStore } from 'react';

import { useTicker } from '../context/TickerContext';
import { getDayKey } from '../domain/time';
import { useAppStore } from '../state/hooks';
import type { RootState } from '../state/store';

/**
 * Selects a value that depends on the time, and re-renders only when it changes. `select` must
 * return an identical value for identical arguments.
 */
export function useClockSelector<Value>(select: (state: RootState, now: number) => Value): Value {
  const store = useAppStore();
  const ticker = useTicker();
  return useSyncExternalStore(ticker.subscribe, () => select(store.getState(), ticker.getNow()));
}

/** Returns the local day key, and re-renders at midnight. */
export function useTodayKey(): string {
  return useClockSelector((_state, now) => getDayKey(now));
}
