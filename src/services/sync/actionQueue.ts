import { sortBy } from 'es-toolkit/array/sortBy';
import { Mutex } from 'es-toolkit/promise/mutex';

import { applyPendingActions } from '@/src/domain/sync/applyPendingActions';
import {
  actionRequestSchema,
  pendingActionSchema,
  type ActionRequest,
  type PendingAction,
} from '@/src/domain/sync/pendingAction';
import {
  rejectedActionSchema,
  type RejectedAction,
  type RejectionReason,
} from '@/src/domain/sync/rejection';
import type { DeviceServices } from '@/src/platform/services';

import { runExclusive } from '../runExclusive';
import type { EncryptedStore, Row } from '../storage/encryptedStore';
import type { CacheWriter } from './cacheWriter';
import { updateRecords, type SyncState, type SyncStore } from './syncStore';

const PENDING_KEY_PREFIX = 'queue/';
const REJECTED_KEY_PREFIX = 'rejected/';

/** The stored actions of one staff member. It does no network requests. */
export interface ActionQueue {
  /**
   * Stores the action and then adds it to the state. Rejects if storage is full, except for an
   * alert, which is added to the state first so that it is sent regardless.
   */
  enqueueAction(request: ActionRequest): Promise<PendingAction>;
  /** Removes an action that the server accepted, and applies it to the cached server state. */
  confirmAction(action: PendingAction): Promise<void>;
  /** Moves an action that the server rejected to `rejectedActions`. */
  rejectAction(action: PendingAction, reason: RejectionReason): Promise<void>;
  dismissRejectedActions(actionIds: readonly string[]): Promise<void>;
}

type StoredQueue = Pick<SyncState, 'pendingActions' | 'rejectedActions' | 'unreadableActionCount'>;

export async function readStoredQueue(storage: EncryptedStore): Promise<StoredQueue> {
  const [pending, rejected] = await Promise.all([
    storage.readRows(PENDING_KEY_PREFIX, pendingActionSchema),
    storage.readRows(REJECTED_KEY_PREFIX, rejectedActionSchema),
  ]);
  const pendingActions = pending.rows.map((row) => row.value);
  const rejectedActions = rejected.rows.map((row) => row.value);
  return {
    pendingActions: sortBy(pendingActions, ['sequence']),
    rejectedActions: sortBy(rejectedActions, [({ action }) => action.createdAt]),
    unreadableActionCount: pending.unreadableKeys.length,
  };
}

export function createActionQueue(
  store: SyncStore,
  storage: EncryptedStore,
  cacheWriter: CacheWriter,
  { clock, crypto }: Pick<DeviceServices, 'clock' | 'crypto'>,
): ActionQueue {
  const enqueueMutex = new Mutex();
  let lastSequence = store.getState().pendingActions.at(-1)?.sequence ?? 0;

  function createAction(request: ActionRequest): PendingAction {
    const { profile, clockOffsetMs } = store.getState();
    lastSequence += 1;
    return {
      ...actionRequestSchema.parse(request),
      id: crypto.generateUuid(),
      staffId: profile.staff.id,
      sequence: lastSequence,
      createdAt: clock.getNow(),
      clockOffsetMs,
      attempts: 0,
    };
  }

  async function writeRow(row: Row<PendingAction | RejectedAction>): Promise<void> {
    const write = () => storage.writeRows([row]);
    await write().catch(() => cacheWriter.evictAndRun(write));
  }

  async function removePendingRow({ id }: PendingAction): Promise<void> {
    await storage.removeRows([PENDING_KEY_PREFIX + id]).catch(() => {
      // A delete can fail on a full disk. The server holds the receipt, so the queue continues.
    });
  }

  function addPendingAction(action: PendingAction): void {
    updateRecords(store, { pendingActions: [...store.getState().pendingActions, action] });
  }

  function getPendingActionsWithout({ id }: PendingAction): PendingAction[] {
    return store.getState().pendingActions.filter((action) => action.id !== id);
  }

  return {
    async enqueueAction(request) {
      const action = createAction(request);
      const row = { key: PENDING_KEY_PREFIX + action.id, value: action };

      if (action.kind === 'raiseAlert') {
        addPendingAction(action);
        await writeRow(row).catch(() => {
          store.setState((state) => ({ unstoredAlertIds: [...state.unstoredAlertIds, action.id] }));
        });
      } else {
        await runExclusive(enqueueMutex, async () => {
          await writeRow(row);
          addPendingAction(action);
        });
      }
      return action;
    },

    // In both methods below the pending row is removed last. If the app is killed before that, the
    // action is sent again, and its receipt gives the same outcome.

    async confirmAction(action) {
      // The listener may not deliver this write before the signal is lost again.
      const serverRecords = applyPendingActions(store.getState().serverRecords, [action]);
      updateRecords(store, { serverRecords });
      await cacheWriter.flush();
      await removePendingRow(action);
      updateRecords(store, { pendingActions: getPendingActionsWithout(action) });
    },

    async rejectAction(action, reason) {
      const rejection = { action, reason };
      await writeRow({ key: REJECTED_KEY_PREFIX + action.id, value: rejection }).catch(() => {
        // The server holds the rejected receipt, so full storage must not block the queue.
      });
      await removePendingRow(action);
      const others = store
        .getState()
        .rejectedActions.filter((other) => other.action.id !== action.id);
      updateRecords(store, {
        pendingActions: getPendingActionsWithout(action),
        rejectedActions: [...others, rejection],
      });
    },

    async dismissRejectedActions(actionIds) {
      await storage.removeRows(actionIds.map((id) => REJECTED_KEY_PREFIX + id));
      store.setState((state) => ({
        rejectedActions: state.rejectedActions.filter(
          ({ action }) => !actionIds.includes(action.id),
        ),
      }));
    },
  };
}
