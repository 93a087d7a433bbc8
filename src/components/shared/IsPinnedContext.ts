import { createContext } from 'react';

/** True in a screen's notice, a floating button and the tab bar's accessory, which never scroll. */
export const IsPinnedContext = createContext(false);
