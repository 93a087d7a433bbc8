import { compact } from 'es-toolkit/array/compact';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { CountBadge } from '@/src/components/shared/CountBadge';
import { Touchable } from '@/src/components/shared/Touchable';
import { QueuedMarker } from '@/src/components/sync/QueuedMarker';
import { Icon } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { FittedText } from '@/src/design-system/FittedText';
import { Text } from '@/src/design-system/Text';
import { spacing } from '@/src/design-system/tokens';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import type { ConversationSummary } from '@/src/domain/messages/conversationList';
import { describeConversation } from '@/src/domain/messages/describeConversation';
import { getFirstName } from '@/src/domain/text/format';
import { formatTimeOrDay } from '@/src/domain/time/format';
import { useProfile } from '@/src/hooks/useProfile';
import { useRecord, useTable } from '@/src/hooks/useRecords';
import { useIsActionPending } from '@/src/hooks/useSyncState';

import { ConversationAvatar } from './ConversationAvatar';

export function ConversationItem({ summary, now }: { summary: ConversationSummary; now: Date }) {
  const { key, lastMessage, unreadCount } = summary;
  const { staff, organisation } = useProfile();
  const { title, colleague } = describeConversation(key, staff.id, useTable('staffDirectory'));
  const sender = useRecord('staffDirectory', lastMessage?.senderId);
  const isQueued = useIsActionPending(lastMessage?.id ?? '');
  const isLargeText = useIsLargeText();
  const isUnread = unreadCount > 0;
  // A manager can have both a shared and a direct conversation with one carer.
  const isMarkedPrivate = staff.role === 'manager' && key.kind === 'direct';
  const time = lastMessage && formatTimeOrDay(lastMessage.time, now, organisation.timeZone);

  function formatPreview(): string {
    if (!lastMessage) return 'Write to all your managers at once';
    if (!sender || sender.id === colleague?.id) return lastMessage.preview;
    const senderName = sender.id === staff.id ? 'You' : getFirstName(sender.displayName);
    return `${senderName}: ${lastMessage.preview}`;
  }

  const preview = formatPreview();
  const labelParts = [
    title,
    isMarkedPrivate && 'private',
    isUnread && `${unreadCount} unread`,
    preview,
    isQueued ? 'queued' : time,
  ];

  return (
    <Touchable
      aria-label={compact(labelParts).join(', ')}
      onPress={() => router.push(`/conversations/${key.id}`)}
    >
      <Row gap="md" style={styles.row}>
        <ConversationAvatar colleague={colleague} />
        <Column flex={1}>
          <Row gap="xs" align="baseline" wrap>
            <Column style={isLargeText ? styles.fullWidthTitle : styles.title}>
              <FittedText variant="bodyStrong" numberOfLines={2}>
                {title}
              </FittedText>
            </Column>
            {isMarkedPrivate && <Icon name="lock" size="tiny" color="muted" />}
            <Text variant="micro" color={isUnread ? 'primary' : 'muted'}>
              {time}
            </Text>
          </Row>
          <Row gap="md">
            <Text variant={isUnread ? 'message' : 'meta'} numberOfLines={2} flex={1}>
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
          {isQueued && <QueuedMarker />}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  title: { flex: 1 },
  fullWidthTitle: { width: '100%' },
});
