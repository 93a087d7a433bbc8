import { router } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { getExportRoute } from '@/src/components/pay/payRoutes';
import { CardList } from '@/src/components/shared/CardList';
import { Chip } from '@/src/components/shared/Chip';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import type { ExportKind, PayExport } from '@/src/domain/pay/payExport';
import { formatPeriodWithYear } from '@/src/domain/pay/period';
import { formatCount, preventLineBreaks } from '@/src/domain/text/format';
import { useFormatByline } from '@/src/hooks/useFormatByline';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { buildExportsQuery } from '@/src/services/firestore/queries/pay';

export function PayrollExportListScreen() {
  return <ExportListScreen kind="payroll" title="Payroll exports" />;
}

export function InvoiceExportListScreen() {
  return <ExportListScreen kind="invoice" title="Invoice exports" />;
}

function ExportListScreen({ kind, title }: { kind: ExportKind; title: string }) {
  const { database } = useSession();
  const payExports = usePagedQuery(buildExportsQuery(database, kind));
  return (
    <Screen isScrollable={false} title={title}>
      <CardList
        items={payExports.data ?? []}
        getKey={(payExport) => payExport.id}
        renderItem={(payExport) => <ExportItem payExport={payExport} />}
        emptyState={
          payExports.data ? (
            <EmptyState
              icon="file-lines"
              title="No exports yet"
              message="Each export is kept here, so you can share the same files again."
            />
          ) : (
            <QueryPlaceholder queries={[payExports]} />
          )
        }
        isLoadingMore={payExports.isLoadingMore}
        onEndReached={payExports.loadMore}
      />
    </Screen>
  );
}

function ExportItem({ payExport }: { payExport: PayExport }) {
  const formatByline = useFormatByline();
  const { period, entryCount, isComplete, createdAt, authorId } = payExport;
  return (
    <ListItem
      leading={<IconCircle icon="file-lines" tone={isComplete ? 'success' : 'warning'} />}
      title={preventLineBreaks(formatPeriodWithYear(period))}
      subtitle={`${formatCount(entryCount, 'line')}\n${formatByline({ recordedAt: createdAt, authorId })}`}
      trailing={!isComplete && <Chip tone="warning" label="Unfinished" />}
      hasChevron
      onPress={() => router.push(getExportRoute(payExport))}
    />
  );
}
