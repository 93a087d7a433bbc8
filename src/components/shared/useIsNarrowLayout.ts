import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/src/design-system/useIsLargeText';

const MIN_REGULAR_WINDOW_WIDTH = 350;

/** Returns true when the window width or the font scale leaves a row little width for its text. */
export function useIsNarrowLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH || isLargeText;
}
