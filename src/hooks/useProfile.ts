import type { Profile } from '@/src/domain/staff/profile';

import { useSyncState } from './useSyncState';

export function useProfile(): Profile {
  return useSyncState((state) => state.profile);
}

export function useTimeZone(): string {
  return useSyncState((state) => state.profile.organisation.timeZone);
}

export function useIsManager(): boolean {
  return useSyncState((state) => state.profile.staff.role === 'manager');
}
