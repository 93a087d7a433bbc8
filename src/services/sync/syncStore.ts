import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { StoreApi } from 'zustand/vanilla';

import type { Profile } from '@/src/domain/staff/profile';
import { applyPendingActions } from '@/src/domain/sync/applyPendingActions';
import type { PendingAction } from '@/src/domain/sync/pendingAction';
import type { Records } from '@/src/domain/sync/records';
import type { RejectedAction } from '@/src/domain/sync/rejection';
import { removeExpiredRecords } from '@/src/domain/sync/removeExpiredRecords';
import type { SendChannel } from '@/src/domain/sync/sendChannel';
import type { Clock } from '@/src/platform/clock';

export interface SyncState {
  profile: Profile;
  /** The cached state of the server. */
  serverRecords: Records;
  /** Actions that the server has not confirmed, in sequence. */
  pendingActions: PendingAction[];
  /** `serverRecords` with `pendingActions` applied. Screens render this, online and offline. */
  records: Records;
  rejectedActions: RejectedAction[];
  /** Alerts that are being sent although they could not be stored. */
  unstoredAlertIds: string[];
  /** Stored actions that failed to decrypt or parse. They stay in storage until sign-out. */
  unreadableActionCount: number;
  isOnline: boolean;
  /** When the cache was last known to be current. Null until the first visits arrive. */
  lastSyncedAt: Date | null;
  /** Server time minus device time, as last measured. */
  clockOffsetMs: number;
  /** The device time of each channel's next attempt to send. Null during an attempt. */
  retryTimes: Record<SendChannel, Date | null>;
}

export type SyncStore = StoreApi<SyncState>;

/** The only way to change `serverRecords` or `pendingActions`, because it recomputes `records`. */
export function updateRecords(
  store: SyncStore,
  changes: Partial<Pick<SyncState, 'serverRecords' | 'pendingActions' | 'rejectedActions'>>,
): void {
  const { serverRecords, pendingActions } = { ...store.getState(), ...changes };
  store.setState({ ...changes, records: applyPendingActions(serverRecords, pendingActions) });
}

/** Returns the device time corrected by the last measured offset. */
export function estimateServerTime(store: SyncStore, clock: Clock): Date {
  return addMilliseconds(clock.getNow(), store.getState().clockOffsetMs);
}

/** Removes the cached records whose access has ended. */
export function expireRecords(store: SyncStore, clock: Clock): void {
  const now = estimateServerTime(store, clock);
  updateRecords(store, {
    serverRecords: removeExpiredRecords(store.getState().serverRecords, now),
  });
}
