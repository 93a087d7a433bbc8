import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import type { IconName } from '@/src/design-system/Icon';
import type { Tone } from '@/src/design-system/themes';

interface ConsequenceItemProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

/** One effect of the action that a confirmation sheet offers. */
export function ConsequenceItem({ icon, tone, title, subtitle }: ConsequenceItemProps) {
  return (
    <ListItem
      isCompact
      leading={<IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={subtitle}
    />
  );
}
