import { describe, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';

import type { Session } from '../../session/session';
import type { SessionState } from '../../session/sessionManager';
import { createAppLock } from '../appLock';
import { startDeviceProtection } from '../deviceProtection';

describe('the sign-in that follows a session', () => {
  it.each([
    ['locked', 'expired'],
    ['locked', 'not_enabled'],
    ['unlocked', null],
  ] as const)('starts %s if the session ended with reason %s', async (expectedStatus, reason) => {
    const device = createFakeDevice();
    const appLock = createAppLock(device);
    const sessionStore = createStore<SessionState>(() => ({
      status: 'signedIn',
      session: {} as Session,
    }));
    startDeviceProtection(device, sessionStore, appLock);
    sessionStore.setState({ status: 'signedOut', reason }, true);

    await appLock.prepareForSignIn();

    expect(appLock.store.getState().status).toBe(expectedStatus);
  });
});
