import type { Tone } from '@/src/design-system/themes';
import type { ActiveCarer } from '@/src/domain/live-board/activeCarers';

export const CARER_STATUS_TONES: Record<ActiveCarer['status'], Tone> = {
  sos: 'danger',
  stale: 'warning',
  current: 'success',
};
