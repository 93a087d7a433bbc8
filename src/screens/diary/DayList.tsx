import { router } from 'expo-router';
import { use } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ScrollPaddingContext } from '@/src/components/shared/ScrollPaddingContext';
import { useRefreshControl } from '@/src/components/shared/useRefreshControl';
import { useSession } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/tokens';
import { ACCESS_DAYS_AHEAD, ACCESS_DAYS_BACK } from '@/src/domain/clients/clientAccess';
import type { DiaryDay } from '@/src/domain/diary/diaryWeek';

import { DaySection } from './DaySection';

interface DayListProps {
  /** The selected day and the rest of its week. */
  days: readonly DiaryDay[];
  /** Undefined in the current week. */
  onBackToToday?: () => void;
}

export function DayList({ days, onBackToToday }: DayListProps) {
  const { sync } = useSession();
  const paddingBottom = use(ScrollPaddingContext);
  const refreshControl = useRefreshControl(() => sync.refresh());
  const windowPosition = days[0]?.windowPosition;

  // The current week is always inside the access window, so it needs no header.
  const header = onBackToToday && (
    <Column gap="sm">
      <Button variant="text" icon="calendar-day" label="Back to today" onPress={onBackToToday} />
      {windowPosition === 'before' && (
        <InlineMessage
          tone="info"
          message={`To protect clients, visits leave your diary after ${ACCESS_DAYS_BACK} days.`}
          action={{ label: 'My hours', onPress: () => router.push('/my-hours') }}
        />
      )}
      {windowPosition === 'after' && (
        <InlineMessage
          tone="info"
          message={`Visits appear up to ${ACCESS_DAYS_AHEAD} days ahead. You can add your availability now.`}
        />
      )}
    </Column>
  );

  return (
    <Column flex={1} style={styles.container}>
      <FlatList
        data={days.filter((day) => day.windowPosition !== 'before' || day.visits.length > 0)}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => <DaySection day={item} />}
        ListHeaderComponent={header}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin moves the scroll indicator to the edge of the screen.
  container: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
