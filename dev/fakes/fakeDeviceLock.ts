import type { DeviceLock, UnlockResult } from '@/src/platform/deviceLock';

export interface FakeDeviceLock extends DeviceLock {
  setHasPasscode(hasPasscode: boolean): void;
  /** Sets the result of subsequent `requestUnlock` calls. */
  setUnlockResult(result: UnlockResult): void;
  getPromptCount(): number;
}

export function createFakeDeviceLock(): FakeDeviceLock {
  let isPasscodeSet = true;
  let unlockResult: UnlockResult = 'unlocked';
  let promptCount = 0;

  return {
    hasPasscode: async () => isPasscodeSet,
    async requestUnlock() {
      promptCount += 1;
      return isPasscodeSet ? unlockResult : 'failed';
    },
    setHasPasscode(hasPasscode) {
      isPasscodeSet = hasPasscode;
    },
    setUnlockResult(result) {
      unlockResult = result;
    },
    getPromptCount: () => promptCount,
  };
}
