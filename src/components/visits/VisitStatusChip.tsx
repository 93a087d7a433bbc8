import type { Tone } from '@/src/design-system/themes';
import type { VisitStatus } from '@/src/domain/visits/visit';
import { VISIT_STATUS_LABELS } from '@/src/domain/visits/visitStatus';

import { Chip } from '../shared/Chip';

export const VISIT_STATUS_TONES: Record<VisitStatus, Tone> = {
  scheduled: 'info',
  late: 'warning',
  in_progress: 'info',
  completed: 'success',
  missed: 'danger',
  cancelled: 'neutral',
};

export function VisitStatusChip({ status }: { status: VisitStatus }) {
  return <Chip label={VISIT_STATUS_LABELS[status]} tone={VISIT_STATUS_TONES[status]} />;
}
