import { AppState } from 'react-native';
import { expect, it, vi } from 'vitest';

import { createNativeAppLifecycle } from '../appLifecycle';

const { addEventListener, platform } = vi.hoisted(() => ({
  addEventListener: vi.fn(),
  platform: { OS: 'android' },
}));
vi.mock('react-native', () => ({ AppState: { addEventListener }, Platform: platform }));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('converts the status %s to %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(createNativeAppLifecycle().getState()).toBe(expectedState);
});

it('subscribes to the focus event on Android', () => {
  platform.OS = 'android';
  const listener = vi.fn();

  createNativeAppLifecycle().subscribeToFocus(listener);

  expect(addEventListener).toHaveBeenCalledWith('focus', listener);
});

it('does not subscribe to the focus event on iOS', () => {
  platform.OS = 'ios';
  const listener = vi.fn();

  createNativeAppLifecycle().subscribeToFocus(listener);

  expect(addEventListener).not.toHaveBeenCalledWith('focus', listener);
});
