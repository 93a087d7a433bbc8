import type { Visit } from '@/src/domain/visits/visit';
import { findVisitInProgress } from '@/src/domain/visits/visitStatus';

import { useSyncState } from './useSyncState';

/** Returns the signed-in user's own visit in progress. */
export function useVisitInProgress(): Visit | undefined {
  return useSyncState((state) => findVisitInProgress(Object.values(state.records.visits)));
}
