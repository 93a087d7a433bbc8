import { memoize } from 'es-toolkit/function/memoize';
import type { TextStyle, ViewStyle } from 'react-native';

import type { Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook that gives the styles for the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize(buildStyles);
  return function useStyles() {
    return getStyles(useTheme());
  };
}
