import type { AppLifecycle, AppLifecycleState } from '@/src/platform/appLifecycle';

import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: AppLifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<AppLifecycleState>();
  let currentState: AppLifecycleState = 'active';

  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      if (state === currentState) return;
      currentState = state;
      changes.emit(state);
    },
  };
}
