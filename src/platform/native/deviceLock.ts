import {
  SecurityLevel,
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { DeviceLock } from '../deviceLock';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export function createNativeDeviceLock(): DeviceLock {
  return {
    // `isEnrolledAsync` counts biometrics only, so it is false for a device with only a PIN.
    hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async requestUnlock() {
      const result = await authenticateAsync({
        promptMessage: 'Unlock Homeround',
        requireConfirmation: false,
      });
      if (result.success) return 'unlocked';
      return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
    },
  };
}
