import { sumBy } from 'es-toolkit/math/sumBy';
import { router } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { ExportNotices } from '@/src/components/pay/ExportNotices';
import { PayLinks } from '@/src/components/pay/PayLinks';
import { TOTALS_QUERY_KEY, useRates, useRefreshTotals } from '@/src/components/pay/payQueries';
import { useSummaryPages } from '@/src/components/pay/useSummaryPages';
import { Avatar } from '@/src/components/shared/Avatar';
import { CardList } from '@/src/components/shared/CardList';
import { Chip } from '@/src/components/shared/Chip';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { ListItem } from '@/src/components/shared/ListItem';
import { useSession } from '@/src/context/SessionContext';
import { Text } from '@/src/design-system/Text';
import type { Client } from '@/src/domain/clients/client';
import type { ClientSummary } from '@/src/domain/pay/clientSummary';
import { formatHours } from '@/src/domain/pay/formatPay';
import { formatMoney } from '@/src/domain/pay/money';
import type { Period } from '@/src/domain/pay/period';
import { CHARGE_RATES } from '@/src/domain/pay/rates';
import { hasWork } from '@/src/domain/pay/timesheetEntry';
import { formatCount } from '@/src/domain/text/format';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { fetchInvoicingTotals } from '@/src/services/firestore/queries/payTotals';
import { fetchClientSummaries } from '@/src/services/pay/summaryPages';

import { InvoicingSummaryCard } from './InvoicingSummaryCard';

export function ClientSummaryList({ period }: { period: Period }) {
  const { database } = useSession();
  const refreshTotals = useRefreshTotals();
  const ratesQuery = useRates(CHARGE_RATES);
  const overview = useFetchedData({
    queryKey: [TOTALS_QUERY_KEY, 'invoicing', period],
    queryFn: () => fetchInvoicingTotals(database, period),
  });
  const rates = ratesQuery.data;
  // In an empty period every page is empty, so paging would query every client.
  const isEmptyPeriod = overview.data !== undefined && !hasWork(overview.data.totals);
  const pages = useSummaryPages<ClientSummary, Client>(
    ['clients', period, rates, isEmptyPeriod],
    rates && !isEmptyPeriod
      ? (cursor) => fetchClientSummaries(database, period, rates, cursor)
      : undefined,
  );
  const summaries = isEmptyPeriod ? [] : pages.data;
  if (!overview.data || !summaries)
    return <QueryPlaceholder queries={[ratesQuery, overview, pages]} />;

  const isTotalKnown = !pages.hasMore && summaries.every((summary) => summary.amountPence !== null);
  const totalPence = isTotalKnown ? sumBy(summaries, (summary) => summary.amountPence ?? 0) : null;
  return (
    <CardList
      header={
        <>
          {!isEmptyPeriod && <InvoicingSummaryCard {...overview.data} totalPence={totalPence} />}
          <ExportNotices kind="invoice" endDate={period.endDate} />
          <PayLinks kind="invoice" />
        </>
      }
      items={summaries}
      getKey={(summary) => summary.client.id}
      renderItem={(summary) => <ClientSummaryItem {...summary} />}
      emptyState={
        <EmptyState
          icon="file-invoice"
          title="No visits on these dates"
          message="Each completed visit is added to its client’s total here."
        />
      }
      isLoadingMore={pages.isLoadingMore}
      onEndReached={pages.loadMore}
      onRefresh={refreshTotals}
    />
  );
}

function ClientSummaryItem({ client, visitCount, chargedMinutes, amountPence }: ClientSummary) {
  return (
    <ListItem
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={`${formatCount(visitCount, 'visit')} · ${formatHours(chargedMinutes)}`}
      trailing={
        amountPence === null ? (
          <Chip tone="warning" label="No charge set" />
        ) : (
          <Text variant="section">{formatMoney(amountPence)}</Text>
        )
      }
      onPress={() => router.push(`/visit-records?clientId=${client.id}`)}
    />
  );
}
