import { createContext, type RefObject } from 'react';

import type { Touch } from '../domain/doubleTap';

/** Holds the most recent touch on any control. */
export const LastTouchContext = createContext<RefObject<Touch | null>>({ current: null });
