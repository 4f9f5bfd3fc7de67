import { createContext, use } from 'react';

import type { Ticker } from '../state/ticker';

export const TickerContext = createContext<Ticker | null>(null);

export function useTicker(): Ticker {
  const ticker = use(TickerContext);
  if (!ticker) throw new Error('useTicker requires a TickerContext provider');
  return ticker;
}
