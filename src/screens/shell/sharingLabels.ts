import type { UpdateStatus } from '@/src/services/tracking/locationUpdates';

/** What an on-duty user is told about their position. `stopped` lasts only until updates start. */
export const SHARING_LABELS: Record<UpdateStatus, string> = {
  stopped: 'finding your location',
  running: 'sharing your location',
  foreground_only: 'sharing only while the app is open',
  not_permitted: 'location is off',
  other_phone: 'not sharing from this phone',
};
