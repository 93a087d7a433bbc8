import { use } from 'react';

import { IsPinnedContext } from './IsPinnedContext';
import { FIXED_CONTROL_MAX_FONT_SCALE, MAX_FONT_SCALE, type TextVariant } from './tokens';

const HEADLINE_VARIANTS: readonly TextVariant[] = ['brand', 'display', 'title'];
const HEADLINE_MAX_FONT_SCALE = 1.5;

/** The limit is lowest in a pinned part, which would otherwise leave no height for the content. */
export function useMaxFontScale(variant: TextVariant): number {
  if (use(IsPinnedContext)) return FIXED_CONTROL_MAX_FONT_SCALE;
  return HEADLINE_VARIANTS.includes(variant) ? HEADLINE_MAX_FONT_SCALE : MAX_FONT_SCALE;
}
