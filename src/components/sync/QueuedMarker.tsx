import { Icon } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { useIsOnline } from '@/src/hooks/useSyncState';

export const QUEUED_MESSAGE = 'Queued – will send when online';

/** Marks a record that is saved on this phone and that the server has not confirmed. */
export function QueuedMarker() {
  const isOnline = useIsOnline();
  const tone = isOnline ? 'neutral' : 'warning';
  return (
    <Row gap="xs">
      <Icon name="clock" size="tiny" tone={tone} />
      <Text variant="meta" tone={tone}>
        {isOnline ? 'Sending…' : QUEUED_MESSAGE}
      </Text>
    </Row>
  );
}
