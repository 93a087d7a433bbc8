import { Icon } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { PENDING_STATUS_LABELS } from '@/src/domain/sync/describeAction';
import { useIsOnline } from '@/src/hooks/useSyncState';

/** Marks a record that is saved on this phone and that the server has not confirmed. */
export function QueuedMarker() {
  const isOnline = useIsOnline();
  const tone = isOnline ? 'neutral' : 'warning';
  return (
    <Row gap="xs">
      <Icon name="clock" size="tiny" tone={tone} />
      <Text variant="meta" tone={tone}>
        {isOnline ? PENDING_STATUS_LABELS.sending : PENDING_STATUS_LABELS.queued}
      </Text>
    </Row>
  );
}
