import { isUserUpdate, type PendingAction } from './pendingAction';
import type { RejectedAction, RejectionReason } from './rejection';

interface LocalOnlyUpdate {
  action: PendingAction;
  /** Set if the server rejected `action`. */
  reason?: RejectionReason;
}

/**
 * Returns the user's updates that a sign-out would lose. The server keeps the payload of every
 * rejected action except a message.
 */
export function listLocalOnlyUpdates(queue: {
  pendingActions: readonly PendingAction[];
  rejectedActions: readonly RejectedAction[];
}): LocalOnlyUpdate[] {
  return [
    ...queue.rejectedActions.filter(({ action }) => action.kind === 'sendMessage'),
    ...queue.pendingActions.filter(isUserUpdate).map((action) => ({ action })),
  ];
}
