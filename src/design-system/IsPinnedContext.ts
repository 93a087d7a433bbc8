import { createContext } from 'react';

/** True in the parts of a screen that never scroll, such as its header, notice and footer. */
export const IsPinnedContext = createContext(false);
