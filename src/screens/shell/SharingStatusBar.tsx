import type { LabeledAction } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { useLocationUpdateStatus } from '@/src/hooks/useDuty';

import { SHARING_LABELS } from './sharingLabels';

interface SharingStatusBarProps {
  dutyLabel: string;
  action?: LabeledAction;
}

/** Tells an on-duty user whether their position is being shared. */
export function SharingStatusBar({ dutyLabel, action }: SharingStatusBarProps) {
  const updateStatus = useLocationUpdateStatus();
  const isLimited = updateStatus !== 'running' && updateStatus !== 'stopped';
  return (
    <InlineMessage
      tone={isLimited ? 'warning' : 'success'}
      icon="location-dot"
      message={`${dutyLabel} · ${SHARING_LABELS[updateStatus]}`}
      action={action}
    />
  );
}
