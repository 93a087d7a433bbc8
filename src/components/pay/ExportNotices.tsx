import { router } from 'expo-router';

import { useSession } from '@/src/context/SessionContext';
import { formatReviewCount } from '@/src/domain/pay/formatPay';
import type { ExportKind } from '@/src/domain/pay/payExport';
import type { LocalDate } from '@/src/domain/schema/fields';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { buildExportsQuery } from '@/src/services/firestore/queries/pay';
import { limitQuery } from '@/src/services/firestore/queryOperations';

import { InlineMessage } from '../shared/InlineMessage';
import { getExportRoute, getReviewRoute } from './payRoutes';
import { useReviewCount } from './useReviewCount';

/** Shows what to do before an export up to `endDate`: finish the last one, and check visits. */
export function ExportNotices({ kind, endDate }: { kind: ExportKind; endDate: LocalDate }) {
  const { database } = useSession();
  const reviewCount = useReviewCount(endDate);
  const latestExport = useLiveQuery(limitQuery(buildExportsQuery(database, kind), 1)).data?.[0];

  return (
    <>
      {latestExport && !latestExport.isComplete && (
        <InlineMessage
          tone="info"
          message="An export hasn’t finished"
          action={{ label: 'Finish', onPress: () => router.push(getExportRoute(latestExport)) }}
        />
      )}
      {reviewCount > 0 && (
        <InlineMessage
          tone="warning"
          icon="flag"
          message={formatReviewCount(reviewCount)}
          action={{ label: 'Review', onPress: () => router.push(getReviewRoute(endDate)) }}
        />
      )}
    </>
  );
}
