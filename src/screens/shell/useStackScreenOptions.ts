import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/src/design-system/useTheme';

/** `Screen` draws the header, so every stack hides the native one. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
