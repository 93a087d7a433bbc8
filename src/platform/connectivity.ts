import type { Unsubscribe } from './unsubscribe';

export interface Connectivity {
  /**
   * Calls `listener` with the current state and after each change. `isConnected` describes the
   * network interface only; the server can still be unreachable.
   */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
