import { useSession } from '@/src/context/SessionContext';
import { isOverrunning } from '@/src/domain/pay/timesheetReview';
import type { LocalDate } from '@/src/domain/schema/fields';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { useNow } from '@/src/hooks/useNow';
import { countOpenReviews } from '@/src/services/firestore/queries/payTotals';

import { TOTALS_QUERY_KEY } from './payQueries';
import { useInProgressReviews } from './useInProgressReviews';

/** A visit in progress counts only once it overruns, because some are under way at any time of day. */
export function useReviewCount(endDate: LocalDate): number {
  const { database } = useSession();
  const now = useNow(60_000);
  const inProgressReviews = useInProgressReviews(endDate).data ?? [];
  const openCount = useFetchedData({
    queryKey: [TOTALS_QUERY_KEY, 'openReviews', endDate],
    queryFn: () => countOpenReviews(database, endDate),
  });
  return (
    (openCount.data ?? 0) + inProgressReviews.filter((review) => isOverrunning(review, now)).length
  );
}
