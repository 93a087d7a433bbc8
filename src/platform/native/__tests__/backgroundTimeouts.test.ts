import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { noop } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { commitTransaction } from '@/src/services/firestore/commitTransaction';

import { enableBackgroundTimeouts } from '../backgroundTimeouts';

const appState = vi.hoisted(() => ({
  currentState: 'active',
  addEventListener: vi.fn<(eventName: string, listener: () => void) => void>(),
}));
vi.mock('react-native', () => ({ AppState: appState, Platform: { OS: 'android' } }));

function moveToBackground(): void {
  appState.currentState = 'background';
  appState.addEventListener.mock.lastCall?.[1]();
}

// Fake timers that are not advanced behave as Android's do while its activity is paused.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  vi.stubGlobal('setTimeout', setTimeout);
  vi.stubGlobal('clearTimeout', clearTimeout);
  vi.stubGlobal('requestIdleCallback', setImmediate);
  appState.currentState = 'active';
  enableBackgroundTimeouts();
});

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

it('lets a Firestore transaction start in the background', async () => {
  const app = initializeApp({ projectId: 'demo-homeround' });
  onTestFinished(() => deleteApp(app));
  connectFirestoreEmulator(getFirestore(app), '127.0.0.1', 8080);
  // A rejection ends the transaction before it sends a request.
  const operation = vi.fn(() => Promise.reject(new Error('Aborted')));
  moveToBackground();

  commitTransaction(getFirestore(app), operation).catch(noop);
  await waitForNextTask();
  await waitForNextTask();

  expect(operation).toHaveBeenCalledOnce();
});

it('runs a zero-delay timeout that is pending when the app leaves the foreground', async () => {
  const callback = vi.fn();
  setTimeout(callback, 0, 'argument');

  moveToBackground();
  await waitForNextTask();

  expect(callback).toHaveBeenCalledWith('argument');
});

it('does not run a timeout again when the native timers resume', async () => {
  const callback = vi.fn();
  moveToBackground();
  setTimeout(callback, 0);
  await waitForNextTask();

  vi.runAllTimers();

  expect(callback).toHaveBeenCalledOnce();
});

it('does not run a cleared timeout', async () => {
  const callback = vi.fn();
  moveToBackground();

  clearTimeout(setTimeout(callback, 0));
  await waitForNextTask();

  expect(callback).not.toHaveBeenCalled();
});

it('does not run a timeout with a delay early', async () => {
  const callback = vi.fn();
  moveToBackground();

  setTimeout(callback, 1000);
  await waitForNextTask();

  expect(callback).not.toHaveBeenCalled();
});

it('leaves a timeout to the native timer in the foreground', async () => {
  const callback = vi.fn();

  setTimeout(callback, 0);
  await waitForNextTask();

  expect(callback).not.toHaveBeenCalled();
});
