import { getNextDueAt } from '../domain/cycle';
import { SECOND_MS } from '../domain/time';
import type { Clock } from '../services/types';
import { selectIsForeground } from './slices/appSlice';
import { selectCycleInput } from './slices/countdownSelectors';
import { selectHold } from './slices/liftEntrySlice';
import type { AppStore, RootState } from './store';

export interface Ticker {
  /** Returns the time of the latest tick or state change. */
  getNow(): number;
  subscribe(listener: () => void): () => void;
}

/** Aligns ticks with the displayed countdown, so that timer jitter never skips a second. */
function getTickDelayMs(state: RootState, now: number): number {
  const targetAt = selectHold(state)?.endAt ?? getNextDueAt(selectCycleInput(state, now));
  const remainderMs = (targetAt - now) % SECOND_MS;
  return remainderMs > 0 ? remainderMs : remainderMs + SECOND_MS;
}

/** Samples `clock` on each state change and, in the foreground only, once a second. */
export function createTicker(store: AppStore, clock: Clock): Ticker {
  const listeners = new Set<() => void>();
  let now = clock.getNow();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromStore: (() => void) | undefined;

  function tick() {
    now = clock.getNow();
    clearTimeout(timeoutId);
    const state = store.getState();
    if (selectIsForeground(state)) timeoutId = setTimeout(tick, getTickDelayMs(state, now));
    listeners.forEach((listener) => listener());
  }

  return {
    getNow: () => now,
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        unsubscribeFromStore = store.subscribe(tick);
        tick();
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        unsubscribeFromStore?.();
        clearTimeout(timeoutId);
      };
    },
  };
}
