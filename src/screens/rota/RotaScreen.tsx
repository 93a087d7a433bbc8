import { compact } from 'es-toolkit/array/compact';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { filterOptions } from '@/src/components/form/filterOptions';
import { SearchInput } from '@/src/components/form/SearchInput';
import { CardList } from '@/src/components/shared/CardList';
import { Divider } from '@/src/components/shared/Divider';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { spacing } from '@/src/design-system/tokens';
import { hasRotaRow } from '@/src/domain/rota/rotaDay';
import { getTimelineScale } from '@/src/domain/rota/timeline';
import { getHorizonDate } from '@/src/domain/rota/visitSeries';
import { formatCount } from '@/src/domain/text/format';
import { formatLongDay } from '@/src/domain/time/format';
import { useToday } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRotaDay } from '@/src/hooks/useRotaDay';
import { useRouteDate } from '@/src/hooks/useRouteDate';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { CarerRow } from './CarerRow';
import { CoverNotice } from './CoverNotice';
import { TimelineAxis } from './Timeline';
import { WeekSelector } from './WeekSelector';

/** The axis repeats at this interval, so that one is always on the screen. */
const ROWS_PER_SCREEN = 7;

export function RotaScreen() {
  const date = useRouteDate();
  const today = useToday();
  const timeZone = useTimeZone();
  const isOnline = useIsOnline();
  const { rotaDay, hasAllClashes, queries } = useRotaDay(date);
  const [searchText, setSearchText] = useState('');
  const [isClashFilterOn, setIsClashFilterOn] = useState(false);

  const scale = rotaDay && getTimelineScale(rotaDay, timeZone);
  const allRows = (rotaDay?.carerDays ?? [])
    .filter(hasRotaRow)
    .map((carerDay) => ({ label: carerDay.staff.displayName, carerDay }));
  const clashingRows = allRows.filter(({ carerDay }) => carerDay.clashesByVisitId.size > 0);
  const rows = isClashFilterOn && clashingRows.length > 0 ? clashingRows : allRows;
  const failedQuery = queries.find((query) => query.hasError);
  const isCheckingClashes = isOnline && !hasAllClashes && !failedQuery;

  function renderEmptyState() {
    if (!rotaDay) return <QueryPlaceholder queries={queries} />;
    if (allRows.length > 0) {
      return <InlineMessage icon="magnifying-glass" message="No carer here has that name" />;
    }
    return (
      <EmptyState
        icon="calendar-days"
        title="No carers yet"
        message="Invite your carers, and each one’s day will appear here."
        action={{ label: 'Invite a carer', onPress: () => router.push('/staff/new') }}
      />
    );
  }

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title="Rota"
      subtitle={compact([
        formatLongDay(date),
        rotaDay &&
          (isCheckingClashes ? 'checking travel…' : formatCount(rotaDay.dayVisits.length, 'visit')),
      ]).join(' · ')}
      headerActions={
        <IconButton
          variant="primary"
          icon="plus"
          label="Plan a visit"
          onPress={() => router.push({ pathname: '/planning/visits/new', params: { date } })}
        />
      }
    >
      <CardList
        items={filterOptions(rows, searchText)}
        getKey={({ carerDay }) => carerDay.staff.id}
        emptyState={renderEmptyState()}
        header={
          <>
            <WeekSelector
              date={date}
              onSelect={(selectedDate) =>
                router.setParams({ date: selectedDate === today ? undefined : selectedDate })
              }
            />
            {date > getHorizonDate(today) && (
              <InlineMessage message="Recurring visits appear four weeks ahead." />
            )}
            {rotaDay && !hasAllClashes && !isCheckingClashes && (
              <InlineMessage
                tone="warning"
                message="Couldn’t check travel times, so some clashes may not show."
                action={failedQuery && { label: 'Try again', onPress: failedQuery.retry }}
              />
            )}
            {rotaDay && <CoverNotice rotaDay={rotaDay} />}
            {(allRows.length > ROWS_PER_SCREEN || isClashFilterOn) && clashingRows.length > 0 && (
              <InlineMessage
                icon="triangle-exclamation"
                message={`${formatCount(clashingRows.length, 'carer has', 'carers have')} a clash`}
                action={{
                  label: isClashFilterOn ? 'Show everyone' : 'Show',
                  onPress: () => setIsClashFilterOn(!isClashFilterOn),
                }}
              />
            )}
            {(allRows.length > ROWS_PER_SCREEN || searchText !== '') && (
              <SearchInput label="Search carers" value={searchText} onChangeText={setSearchText} />
            )}
          </>
        }
        renderItem={({ carerDay }, index) =>
          scale && (
            <>
              {index % ROWS_PER_SCREEN === 0 && (
                <View style={styles.axis}>
                  <TimelineAxis scale={scale} />
                  <Divider />
                </View>
              )}
              <CarerRow
                carerDay={carerDay}
                scale={scale}
                onPress={() =>
                  router.push({
                    pathname: `/planning/carers/${carerDay.staff.id}`,
                    params: { date },
                  })
                }
              />
            </>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ axis: { gap: spacing.sm, paddingTop: spacing.md } });
