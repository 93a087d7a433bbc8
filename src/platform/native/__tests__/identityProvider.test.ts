import { expect, it, vi } from 'vitest';

import { createNativeIdentityProvider } from '../identityProvider';

const signIn = vi.hoisted(() => vi.fn());
vi.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: vi.fn(), hasPlayServices: vi.fn(), signIn },
}));

const provider = createNativeIdentityProvider({ webClientId: 'web-id', iosClientId: 'ios-id' });

it('returns the ID token', async () => {
  signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

  expect(await provider.requestIdToken()).toBe('token');
});

it('returns null if the user cancels', async () => {
  signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await provider.requestIdToken()).toBeNull();
});

it('rejects if a successful sign-in has no ID token', async () => {
  signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

  await expect(provider.requestIdToken()).rejects.toThrow('webClientId web-id');
});
