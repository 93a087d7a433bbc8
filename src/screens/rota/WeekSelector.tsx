import { WeekPicker } from '@/src/components/calendar/WeekPicker';
import { Button } from '@/src/components/shared/Button';
import { IconButton } from '@/src/components/shared/IconButton';
import { useIsNarrowLayout } from '@/src/components/shared/useIsNarrowLayout';
import { useSession } from '@/src/context/SessionContext';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { LocalDate } from '@/src/domain/schema/fields';
import { addLocalDays, formatLocalDate, getWeekStart } from '@/src/domain/time/zonedTime';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { useToday } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { fetchWeekVisitCounts } from '@/src/services/firestore/queries/rota';

interface WeekSelectorProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekSelector({ date, onSelect }: WeekSelectorProps) {
  const { database } = useSession();
  const timeZone = useTimeZone();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const weekStart = getWeekStart(date);
  const visitCounts = useFetchedData({
    queryKey: ['weekVisitCounts', weekStart, timeZone],
    queryFn: () => fetchWeekVisitCounts(database, weekStart, timeZone),
  });

  return (
    <Column>
      <Row>
        <Text variant="label" flex={1}>
          {formatLocalDate(date, isNarrow ? 'MMM yyyy' : 'MMMM yyyy')}
        </Text>
        {weekStart !== getWeekStart(today) && (
          <Button variant="text" label="Today" onPress={() => onSelect(today)} />
        )}
        <IconButton
          isRepeatable
          variant="plain"
          icon="chevron-left"
          label="Previous week"
          onPress={() => onSelect(addLocalDays(date, -7))}
        />
        <IconButton
          isRepeatable
          variant="plain"
          icon="chevron-right"
          label="Next week"
          onPress={() => onSelect(addLocalDays(date, 7))}
        />
      </Row>
      <WeekPicker
        selectedDate={date}
        today={today}
        visitCounts={visitCounts.data}
        onSelect={onSelect}
      />
    </Column>
  );
}
