import { StyleSheet } from 'react-native';

import { ListCard } from '@/src/components/shared/ListCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Column } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/tokens';
import { findConflictingVisits } from '@/src/domain/availability/conflicts';
import type { DiaryDay } from '@/src/domain/diary/diaryWeek';
import { formatDaySummary } from '@/src/domain/diary/formatDiary';
import { formatLocalDate } from '@/src/domain/time/zonedTime';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

import { AvailabilityBlock } from './AvailabilityBlock';
import { DiaryVisitItem } from './DiaryVisitItem';

export function DaySection({ day }: { day: DiaryDay }) {
  const timeZone = useTimeZone();
  const now = useNow(60_000);
  const conflictingVisits = findConflictingVisits(day.entries, day.visits, { now, timeZone });

  return (
    <Column gap="md" style={styles.section}>
      <SectionHeader title={formatLocalDate(day.date, 'EEEE d')} detail={formatDaySummary(day)} />
      {day.entries.map((entry) => (
        <AvailabilityBlock key={entry.id} entry={entry} />
      ))}
      <ListCard>
        {day.visits.map((visit) => (
          <DiaryVisitItem
            key={visit.id}
            visit={visit}
            hasConflict={conflictingVisits.includes(visit)}
            now={now}
          />
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
