import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.35;

/** Returns true when the system font scale requires side-by-side content to be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
