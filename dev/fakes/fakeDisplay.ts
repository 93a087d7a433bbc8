import type { Display } from '@/src/platform/display';

export interface FakeDisplay extends Display {
  isKeptAwake(): boolean;
  isHiddenInAppSwitcher(): boolean;
}

export function createFakeDisplay(): FakeDisplay {
  let isKeptAwake = false;
  let isHiddenInAppSwitcher = false;

  return {
    async setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
    },
    async hideInAppSwitcher() {
      isHiddenInAppSwitcher = true;
    },
    isKeptAwake: () => isKeptAwake,
    isHiddenInAppSwitcher: () => isHiddenInAppSwitcher,
  };
}
