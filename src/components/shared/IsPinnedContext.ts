import { createContext } from 'react';

/** True in a screen's notice and the tab bar's accessory, which take height from the scroll view. */
export const IsPinnedContext = createContext(false);
