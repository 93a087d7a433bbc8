import type { Tone } from '@/src/design-system/themes';
import { ALERT_STATUS_LABELS, type Alert } from '@/src/domain/alerts/alert';

import { Chip } from '../shared/Chip';

const STATUS_TONES: Record<Alert['status'], Tone> = {
  open: 'danger',
  acknowledged: 'info',
  resolved: 'success',
};

export function AlertStatusChip({ status }: Pick<Alert, 'status'>) {
  return <Chip label={ALERT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
