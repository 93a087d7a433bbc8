import { router } from 'expo-router';

import { formatPeriodWithYear, type Period } from '@/src/domain/pay/period';
import { formatCount } from '@/src/domain/text/format';
import type { QueryState } from '@/src/hooks/queryState';
import type { PendingSummary } from '@/src/services/firestore/queries/payTotals';

import { QueryPlaceholder } from '../data/QueryPlaceholder';
import { Card } from '../shared/Card';
import { IconCircle } from '../shared/IconCircle';
import { InlineMessage } from '../shared/InlineMessage';
import { ListItem } from '../shared/ListItem';
import { ListSkeleton } from '../shared/Skeleton';
import { getReviewRoute } from './payRoutes';
import { useReviewCount } from './useReviewCount';

/** Says what an export of `period` will include, and what it will leave out. */
export function PendingEntries({
  pending,
  period,
}: {
  pending: QueryState<PendingSummary>;
  period: Period;
}) {
  const reviewCount = useReviewCount(period.endDate);
  if (!pending.data)
    return <QueryPlaceholder queries={[pending]} skeleton={<ListSkeleton rowCount={1} />} />;

  const { entryCount, earliestDate } = pending.data;
  return (
    <>
      <Card>
        {earliestDate ? (
          <ListItem
            isCompact
            leading={<IconCircle icon="file-lines" tone="info" />}
            title={`${formatCount(entryCount, 'line')} ready`}
            subtitle={`${formatPeriodWithYear({ ...period, startDate: earliestDate })}\nVisits and adjustments not yet exported`}
          />
        ) : (
          <ListItem
            isCompact
            leading={<IconCircle icon="check" tone="success" />}
            title="Nothing new to export"
            subtitle="Earlier files can be shared again from Exports."
          />
        )}
      </Card>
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
