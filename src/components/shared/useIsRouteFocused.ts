import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useState } from 'react';

/** Like expo-router's `useIsFocused`, but returns true outside a navigator instead of throwing. */
export function useIsRouteFocused(): boolean {
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(true);

  useEffect(() => navigation?.addListener('focus', () => setIsFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsFocused(false)), [navigation]);

  return isFocused;
}
