import { createContext } from 'react';

/** The height, in points, of the map's bottom edge that a panel covers. */
export const PanelOverlapContext = createContext(0);
