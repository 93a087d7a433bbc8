import { addMilliseconds } from 'date-fns/addMilliseconds';
import { createStore } from 'zustand/vanilla';

import { applyPendingActions } from '@/src/domain/sync/applyPendingActions';
import { removeExpiredRecords } from '@/src/domain/sync/removeExpiredRecords';
import type { DeviceServices } from '@/src/platform/services';

import type { EncryptedStore } from '../storage/encryptedStore';
import { createActionQueue, readStoredQueue, type ActionQueue } from './actionQueue';
import { readCachedRecords, type CacheMetadata } from './cacheRows';
import { startCacheWriter, type CacheWriter } from './cacheWriter';
import type { SyncState, SyncStore } from './syncStore';

/** Everything that a phone needs to work without a network. */
export interface LocalState {
  store: SyncStore;
  queue: ActionQueue;
  cacheWriter: CacheWriter;
  /** False if a cache row was unreadable, in which case every record must be fetched again. */
  isCacheIntact: boolean;
}

export async function openLocalState(
  services: Pick<DeviceServices, 'clock' | 'crypto'>,
  storage: EncryptedStore,
  metadata: CacheMetadata,
): Promise<LocalState> {
  const [cache, storedQueue] = await Promise.all([
    readCachedRecords(storage),
    readStoredQueue(storage),
  ]);

  const serverTime = addMilliseconds(services.clock.getNow(), metadata.clockOffsetMs);
  const serverRecords = removeExpiredRecords(cache.records, serverTime);
  const store = createStore<SyncState>(() => ({
    ...metadata,
    ...storedQueue,
    serverRecords,
    records: applyPendingActions(serverRecords, storedQueue.pendingActions),
    unstoredAlertIds: [],
    isOnline: true,
    retryTimes: { sos: null, alert: null, routine: null },
  }));

  const cacheWriter = startCacheWriter(store, storage, services.clock, cache.rows);
  await cacheWriter.flush();

  // Unreadable rows stay until the server answers, so that an offline launch cannot hide the gap.
  const unsubscribe = store.subscribe(({ lastSyncedAt }) => {
    if (lastSyncedAt === metadata.lastSyncedAt) return;
    unsubscribe();
    void cacheWriter.replaceRows(cache.unreadableKeys);
  });

  return {
    store,
    cacheWriter,
    queue: createActionQueue(store, storage, cacheWriter, services),
    isCacheIntact: cache.unreadableKeys.length === 0,
  };
}
