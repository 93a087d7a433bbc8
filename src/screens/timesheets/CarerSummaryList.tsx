import { router } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { ExportNotices } from '@/src/components/pay/ExportNotices';
import { HoursSkeleton, HoursSummaryCard } from '@/src/components/pay/HoursSummaryCard';
import { PayLinks } from '@/src/components/pay/PayLinks';
import { useChartTotals, useRefreshTotals } from '@/src/components/pay/payQueries';
import { TravelEstimateNote } from '@/src/components/pay/TravelEstimateNote';
import { useSummaryPages } from '@/src/components/pay/useSummaryPages';
import { Avatar } from '@/src/components/shared/Avatar';
import { Button } from '@/src/components/shared/Button';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { ListItem } from '@/src/components/shared/ListItem';
import { useSession } from '@/src/context/SessionContext';
import { Text } from '@/src/design-system/Text';
import { formatHours } from '@/src/domain/pay/formatPay';
import type { Period } from '@/src/domain/pay/period';
import { hasWork } from '@/src/domain/pay/timesheetEntry';
import { formatCount } from '@/src/domain/text/format';
import { sortByName } from '@/src/domain/text/search';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useRecords } from '@/src/hooks/useRecords';
import { fetchCarerSummaries, type CarerSummary } from '@/src/services/pay/summaryPages';

export function CarerSummaryList({
  period,
  onAddAdjustment,
}: {
  period: Period;
  onAddAdjustment: () => void;
}) {
  const { database } = useSession();
  const refreshTotals = useRefreshTotals();
  const directory = useRecords('staffDirectory');
  const staffIds = sortByName(directory, (member) => member.displayName).map((member) => member.id);
  const bars = useChartTotals(period);
  // In an empty period every page is empty, so paging would query every carer.
  const isEmptyPeriod = bars.data?.every((bar) => !hasWork(bar.totals)) ?? false;
  // The directory includes the user, so it is empty only until it has loaded.
  const canFetchPages = staffIds.length > 0 && !isEmptyPeriod;
  const pages = useSummaryPages<CarerSummary, number>(
    ['carers', period, staffIds, isEmptyPeriod],
    canFetchPages
      ? (startIndex) => fetchCarerSummaries(database, period, staffIds, startIndex ?? 0)
      : undefined,
  );
  const summaries = isEmptyPeriod ? [] : pages.data;
  if (!bars.data || !summaries) {
    return <QueryPlaceholder queries={[bars, pages]} skeleton={<HoursSkeleton />} />;
  }

  return (
    <CardList
      header={
        <>
          <HoursSummaryCard bars={bars.data} />
          <ExportNotices kind="payroll" endDate={period.endDate} />
          <PayLinks kind="payroll" />
        </>
      }
      items={summaries}
      getKey={(summary) => summary.staffId}
      renderItem={(summary) => <CarerSummaryItem summary={summary} period={period} />}
      emptyState={
        <EmptyState
          icon="clock"
          title="No hours on these dates"
          message="Each completed visit adds its time and travel here."
        />
      }
      footer={
        <>
          <Button variant="text" icon="plus" label="Add an adjustment" onPress={onAddAdjustment} />
          {!isEmptyPeriod && <TravelEstimateNote />}
        </>
      }
      isLoadingMore={pages.isLoadingMore}
      onEndReached={pages.loadMore}
      onRefresh={refreshTotals}
    />
  );
}

function CarerSummaryItem({
  summary: { staffId, totals },
  period,
}: {
  summary: CarerSummary;
  period: Period;
}) {
  const name = useGetStaffName()(staffId);
  return (
    <ListItem
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${formatCount(totals.visitCount, 'visit')} · ${formatHours(totals.travelMinutes)} travel`}
      trailing={<Text variant="section">{formatHours(totals.workedMinutes)}</Text>}
      onPress={() =>
        router.push({ pathname: `/timesheets/carers/${staffId}`, params: { ...period } })
      }
    />
  );
}
