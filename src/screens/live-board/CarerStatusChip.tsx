import { Chip } from '@/src/components/shared/Chip';
import type { Tone } from '@/src/design-system/themes';
import { formatCarerStatus, type ActiveCarer } from '@/src/domain/live-board/activeCarers';

export const CARER_STATUS_TONES: Record<ActiveCarer['status'], Tone> = {
  sos: 'danger',
  stale: 'warning',
  current: 'success',
};

export function CarerStatusChip({ carer, now }: { carer: ActiveCarer; now: Date }) {
  return <Chip label={formatCarerStatus(carer, now)} tone={CARER_STATUS_TONES[carer.status]} />;
}
