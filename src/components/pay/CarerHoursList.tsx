import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { formatQuantityChanges } from '@/src/domain/pay/formatPay';
import type { Period } from '@/src/domain/pay/period';
import type { TimesheetAdjustment } from '@/src/domain/pay/timesheetAdjustment';
import type { TimesheetLine } from '@/src/domain/pay/timesheetLine';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { usePagedQuery, type PagedQueryState } from '@/src/hooks/usePagedQuery';
import {
  buildCarerAdjustmentsQuery,
  buildCarerLinesQuery,
} from '@/src/services/firestore/queries/pay';

import { QueryPlaceholder } from '../data/QueryPlaceholder';
import { Button } from '../shared/Button';
import { CardList } from '../shared/CardList';
import { EmptyState } from '../shared/EmptyState';
import { ListCard } from '../shared/ListCard';
import { ListItem } from '../shared/ListItem';
import { SectionHeader } from '../shared/SectionHeader';
import { DayLabel } from './DayLabel';
import { HoursSkeleton, HoursSummaryCard } from './HoursSummaryCard';
import { useChartTotals, useRefreshTotals } from './payQueries';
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
  const bars = useChartTotals(period, staffId);
  const lines = usePagedQuery(buildCarerLinesQuery(database, staffId, period));
  const adjustments = usePagedQuery(buildCarerAdjustmentsQuery(database, staffId, period));

  // The lists are live and the totals are not, so a new entry fetches the totals again.
  const latestLineId = lines.data?.[0]?.id;
  const adjustmentCount = adjustments.data?.length;
  const refetchBars = useEffectEvent(() => {
    if (bars.data && lines.data && adjustments.data) bars.retry();
  });
  useEffect(() => {
    refetchBars();
  }, [latestLineId, adjustmentCount]);

  if (!bars.data || !lines.data || !adjustments.data) {
    return <QueryPlaceholder queries={[bars, lines, adjustments]} skeleton={<HoursSkeleton />} />;
  }

  const hasLines = lines.data.length > 0;
  const hasAdjustments = adjustments.data.length > 0;
  return (
    <CardList
      header={
        <>
          <HoursSummaryCard bars={bars.data} />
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
