import type { Unsubscribe } from './unsubscribe';

export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Calls `listener` after each change of state. */
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
  /**
   * Android only. Calls `listener` when the window regains focus, for example from the notification
   * shade, which changes no state. On iOS, Control Centre makes the state `inactive`.
   */
  subscribeToFocus(listener: () => void): Unsubscribe;
}
