import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height of the tab bar below the screen, and the safe-area inset that remains. */
export function useBottomInsets(): { tabBarHeight: number; safeAreaInset: number } {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return tabBarHeight === undefined
    ? { tabBarHeight: 0, safeAreaInset: bottom }
    : { tabBarHeight, safeAreaInset: 0 };
}
