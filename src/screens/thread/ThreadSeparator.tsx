import { View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { ThreadRow } from '@/src/domain/messages/threadRows';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatDateWithYear, formatRelativeDay } from '@/src/domain/time/format';
import { addLocalDays } from '@/src/domain/time/zonedTime';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Heads `row` if it is the first of its day or the first that is unread. */
export function ThreadSeparator({ row, today }: { row: ThreadRow; today: LocalDate }) {
  const styles = useStyles();
  const day = row.separatorDate && formatDay(row.separatorDate, today);

  if (row.isFirstUnread) {
    return (
      <Row gap="md">
        <View style={styles.line} />
        <Text role="heading" variant="label" color="primary" align="center">
          {day ? `${day} · New` : 'New'}
        </Text>
        <View style={styles.line} />
      </Row>
    );
  }
  if (!day) return null;

  return (
    <Text role="heading" variant="label" align="center">
      {day}
    </Text>
  );
}

function formatDay(date: LocalDate, today: LocalDate): string {
  const isRecent = addLocalDays(date, MAX_DAYS_WITHOUT_YEAR) >= today;
  return isRecent ? formatRelativeDay(date, today) : formatDateWithYear(date);
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { flex: 1, height: 1, backgroundColor: colors.primary, opacity: 0.3 },
}));
