import { LOG_ICONS } from '@/src/components/logs/logAppearance';
import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import type { LogType } from '@/src/domain/logs/observationLog';

const PLURAL_NOUNS: Record<LogType, string> = {
  weight: 'weights',
  pain: 'pain scores',
  temperature: 'temperatures',
  fluid: 'drinks',
  note: 'notes',
};

/** `isTruncated` means that older logs may exist on the server. */
export function NoLogs({ type, isTruncated = false }: { type: LogType; isTruncated?: boolean }) {
  const noun = PLURAL_NOUNS[type];
  return (
    <Card>
      <ListItem
        isCompact
        leading={<IconCircle icon={LOG_ICONS[type]} tone="teal" />}
        title={isTruncated ? `No recent ${noun}` : `No ${noun} yet`}
        subtitle="They appear here as carers save them."
      />
    </Card>
  );
}
