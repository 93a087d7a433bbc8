import { noop } from 'es-toolkit/function/noop';
import { AppState, Platform } from 'react-native';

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
    subscribeToFocus(listener) {
      // iOS logs an error for a subscription to `focus`.
      if (Platform.OS !== 'android') return noop;
      const subscription = AppState.addEventListener('focus', listener);
      return () => subscription.remove();
    },
  };
}
