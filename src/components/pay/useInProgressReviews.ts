import { compact } from 'es-toolkit/array/compact';

import { useSession } from '@/src/context/SessionContext';
import { createInProgressReview, type TimesheetReview } from '@/src/domain/pay/timesheetReview';
import type { LocalDate } from '@/src/domain/schema/fields';
import type { QueryState } from '@/src/hooks/queryState';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useTimeZone } from '@/src/hooks/useProfile';
import { buildVisitsInProgressQuery } from '@/src/services/firestore/queries/liveBoard';
import { buildAcceptedInProgressQuery } from '@/src/services/firestore/queries/pay';

/** Returns the visits that began by `endDate`, have not ended, and that no manager has accepted. */
export function useInProgressReviews(endDate: LocalDate): QueryState<TimesheetReview[]> {
  const { database } = useSession();
  const timeZone = useTimeZone();
  const visits = useLiveQuery(buildVisitsInProgressQuery(database));
  const acceptedReviews = useLiveQuery(buildAcceptedInProgressQuery(database));
  if (!acceptedReviews.data) return acceptedReviews;

  const acceptedIds = new Set(acceptedReviews.data.map((review) => review.id));
  const reviews = visits.data?.map((visit) => createInProgressReview(visit, timeZone));
  return {
    ...visits,
    data:
      reviews && compact(reviews).filter(({ id, date }) => date <= endDate && !acceptedIds.has(id)),
  };
}
