import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { sumChartTotals } from '@/src/domain/pay/chartTotals';
import { formatQuantityChanges } from '@/src/domain/pay/formatPay';
import type { Period } from '@/src/domain/pay/period';
import type { TimesheetAdjustment } from '@/src/domain/pay/timesheetAdjustment';
import type { TimesheetLine } from '@/src/domain/pay/timesheetLine';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { usePagedQuery, type PagedQueryState } from '@/src/hooks/usePagedQuery';
import {
  buildCarerAdjustmentsQuery,
  buildCarerLinesQuery,
  CARER_LINES_PAGE_SIZE,
} from '@/src/services/firestore/queries/pay';
import { fetchChartTotals } from '@/src/services/firestore/queries/payTotals';

import { QueryPlaceholder } from '../data/QueryPlaceholder';
import { Button } from '../shared/Button';
import { CardList } from '../shared/CardList';
import { EmptyState } from '../shared/EmptyState';
import { ListCard } from '../shared/ListCard';
import { ListItem } from '../shared/ListItem';
import { SectionHeader } from '../shared/SectionHeader';
import { DayLabel } from './DayLabel';
import { HoursSkeleton, HoursSummaryCard, HoursSummarySkeleton } from './HoursSummaryCard';
import { TOTALS_QUERY_KEY, useRefreshTotals } from './payQueries';
import { TravelEstimateNote } from './TravelEstimateNote';

interface CarerHoursListProps {
  staffId: string;
  period: Period;
  renderLine: (line: TimesheetLine) => ReactNode;
}

/** One carer's totals, adjustments and visits, for a `Screen` with `isScrollable={false}`. */
export function CarerHoursList({ staffId, period, renderLine }: CarerHoursListProps) {
  const { database } = useSession();
  const refreshTotals = useRefreshTotals();
  const lines = usePagedQuery(
    buildCarerLinesQuery(database, staffId, period),
    CARER_LINES_PAGE_SIZE,
  );
  const adjustments = usePagedQuery(buildCarerAdjustmentsQuery(database, staffId, period));

  if (!lines.data || !adjustments.data) {
    return <QueryPlaceholder queries={[lines, adjustments]} skeleton={<HoursSkeleton />} />;
  }

  const hasLines = lines.data.length > 0;
  const hasAdjustments = adjustments.data.length > 0;
  const hasUnloadedEntries = [lines, adjustments].some(
    (list) => list.hasMore || list.isLoadingMore,
  );
  return (
    <CardList
      header={
        <>
          {hasUnloadedEntries ? (
            <AggregatedSummary
              staffId={staffId}
              period={period}
              latestLineId={lines.data[0]?.id}
              adjustmentCount={adjustments.data.length}
            />
          ) : (
            <HoursSummaryCard bars={sumChartTotals(period, lines.data, adjustments.data)} />
          )}
          {hasAdjustments && <AdjustmentSection adjustments={adjustments} />}
          {hasLines && <SectionHeader title="Visits" detail="Latest first" />}
        </>
      }
      items={lines.data}
      getKey={(line) => line.id}
      renderItem={renderLine}
      emptyState={
        !hasAdjustments && (
          <EmptyState
            icon="clock"
            title="No hours on these dates"
            message="A visit appears here once it has ended and been sent."
          />
        )
      }
      footer={hasLines && <TravelEstimateNote />}
      isLoadingMore={lines.isLoadingMore}
      onEndReached={lines.loadMore}
      onRefresh={refreshTotals}
    />
  );
}

interface AggregatedSummaryProps extends Pick<CarerHoursListProps, 'staffId' | 'period'> {
  latestLineId: string | undefined;
  adjustmentCount: number;
}

function AggregatedSummary({
  staffId,
  period,
  latestLineId,
  adjustmentCount,
}: AggregatedSummaryProps) {
  const { database } = useSession();
  const bars = useFetchedData({
    // Aggregates are not live, so a new entry changes the key to fetch them again.
    queryKey: [TOTALS_QUERY_KEY, 'chart', period, staffId, latestLineId, adjustmentCount],
    queryFn: () => fetchChartTotals(database, period, staffId),
    placeholderData: keepPreviousData,
  });
  if (!bars.data) return <QueryPlaceholder queries={[bars]} skeleton={<HoursSummarySkeleton />} />;

  return <HoursSummaryCard bars={bars.data} />;
}

function AdjustmentSection({ adjustments }: { adjustments: PagedQueryState<TimesheetAdjustment> }) {
  const getStaffName = useGetStaffName();
  return (
    <>
      <SectionHeader title="Adjustments" detail="Included in the totals" />
      <ListCard>
        {adjustments.data?.map((adjustment) => (
          <ListItem
            key={adjustment.id}
            leading={<DayLabel date={adjustment.date} />}
            title={formatQuantityChanges(adjustment)}
            subtitle={`${adjustment.reason} · ${getStaffName(adjustment.authorId)}`}
          />
        ))}
      </ListCard>
      {adjustments.hasMore && (
        <Button variant="text" label="Show more adjustments" onPress={adjustments.loadMore} />
      )}
    </>
  );
}
