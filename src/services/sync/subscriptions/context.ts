import type { Clock } from '@/src/platform/clock';

import type { Database } from '../../firestore/database';
import type { SyncStore } from '../syncStore';

export interface SubscriptionContext {
  database: Database;
  store: SyncStore;
  clock: Clock;
  staffId: string;
  /** If false, feeds ignore the cache and fetch their records again. */
  isCacheIntact: boolean;
}
