import { idSchema } from '@/src/domain/schema/fields';
import { getActionVisitId } from '@/src/domain/sync/pendingAction';
import { findVisitInProgress } from '@/src/domain/visits/visitStatus';

import { createBestEffortWriter } from '../storage/bestEffortWriter';
import type { EncryptedStore } from '../storage/encryptedStore';
import type { SyncStore } from '../sync/syncStore';

const OWNED_VISIT_KEY = 'tracking/ownedVisitId';

/**
 * Decides whether this phone is at the carer's visit. A phone owns a visit in progress once it has
 * queued any action for it, so a replacement phone shares from its first task, log or SOS.
 */
export interface VisitOwnership {
  /** Call after every change to `pendingActions`. */
  updateOwnedVisit(): void;
  ownsVisitInProgress(): boolean;
  stop(): Promise<void>;
}

export async function openVisitOwnership(
  storage: EncryptedStore,
  syncStore: SyncStore,
): Promise<VisitOwnership> {
  const { rows } = await storage.readRows(OWNED_VISIT_KEY, idSchema.nullable());
  const rowWriter = createBestEffortWriter(storage);
  let ownedVisitId = rows[0]?.value ?? null;

  function setOwnedVisit(visitId: string | null): void {
    ownedVisitId = visitId;
    void rowWriter.writeRows([{ key: OWNED_VISIT_KEY, value: visitId }]);
  }

  function isInProgress(visitId: string | null): boolean {
    return (
      visitId !== null && syncStore.getState().records.visits[visitId]?.status === 'in_progress'
    );
  }

  // Without the row, a cached visit's owner is unknown, and a lone worker must stay tracked.
  if (rows.length === 0) {
    const cachedVisits = Object.values(syncStore.getState().records.visits);
    setOwnedVisit(findVisitInProgress(cachedVisits)?.id ?? null);
  }

  return {
    updateOwnedVisit() {
      const visitId = syncStore
        .getState()
        .pendingActions.map(getActionVisitId)
        .findLast(isInProgress);
      if (visitId && visitId !== ownedVisitId) setOwnedVisit(visitId);
    },
    ownsVisitInProgress: () => isInProgress(ownedVisitId),
    stop: () => rowWriter.stop(),
  };
}
