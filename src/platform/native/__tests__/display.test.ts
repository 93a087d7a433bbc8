import { expect, it, vi } from 'vitest';

import { createNativeDisplay } from '../display';

const platform = vi.hoisted(() => ({ OS: 'ios' }));
const screenCapture = vi.hoisted(() => ({
  allowScreenCaptureAsync: vi.fn(),
  enableAppSwitcherProtectionAsync: vi.fn(),
  preventScreenCaptureAsync: vi.fn(),
}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('expo-keep-awake', () => ({}));
vi.mock('expo-screen-capture', () => screenCapture);

it('blurs the app switcher preview fully on iOS', async () => {
  platform.OS = 'ios';

  await createNativeDisplay().hideInAppSwitcher();

  expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('clears an earlier request before it secures the window on Android', async () => {
  platform.OS = 'android';

  await createNativeDisplay().hideInAppSwitcher();

  expect(screenCapture.preventScreenCaptureAsync).toHaveBeenCalledAfter(
    screenCapture.allowScreenCaptureAsync,
  );
});
