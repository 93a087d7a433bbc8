import { createContext, use } from 'react';

export const IsLockedContext = createContext(false);

/** Returns true while the lock screen covers the app. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
