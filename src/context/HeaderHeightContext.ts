import { createContext } from 'react';

/** Lets the focused header report its height, so that toasts appear just below it. */
export const HeaderHeightContext = createContext<(height: number) => void>(() => {});
