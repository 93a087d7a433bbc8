import { AppState } from 'react-native';
import { expect, it, vi } from 'vitest';

import { createNativeAppLifecycle } from '../appLifecycle';

vi.mock('react-native', () => ({ AppState: {} }));

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('converts the status %s to %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(createNativeAppLifecycle().getState()).toBe(expectedState);
});
