import type { KeyValueStore } from '@/src/platform/keyValueStore';

/** Stored, so that restarting the app does not clear it. */
export const UNLOCK_REQUIRED_KEY = 'isUnlockRequiredAfterSignIn';

/** Makes the next sign-in ask for the passcode, because Google may not ask for a password. */
export function requireUnlockAfterSignIn(keyValueStore: KeyValueStore): Promise<void> {
  return keyValueStore.setItems([[UNLOCK_REQUIRED_KEY, 'true']]);
}
