import { router } from 'expo-router';

import { WeekPicker } from '@/src/components/calendar/WeekPicker';
import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { FloatingButton } from '@/src/components/shared/FloatingButton';
import { IconButton } from '@/src/components/shared/IconButton';
import { Screen } from '@/src/components/shared/Screen';
import { Row } from '@/src/design-system/layout';
import { buildDiaryWeek } from '@/src/domain/diary/diaryWeek';
import { formatVisitTotals, formatWeekRange } from '@/src/domain/diary/formatDiary';
import type { LocalDate } from '@/src/domain/schema/fields';
import { addLocalDays, getWeekStart } from '@/src/domain/time/zonedTime';
import { useToday } from '@/src/hooks/useNow';
import { useIsManager, useTimeZone } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';
import { useRouteDate } from '@/src/hooks/useRouteDate';
import { useSyncState } from '@/src/hooks/useSyncState';

import { DayList } from './DayList';

export function DiaryScreen() {
  const isManager = useIsManager();
  const timeZone = useTimeZone();
  const today = useToday();
  const selectedDate = useRouteDate();
  const visits = useRecords('visits');
  const entries = useRecords('availability');
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);

  const week = buildDiaryWeek(selectedDate, { visits, entries, today, timeZone });
  const weekRange = formatWeekRange(selectedDate, today);

  function selectDate(date: LocalDate): void {
    // Without the parameter, the selection follows `today` past midnight.
    router.setParams({ date: date === today ? undefined : date });
  }

  function moveByWeeks(weekCount: number): void {
    const monday = addLocalDays(getWeekStart(selectedDate), 7 * weekCount);
    selectDate(monday === getWeekStart(today) ? today : monday);
  }

  return (
    <Screen
      isTabRoot={!isManager}
      isScrollable={false}
      title="Diary"
      subtitle={week.visitCount > 0 ? `${weekRange} · ${formatVisitTotals(week)}` : weekRange}
      headerActions={
        <Row gap="sm">
          <IconButton
            isRepeatable
            icon="chevron-left"
            label="Previous week"
            onPress={() => moveByWeeks(-1)}
          />
          <IconButton
            isRepeatable
            icon="chevron-right"
            label="Next week"
            onPress={() => moveByWeeks(1)}
          />
        </Row>
      }
      floatingButton={
        <FloatingButton
          icon="plus"
          label="Add availability"
          onPress={() =>
            router.push({ pathname: '/availability/new', params: { date: selectedDate } })
          }
        />
      }
    >
      <WeekPicker
        selectedDate={selectedDate}
        today={today}
        visitCounts={Object.fromEntries(week.days.map((day) => [day.date, day.visitCount]))}
        onSelect={selectDate}
      />
      {hasSynced ? (
        <DayList
          // A new key resets the scroll position.
          key={selectedDate}
          days={week.days.filter((day) => day.date >= selectedDate)}
          onBackToToday={
            week.days.some((day) => day.date === today) ? undefined : () => selectDate(today)
          }
        />
      ) : (
        <QueryPlaceholder queries={[]} />
      )}
    </Screen>
  );
}
