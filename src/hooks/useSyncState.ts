import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/src/context/SessionContext';
import { isUserUpdate, isVisitAction, type PendingAction } from '@/src/domain/sync/pendingAction';
import type { SyncState } from '@/src/services/sync/syncStore';

/** `selector` must return a primitive or an existing object, not a new one. */
export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  return useStore(useSession().sync.store, selector);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

/** A log, alert or message has the id of the action that created it. */
export function useIsActionPending(actionId: string): boolean {
  return useSyncState((state) => state.pendingActions.some((action) => action.id === actionId));
}

/** Returns whether the start, a task result or the end of the visit is still unsent. */
export function useIsVisitPending(visitId: string): boolean {
  return useSyncState((state) =>
    state.pendingActions.some(
      (action) => isVisitAction(action) && action.payload.visitId === visitId,
    ),
  );
}

/** Returns the pending actions that the user made, in sequence. */
export function useUnsentUpdates(): PendingAction[] {
  return useSyncState(useShallow((state) => state.pendingActions.filter(isUserUpdate)));
}
