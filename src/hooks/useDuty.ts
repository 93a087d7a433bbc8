import { useStore } from 'zustand';

import { useSession } from '@/src/context/SessionContext';
import type { UpdateStatus } from '@/src/services/tracking/locationUpdates';

/** Returns true during a shift or a visit. */
export function useIsOnDuty(): boolean {
  return useStore(useSession().shift.store, (state) => state.duty !== null);
}

export function useLocationUpdateStatus(): UpdateStatus {
  return useStore(useSession().tracker.store, (state) => state.updateStatus);
}
