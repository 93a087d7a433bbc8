import type { LabeledAction } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';

import { useSharingStatus } from './useSharingStatus';

interface SharingStatusBarProps {
  dutyLabel: string;
  action?: LabeledAction;
}

/** Tells an on-duty user whether their position is being shared. */
export function SharingStatusBar({ dutyLabel, action }: SharingStatusBarProps) {
  const { label, tone } = useSharingStatus();
  return (
    <InlineMessage
      tone={tone}
      icon="location-dot"
      message={`${dutyLabel} · ${label}`}
      action={action}
    />
  );
}
