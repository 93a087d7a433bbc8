import type { Connectivity } from '@/src/platform/connectivity';

import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  /** Changes the reported state only. Requests still reach the network. */
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isCurrentlyConnected = true;

  return {
    subscribe(listener) {
      listener(isCurrentlyConnected);
      return changes.subscribe(listener);
    },
    setConnected(isConnected) {
      if (isConnected === isCurrentlyConnected) return;
      isCurrentlyConnected = isConnected;
      changes.emit(isConnected);
    },
  };
}
