import { AppState } from 'react-native';

import type { AppLifecycle, AppLifecycleState } from '../appLifecycle';

/** `AppState` also reports `unknown`, `extension` and, during launch, null. */
function toLifecycleState(status: string | null | undefined): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    getState: () => toLifecycleState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(toLifecycleState(status)),
      );
      return () => subscription.remove();
    },
  };
}
