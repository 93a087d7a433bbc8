import { createContext } from 'react';

/** The bottom padding that keeps a screen's list clear of the safe area and the floating button. */
export const ScrollPaddingContext = createContext(0);
