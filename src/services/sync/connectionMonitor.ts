import { disableNetwork, enableNetwork, onSnapshot } from 'firebase/firestore';

import type { CoreServices } from '@/src/platform/services';

import { combineSubscriptions } from '../combineSubscriptions';
import type { Database } from '../firestore/database';
import { listenWithRetry } from '../firestore/listenWithRetry';
import type { SyncStore } from './syncStore';

/** Listeners briefly report cached data during every reconnect; that is not shown as offline. */
const OFFLINE_DELAY_MS = 4000;

export interface ConnectionMonitor {
  /** Restarts Firestore's streams, which also resets the SDK's backoff. */
  reconnect(): Promise<void>;
  stop(): void;
}

/**
 * Keeps `isOnline` current from the network interface and from whether the server answers.
 * Calls `onConnectionAvailable` when the network returns and when the app resumes.
 */
export function startConnectionMonitor(
  { connectivity, appLifecycle }: Pick<CoreServices, 'connectivity' | 'appLifecycle'>,
  database: Database,
  store: SyncStore,
  onConnectionAvailable: () => void,
): ConnectionMonitor {
  let offlineTimer: ReturnType<typeof setTimeout> | undefined;
  let hasNetwork = true;
  let wasInBackground = appLifecycle.getState() === 'background';

  function setOnline(isOnline: boolean): void {
    clearTimeout(offlineTimer);
    store.setState({ isOnline });
  }

  function scheduleOffline(): void {
    clearTimeout(offlineTimer);
    offlineTimer = setTimeout(setOnline, OFFLINE_DELAY_MS, false);
  }

  async function reconnect(): Promise<void> {
    // The SDK runs these in order. Issuing both at once leaves no gap in which it stays disabled.
    await Promise.all([disableNetwork(database.firestore), enableNetwork(database.firestore)]);
  }

  // The SDK sees no connectivity events on a phone, and its streams go stale in the background.
  function restoreConnection(): void {
    void reconnect();
    onConnectionAvailable();
  }

  const unsubscribe = combineSubscriptions(
    listenWithRetry((onError) =>
      onSnapshot(
        database.organisationRef,
        { includeMetadataChanges: true },
        ({ metadata }) => {
          if (metadata.fromCache) scheduleOffline();
          else setOnline(true);
        },
        onError,
      ),
    ),
    connectivity.subscribe((isConnected) => {
      if (isConnected === hasNetwork) return;
      hasNetwork = isConnected;
      setOnline(isConnected);
      if (!isConnected) return;
      scheduleOffline();
      restoreConnection();
    }),
    appLifecycle.subscribe((state) => {
      if (state === 'active' && wasInBackground) restoreConnection();
      if (state !== 'inactive') wasInBackground = state === 'background';
    }),
  );

  return {
    reconnect,
    stop() {
      clearTimeout(offlineTimer);
      unsubscribe();
    },
  };
}
