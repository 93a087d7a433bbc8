export type UnlockResult = 'unlocked' | 'cancelled' | 'failed';

export interface DeviceLock {
  /** Returns whether the device has a PIN, pattern, passcode or biometric. */
  hasPasscode(): Promise<boolean>;
  /** Shows the system's biometric or PIN prompt, which itself changes the app lifecycle state. */
  requestUnlock(): Promise<UnlockResult>;
}
