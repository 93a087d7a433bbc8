import { View } from 'react-native';

import { QueuedMarker } from '@/src/components/sync/QueuedMarker';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, spacing } from '@/src/design-system/tokens';
import { formatRowTime, type ThreadRow } from '@/src/domain/messages/threadRows';
import type { LocalDate } from '@/src/domain/schema/fields';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

import { RejectedMessageActions } from './RejectedMessageActions';
import { ThreadSeparator } from './ThreadSeparator';

export function MessageRow({ row, today }: { row: ThreadRow; today: LocalDate }) {
  const { message, status, isGroupStart, isGroupEnd } = row;
  const styles = useStyles();
  const getStaffName = useGetStaffName();
  const time = formatRowTime(row, useTimeZone());
  const isIncoming = status === 'incoming';
  const isRejected = status === 'rejected';

  return (
    <Column gap="md" style={isGroupStart ? styles.groupStart : styles.groupContinuation}>
      <ThreadSeparator row={row} today={today} />
      <Column gap="xs" align={isIncoming ? 'flex-start' : 'flex-end'}>
        {isIncoming && isGroupStart && (
          <Text variant="meta">
            {getStaffName(message.senderId)} · {time}
          </Text>
        )}
        <View
          style={[
            styles.bubble,
            isIncoming ? styles.incoming : styles.outgoing,
            isRejected && styles.rejected,
          ]}
        >
          <Text
            selectable
            color={isIncoming ? 'text' : 'onPrimary'}
            tone={isRejected ? 'danger' : undefined}
          >
            {message.body}
          </Text>
        </View>
        {isGroupEnd && status === 'queued' && <QueuedMarker />}
        {isGroupEnd && status === 'sent' && <Text variant="meta">{time} · Sent</Text>}
        {isGroupEnd && status === 'read' && <Text variant="meta">{time} · Read</Text>}
        {isRejected && <RejectedMessageActions message={message} />}
      </Column>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  groupStart: { paddingTop: spacing.md },
  groupContinuation: { paddingTop: spacing.xs },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  incoming: {
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: {
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  rejected: { borderColor: tones.danger.text, backgroundColor: tones.danger.tint },
}));
