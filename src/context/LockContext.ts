import { createContext, use } from 'react';

import type { AppLock } from '@/src/services/lock/appLock';

export const AppLockContext = createContext<AppLock | null>(null);

/** Provided only around the signed-in routes. */
export const IsLockedContext = createContext(false);

export function useAppLock(): AppLock {
  const appLock = use(AppLockContext);
  if (!appLock) throw new Error('useAppLock requires an AppLockContext provider');
  return appLock;
}

/** Returns true while the screens are covered: by the lock screen, or in the background. */
export function useIsLocked(): boolean {
  return use(IsLockedContext);
}
