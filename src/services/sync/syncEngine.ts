import type { ActionRequest, PendingAction } from '@/src/domain/sync/pendingAction';
import type { CoreServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { Database } from '../firestore/database';
import { startActionSender } from './actionSender';
import { startConnectionMonitor } from './connectionMonitor';
import type { LocalState } from './localState';
import { measureClockOffsetMs } from './measureClockOffset';
import { submitAction } from './submitAction';
import { followThread } from './subscriptions/conversations';
import { subscribeToRecords } from './subscriptions/subscribeToRecords';
import { expireRecords, type SyncStore } from './syncStore';

const MAINTENANCE_INTERVAL_MS = 60_000;

export interface SyncEngine {
  store: SyncStore;
  /** Stores and shows an action without waiting for the network. Rejects if storage is full. */
  dispatchAction(request: ActionRequest): Promise<PendingAction>;
  dismissRejectedActions(actionIds: readonly string[]): Promise<void>;
  /** Keeps the recent messages of an open conversation cached. */
  followThread(conversationId: string): Unsubscribe;
  /** Resolves once every pending action is sent or an attempt has failed. */
  sendPendingActions(): Promise<void>;
  /** Reconnects the listeners, measures the clock and sends the pending actions. */
  refresh(): Promise<void>;
  /** Resolves once the cache is no longer being written. */
  stop(): Promise<void>;
}

/** Connects `localState` to the server: it sends the queue and keeps the cache current. */
export function startSyncEngine(
  services: CoreServices,
  database: Database,
  localState: LocalState,
): SyncEngine {
  const { clock } = services;
  const { store, queue, cacheWriter, isCacheIntact } = localState;
  const staffId = store.getState().profile.staff.id;

  async function updateClockOffset(): Promise<void> {
    const clockOffsetMs = await measureClockOffsetMs(services);
    if (clockOffsetMs !== null) store.setState({ clockOffsetMs });
  }

  function runMaintenance(): void {
    expireRecords(store, clock);
    // Connected listeners that report no change confirm that the cache is current.
    const { isOnline, lastSyncedAt } = store.getState();
    if (isOnline && lastSyncedAt) store.setState({ lastSyncedAt: clock.getNow() });
  }

  const sender = startActionSender(localState, (action) => submitAction(database, action), clock);
  const connectionMonitor = startConnectionMonitor(services, database, store, () => {
    void updateClockOffset();
    void sender.flush();
  });
  const subscriptionContext = { database, store, clock, staffId, isCacheIntact };
  const unsubscribe = subscribeToRecords(subscriptionContext);
  const maintenanceTimer = setInterval(runMaintenance, MAINTENANCE_INTERVAL_MS);
  void updateClockOffset();

  return {
    store,
    dispatchAction: (request) => queue.enqueueAction(request),
    dismissRejectedActions: (actionIds) => queue.dismissRejectedActions(actionIds),
    followThread: (conversationId) => followThread(subscriptionContext, conversationId),
    sendPendingActions: () => sender.flush(),
    async refresh() {
      await Promise.all([connectionMonitor.reconnect(), updateClockOffset(), sender.flush()]);
    },
    stop() {
      clearInterval(maintenanceTimer);
      unsubscribe();
      connectionMonitor.stop();
      sender.stop();
      return cacheWriter.stop();
    },
  };
}
