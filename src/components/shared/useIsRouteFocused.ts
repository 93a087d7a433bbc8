import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useState } from 'react';

/** Returns true until the route blurs. Unlike `useIsFocused`, it does not throw outside a navigator. */
export function useIsRouteFocused(): boolean {
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(true);

  useEffect(() => navigation?.addListener('focus', () => setIsFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsFocused(false)), [navigation]);

  return isFocused;
}
