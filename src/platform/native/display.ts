import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Display } from '../display';

const KEEP_AWAKE_TAG = 'homeround';
const MAX_BLUR_INTENSITY = 1;

/** Sets FLAG_SECURE, which blanks the app switcher's preview and also blocks screenshots. */
async function setAndroidSecureFlag(): Promise<void> {
  // The library ignores a repeated call, but a recreated activity has a new window without the flag.
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}

export function createNativeDisplay(): Display {
  return {
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    hideInAppSwitcher: () =>
      Platform.OS === 'ios'
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : setAndroidSecureFlag(),
  };
}
