import type { AppLifecycle, AppLifecycleState } from '@/src/platform/appLifecycle';

import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: AppLifecycleState): void;
  /** Simulates closing Android's notification shade. */
  emitFocus: () => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<AppLifecycleState>();
  const focusEvents = createEmitter();
  let currentState: AppLifecycleState = 'active';

  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    subscribeToFocus: focusEvents.subscribe,
    emitFocus: focusEvents.emit,
    setState(state) {
      if (state === currentState) return;
      currentState = state;
      changes.emit(state);
    },
  };
}
