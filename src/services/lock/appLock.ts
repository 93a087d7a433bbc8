import { noop } from 'es-toolkit/function/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycleState } from '@/src/platform/appLifecycle';
import type { UnlockResult } from '@/src/platform/deviceLock';
import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { hasLockTimeoutExpired, readClocks, type ClockReading } from './lockTimeout';
import { requireUnlockAfterSignIn, UNLOCK_REQUIRED_KEY } from './unlockRequirement';

export type LockState =
  | { status: 'unlocked' }
  /** Screens are covered from now, so that they cannot show on resume before the lock screen does. */
  | { status: 'background'; leftAt: ClockReading }
  /** `lastAttempt` is null if the prompt has not been shown since the app last left the foreground. */
  | { status: 'locked'; lastAttempt: FailedAttempt | null }
  | { status: 'prompting' };

type FailedAttempt = Exclude<UnlockResult, 'unlocked'> | 'noPasscode';

const LOCKED: LockState = { status: 'locked', lastAttempt: null };

/** Starts locked, so a restored session is never shown before the user has unlocked it. */
export interface AppLock {
  store: StoreApi<LockState>;
  watchLifecycle(): Unsubscribe;
  /** Shows the system's prompt. Never rejects. */
  requestUnlock(): Promise<void>;
  /** Call when a sign-in starts. It replaces the prompt, unless `requireUnlockAfterSignIn` was called. */
  prepareForSignIn(): Promise<void>;
  /**
   * Call when a session ends without the user having unlocked the app. Google signs a phone's
   * account in without a password, so signing in again would otherwise bypass the lock.
   */
  requireUnlockAfterSignIn(): Promise<void>;
}

type LockServices = Pick<DeviceServices, 'appLifecycle' | 'clock' | 'deviceLock' | 'keyValueStore'>;

export function createAppLock({
  appLifecycle,
  clock,
  deviceLock,
  keyValueStore,
}: LockServices): AppLock {
  const store = createStore<LockState>(() => LOCKED);

  function setState(state: LockState): void {
    store.setState(state, true);
  }

  /** Changes nothing while prompting, because the prompt itself changes the lifecycle state. */
  function applyLifecycleState(lifecycleState: AppLifecycleState): void {
    const state = store.getState();
    if (lifecycleState === 'background' && state.status === 'unlocked') {
      setState({ status: 'background', leftAt: readClocks(clock) });
    } else if (lifecycleState === 'background' && state.status === 'locked') {
      setState(LOCKED);
    } else if (lifecycleState === 'active' && state.status === 'background') {
      const hasExpired = hasLockTimeoutExpired(state.leftAt, readClocks(clock));
      setState(hasExpired ? LOCKED : { status: 'unlocked' });
    }
  }

  function unlockApp(): void {
    setState({ status: 'unlocked' });
    // The app may have left the foreground meanwhile, and that time counts towards the timeout.
    applyLifecycleState(appLifecycle.getState());
  }

  async function promptUser(): Promise<UnlockResult | 'noPasscode'> {
    try {
      return (await deviceLock.hasPasscode()) ? await deviceLock.requestUnlock() : 'noPasscode';
    } catch {
      return 'failed';
    }
  }

  async function canSkipPrompt(): Promise<boolean> {
    try {
      const flags = await keyValueStore.getItems([UNLOCK_REQUIRED_KEY]);
      return flags.length === 0 && (await deviceLock.hasPasscode());
    } catch {
      return false;
    }
  }

  return {
    store,
    watchLifecycle: () => appLifecycle.subscribe(applyLifecycleState),
    async requestUnlock() {
      if (store.getState().status !== 'locked') return;
      setState({ status: 'prompting' });
      const result = await promptUser();
      if (result !== 'unlocked') {
        setState({ status: 'locked', lastAttempt: result });
        return;
      }
      unlockApp();
      // A flag that is left behind only causes one more prompt.
      await keyValueStore.removeItems([UNLOCK_REQUIRED_KEY]).catch(noop);
    },
    async prepareForSignIn() {
      setState(LOCKED);
      if (await canSkipPrompt()) unlockApp();
    },
    requireUnlockAfterSignIn: () => requireUnlockAfterSignIn(keyValueStore),
  };
}
