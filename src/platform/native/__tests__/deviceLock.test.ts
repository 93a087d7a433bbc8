import { expect, it, vi } from 'vitest';

import { createNativeDeviceLock } from '../deviceLock';

const localAuthentication = vi.hoisted(() => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: vi.fn(),
  getEnrolledLevelAsync: vi.fn(),
}));
vi.mock('expo-local-authentication', () => localAuthentication);

it.each([
  [false, 'NONE'],
  [true, 'SECRET'],
  [true, 'BIOMETRIC_STRONG'],
] as const)('hasPasscode returns %s at security level %s', async (expected, level) => {
  localAuthentication.getEnrolledLevelAsync.mockResolvedValue(
    localAuthentication.SecurityLevel[level],
  );

  expect(await createNativeDeviceLock().hasPasscode()).toBe(expected);
});

it.each([
  ['unlocked', { success: true }],
  ['cancelled', { success: false, error: 'user_cancel' }],
  ['cancelled', { success: false, error: 'system_cancel' }],
  ['failed', { success: false, error: 'lockout' }],
  ['failed', { success: false, error: 'passcode_not_set' }],
])('requestUnlock returns %s for %j', async (expected, result) => {
  localAuthentication.authenticateAsync.mockResolvedValue(result);

  expect(await createNativeDeviceLock().requestUnlock()).toBe(expected);
});
