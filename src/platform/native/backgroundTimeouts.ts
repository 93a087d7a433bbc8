import { AppState, Platform } from 'react-native';

type TimeoutId = ReturnType<typeof setTimeout>;

/**
 * Makes `setTimeout(callback, 0)` run while an Android app is in the background, where React Native
 * pauses every timer between tasks. Firestore starts each transaction and delivers each snapshot
 * from such a timeout, so an SOS raised as the screen locks would otherwise stay unsent.
 */
export function enableBackgroundTimeouts(): void {
  if (Platform.OS !== 'android') return;

  const setNativeTimeout = setTimeout;
  const clearNativeTimeout = clearTimeout;
  const pendingCallbacks = new Map<TimeoutId, () => void>();

  function cancelTimeout(id: TimeoutId): void {
    pendingCallbacks.delete(id);
    clearNativeTimeout(id);
  }

  function runTimeout(id: TimeoutId): void {
    const callback = pendingCallbacks.get(id);
    cancelTimeout(id);
    callback?.();
  }

  /** Idle callbacks run on the JavaScript thread's own scheduler, which is not paused. */
  function scheduleBackgroundRun(id: TimeoutId): void {
    if (AppState.currentState !== 'active') requestIdleCallback(() => runTimeout(id));
  }

  function startTimeout(
    callback: (...args: unknown[]) => void,
    delayMs = 0,
    ...args: unknown[]
  ): TimeoutId {
    if (delayMs > 0) return setNativeTimeout(callback, delayMs, ...args);

    const id = setNativeTimeout(() => runTimeout(id), 0);
    pendingCallbacks.set(id, () => callback(...args));
    scheduleBackgroundRun(id);
    return id;
  }

  AppState.addEventListener('change', () => {
    for (const id of pendingCallbacks.keys()) scheduleBackgroundRun(id);
  });
  Object.assign(globalThis, { setTimeout: startTimeout, clearTimeout: cancelTimeout });
}
