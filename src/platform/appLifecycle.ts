import type { Unsubscribe } from './unsubscribe';

export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Calls `listener` after each change of state. */
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}
