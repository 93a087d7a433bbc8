import { createContext, use } from 'react';

import { FIXED_CONTROL_MAX_FONT_SCALE, MAX_FONT_SCALE } from '@/src/design-system/tokens';

/** True in the parts of a screen that never scroll, such as its header, notice and footer. */
export const IsPinnedContext = createContext(false);

/** Returns a lower limit in a pinned part, which would otherwise leave no room for the content. */
export function useMaxFontScale(): number {
  return use(IsPinnedContext) ? FIXED_CONTROL_MAX_FONT_SCALE : MAX_FONT_SCALE;
}
