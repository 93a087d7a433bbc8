import { router } from 'expo-router';

import type { ExportKind } from '@/src/domain/pay/payExport';
import { formatPeriodWithYear, type Period } from '@/src/domain/pay/period';
import { formatCount } from '@/src/domain/text/format';
import type { QueryState } from '@/src/hooks/queryState';
import type { PendingSummary } from '@/src/services/firestore/queries/payTotals';

import { QueryPlaceholder } from '../data/QueryPlaceholder';
import { Card } from '../shared/Card';
import { EmptyState } from '../shared/EmptyState';
import { IconCircle } from '../shared/IconCircle';
import { InlineMessage } from '../shared/InlineMessage';
import { ListItem } from '../shared/ListItem';
import { ListSkeleton } from '../shared/Skeleton';
import { getExportListRoute, getReviewRoute } from './payRoutes';
import { useReviewCount } from './useReviewCount';

interface PendingEntriesProps {
  kind: ExportKind;
  pending: QueryState<PendingSummary>;
  period: Period;
}

/** Says what an export of `period` will include, and what it will leave out. */
export function PendingEntries({ kind, pending, period }: PendingEntriesProps) {
  const reviewCount = useReviewCount(period.endDate);
  if (!pending.data)
    return <QueryPlaceholder queries={[pending]} skeleton={<ListSkeleton rowCount={1} />} />;

  const { entryCount, earliestDate } = pending.data;
  return (
    <>
      {earliestDate ? (
        <Card>
          <ListItem
            isCompact
            leading={<IconCircle icon="file-lines" tone="info" />}
            title={`${formatCount(entryCount, 'line')} ready`}
            subtitle={`${formatPeriodWithYear({ ...period, startDate: earliestDate })}\nVisits and adjustments not yet exported`}
          />
        </Card>
      ) : (
        <EmptyState
          icon="file-lines"
          title="Nothing new to export"
          message="Completed visits appear here until they are exported."
          action={{ label: 'See exports', onPress: () => router.push(getExportListRoute(kind)) }}
        />
      )}
      {reviewCount > 0 && (
        <InlineMessage
          tone="warning"
          icon="flag"
          message={`${formatCount(reviewCount, 'unchecked visit')} will be left for a later export`}
          action={{ label: 'Review', onPress: () => router.push(getReviewRoute(period.endDate)) }}
        />
      )}
    </>
  );
}
