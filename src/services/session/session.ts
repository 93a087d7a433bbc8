import type { CoreServices } from '@/src/platform/services';

import { createDatabase, type Database } from '../firestore/database';
import { openDraftStore, type DraftStore } from '../storage/draftStore';
import type { EncryptedStore } from '../storage/encryptedStore';
import type { CacheMetadata } from '../sync/cacheRows';
import { openLocalState } from '../sync/localState';
import { startSyncEngine, type SyncEngine } from '../sync/syncEngine';

/** The services of one signed-in staff member. They also run headless, in a background task. */
export interface Session {
  staffId: string;
  database: Database;
  storage: EncryptedStore;
  drafts: DraftStore;
  sync: SyncEngine;
  /** Stops every listener and timer, and leaves the stored data as it is. */
  stop(): Promise<void>;
}

/** Opens a session from local storage alone, so that a launch never waits for the network. */
export async function openSession(
  services: CoreServices,
  storage: EncryptedStore,
  metadata: CacheMetadata,
): Promise<Session> {
  const { staff } = metadata.profile;
  const database = createDatabase(services.firestore, staff.orgId);
  const drafts = await openDraftStore(storage, services.clock);
  const sync = startSyncEngine(
    services,
    database,
    await openLocalState(services, storage, metadata),
  );

  return { staffId: staff.id, database, storage, drafts, sync, stop: () => sync.stop() };
}
