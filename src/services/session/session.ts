import type { CoreServices } from '@/src/platform/services';

import { createSosController, type SosController } from '../alerts/sosController';
import { createDatabase, type Database } from '../firestore/database';
import { openDeliveryLog } from '../notifications/deliveryLog';
import {
  startNotificationPresenter,
  type NotificationPresenter,
} from '../notifications/notificationPresenter';
import { cancelVisitReminder, startVisitReminder } from '../notifications/visitReminder';
import { openDraftStore, type DraftStore } from '../storage/draftStore';
import type { EncryptedStore } from '../storage/encryptedStore';
import type { CacheMetadata } from '../sync/cacheRows';
import { openLocalState } from '../sync/localState';
import { startSyncEngine, type SyncEngine } from '../sync/syncEngine';
import { openPingQueue } from '../tracking/pingQueue';
import { createPositionWriter } from '../tracking/positionWriter';
import { openShiftController, type ShiftController } from '../tracking/shiftController';
import { startTracker, type Tracker } from '../tracking/tracker';

/** The services of one signed-in staff member. They also run headless, in a background task. */
export interface Session {
  staffId: string;
  database: Database;
  storage: EncryptedStore;
  drafts: DraftStore;
  sync: SyncEngine;
  shift: ShiftController;
  tracker: Tracker;
  sos: SosController;
  notifications: NotificationPresenter;
  /**
   * Ends what would outlive the process: the shift, location sharing and the visit reminder.
   * Call before `stop` when the user is signed out. It never rejects.
   */
  endBackgroundWork(): Promise<void>;
  /** Stops every listener and timer, and leaves the stored data as it is. */
  stop(): Promise<void>;
}

/** Opens a session from local storage alone, so that a launch never waits for the network. */
export async function openSession(
  services: CoreServices,
  storage: EncryptedStore,
  metadata: CacheMetadata,
): Promise<Session> {
  const { id: staffId, orgId } = metadata.profile.staff;
  const database = createDatabase(services.firestore, orgId);
  const [drafts, deliveryLog, pingQueue, localState] = await Promise.all([
    openDraftStore(storage, services.clock),
    openDeliveryLog(storage),
    openPingQueue(storage, createPositionWriter(database, staffId)),
    openLocalState(services, storage, metadata),
  ]);
  const shift = await openShiftController(services, storage, localState.store);

  const sync = startSyncEngine(services, database, localState);
  const tracker = startTracker(services, { syncStore: sync.store, shift, pingQueue });
  const sos = createSosController(services, { sync, shift, tracker });
  const recipient = { orgId, staffId, deliveryLog };
  const notifications = startNotificationPresenter(services, recipient, shift.isSosOngoing);
  const stopVisitReminder = startVisitReminder(services, sync.store, shift);

  return {
    staffId,
    database,
    storage,
    drafts,
    sync,
    shift,
    tracker,
    sos,
    notifications,
    async endBackgroundWork() {
      stopVisitReminder();
      shift.endShift();
      await Promise.all([tracker.endSharing(), cancelVisitReminder(services)]);
    },
    async stop() {
      sos.cancelCountdown();
      notifications.stop();
      stopVisitReminder();
      await Promise.all([
        sync.stop(),
        tracker.stop(),
        shift.stop(),
        deliveryLog.stop(),
        drafts.stop(),
      ]);
    },
  };
}
