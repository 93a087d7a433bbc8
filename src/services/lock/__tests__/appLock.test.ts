import { minutesToMilliseconds } from 'date-fns';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeDevice, type FakeDevice } from '@/dev/fakes/fakeDevice';

import { createAppLock } from '../appLock';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date', 'performance'] });
});

afterEach(() => {
  vi.useRealTimers();
});

function launchApp(device = createFakeDevice()) {
  const appLock = createAppLock(device);
  appLock.watchLifecycle();
  return { device, appLock, getStatus: () => appLock.store.getState().status };
}

async function launchUnlockedApp() {
  const app = launchApp();
  await app.appLock.requestUnlock();
  return app;
}

function moveToBackground({ appLifecycle }: FakeDevice, durationMinutes: number): void {
  appLifecycle.setState('background');
  vi.advanceTimersByTime(minutesToMilliseconds(durationMinutes));
}

describe('the lock timeout', () => {
  it.each([
    [4.99, 'unlocked'],
    [5, 'locked'],
  ])('after %d minutes in the background gives %s', async (durationMinutes, expectedStatus) => {
    const { device, getStatus } = await launchUnlockedApp();
    moveToBackground(device, durationMinutes);

    device.appLifecycle.setState('active');

    expect(getStatus()).toBe(expectedStatus);
  });

  it.each([8, 60])('expires although the clock is set back %d minutes', async (offsetMinutes) => {
    const { device, getStatus } = await launchUnlockedApp();
    moveToBackground(device, 10);

    device.clock.setOffsetMs(-minutesToMilliseconds(offsetMinutes));
    device.appLifecycle.setState('active');

    expect(getStatus()).toBe('locked');
  });

  it('expires although the monotonic clock stopped during sleep', async () => {
    const { device, getStatus } = await launchUnlockedApp();
    moveToBackground(device, 0);

    device.clock.setOffsetMs(minutesToMilliseconds(10));
    device.appLifecycle.setState('active');

    expect(getStatus()).toBe('locked');
  });

  it('does not restart when the app becomes inactive and leaves again', async () => {
    const { device, getStatus } = await launchUnlockedApp();
    moveToBackground(device, 3);
    device.appLifecycle.setState('inactive');
    moveToBackground(device, 3);

    device.appLifecycle.setState('active');

    expect(getStatus()).toBe('locked');
  });

  it('does not count time that the app is only inactive', async () => {
    const { device, getStatus } = await launchUnlockedApp();
    device.appLifecycle.setState('inactive');
    vi.advanceTimersByTime(minutesToMilliseconds(10));

    device.appLifecycle.setState('active');

    expect(getStatus()).toBe('unlocked');
  });

  it('does not count time that the prompt is open', async () => {
    const { device, appLock, getStatus } = launchApp();
    const prompting = appLock.requestUnlock();
    moveToBackground(device, 10);
    await prompting;

    device.appLifecycle.setState('active');

    expect(getStatus()).toBe('unlocked');
  });

  it('counts time in the background that follows the prompt', async () => {
    const { device, appLock, getStatus } = launchApp();
    const prompting = appLock.requestUnlock();
    moveToBackground(device, 0);
    await prompting;
    vi.advanceTimersByTime(minutesToMilliseconds(10));

    device.appLifecycle.setState('active');

    expect(getStatus()).toBe('locked');
  });
});

describe('requestUnlock', () => {
  it('shows one prompt for concurrent calls', async () => {
    const { device, appLock } = launchApp();

    await Promise.all([appLock.requestUnlock(), appLock.requestUnlock()]);

    expect(device.deviceLock.getPromptCount()).toBe(1);
  });

  it('stays locked if the prompt throws', async () => {
    const { device, appLock } = launchApp();
    vi.spyOn(device.deviceLock, 'requestUnlock').mockRejectedValue(new Error('No activity'));

    await appLock.requestUnlock();

    expect(appLock.store.getState()).toEqual({ status: 'locked', lastAttempt: 'failed' });
  });

  it('keeps a cancellation when the closing prompt makes the app active', async () => {
    const { device, appLock } = launchApp();
    device.deviceLock.setUnlockResult('cancelled');
    const prompting = appLock.requestUnlock();
    moveToBackground(device, 0);
    await prompting;

    device.appLifecycle.setState('active');

    expect(appLock.store.getState()).toEqual({ status: 'locked', lastAttempt: 'cancelled' });
  });
});

describe('prepareForSignIn', () => {
  it('unlocks', async () => {
    const { appLock, getStatus } = launchApp();

    await appLock.prepareForSignIn();

    expect(getStatus()).toBe('unlocked');
  });

  it('locks a phone that has no passcode', async () => {
    const { device, appLock, getStatus } = await launchUnlockedApp();
    device.deviceLock.setHasPasscode(false);

    await appLock.prepareForSignIn();

    expect(getStatus()).toBe('locked');
  });

  it('stays locked after a sign-out from the lock screen and a restart', async () => {
    const firstLaunch = launchApp();
    await firstLaunch.appLock.requireUnlockAfterSignIn();
    const { appLock, getStatus } = launchApp(firstLaunch.device);

    await appLock.prepareForSignIn();

    expect(getStatus()).toBe('locked');
  });

  it('unlocks again once the required prompt has succeeded', async () => {
    const { appLock, getStatus } = launchApp();
    await appLock.requireUnlockAfterSignIn();
    await appLock.requestUnlock();

    await appLock.prepareForSignIn();

    expect(getStatus()).toBe('unlocked');
  });
});
