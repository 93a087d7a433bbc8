import type { Tone } from '@/src/design-system/themes';
import { useLocationUpdateStatus } from '@/src/hooks/useDuty';
import { useIsOnline } from '@/src/hooks/useSyncState';
import type { UpdateStatus } from '@/src/services/tracking/locationUpdates';

interface SharingStatus {
  label: string;
  tone: Tone;
}

const SHARING_STATUSES: Record<UpdateStatus | 'offline', SharingStatus> = {
  // `stopped` lasts only until updates start.
  stopped: { label: 'finding your location', tone: 'success' },
  running: { label: 'sharing your location', tone: 'success' },
  foreground_only: { label: 'sharing only while the app is open', tone: 'warning' },
  not_permitted: { label: 'location is off', tone: 'warning' },
  other_phone: { label: 'not sharing from this phone', tone: 'warning' },
  offline: { label: 'can’t send your location', tone: 'warning' },
};

/** Returns what an on-duty user is told about their position. */
export function useSharingStatus(): SharingStatus {
  const updateStatus = useLocationUpdateStatus();
  const isOnline = useIsOnline();
  const isTracking = updateStatus !== 'not_permitted' && updateStatus !== 'other_phone';
  return SHARING_STATUSES[isTracking && !isOnline ? 'offline' : updateStatus];
}
