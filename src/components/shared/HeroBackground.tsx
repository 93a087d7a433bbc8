import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { brandColors, heroTheme } from '@/src/design-system/themes';
import { ThemeContext } from '@/src/design-system/useTheme';

/** The brand gradient. `children` render in `heroTheme`, so they need no colour props. */
export function HeroBackground({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <LinearGradient
      colors={[brandColors.heroStart, brandColors.heroEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={style}
    >
      <ThemeContext value={heroTheme}>{children}</ThemeContext>
    </LinearGradient>
  );
}
