import { View } from 'react-native';

import { QueuedMarker } from '@/src/components/sync/QueuedMarker';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, spacing } from '@/src/design-system/tokens';
import { formatRowTime, type ThreadRow } from '@/src/domain/messages/threadRows';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatDateWithYear, formatRelativeDay } from '@/src/domain/time/format';
import { addLocalDays } from '@/src/domain/time/zonedTime';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

import { RejectedMessageActions } from './RejectedMessageActions';

const MAX_DAYS_WITHOUT_YEAR = 180;

export function MessageRow({ row, today }: { row: ThreadRow; today: LocalDate }) {
  const { message, status, separatorDate, isGroupStart, isGroupEnd } = row;
  const styles = useStyles();
  const getStaffName = useGetStaffName();
  const time = formatRowTime(row, useTimeZone());
  const isIncoming = status === 'incoming';
  const isRejected = status === 'rejected';

  return (
    <Column gap="md" style={isGroupStart ? styles.groupStart : styles.groupContinuation}>
      {separatorDate !== null && <DaySeparator date={separatorDate} today={today} />}
      {row.isFirstUnread && <UnreadSeparator />}
      <Column gap="xs" align={isIncoming ? 'start' : 'end'}>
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

function DaySeparator({ date, today }: { date: LocalDate; today: LocalDate }) {
  const isRecent = addLocalDays(date, MAX_DAYS_WITHOUT_YEAR) >= today;
  return (
    <Text role="heading" variant="label" align="center">
      {isRecent ? formatRelativeDay(date, today) : formatDateWithYear(date)}
    </Text>
  );
}

function UnreadSeparator() {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View style={styles.line} />
      <Text role="heading" variant="label" color="primary">
        New
      </Text>
      <View style={styles.line} />
    </Row>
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
  line: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: 0.3 },
}));
