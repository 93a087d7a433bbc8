import {
  createReview,
  getReviewId,
  TIMESHEET_REVIEWS,
  type ReviewKey,
} from '@/src/domain/pay/timesheetReview';
import { parseRejectedRequest, type ActionReceipt } from '@/src/domain/sync/actionReceipt';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { getPlannedMinutes, VISITS } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';

/**
 * Merges a rejected action into the one review of its visit and carer. The result is the same in
 * whichever order, and however often, the receipts arrive.
 */
export async function writeRejectionReview(
  { database, organisation }: OrgContext,
  receipt: ActionReceipt,
): Promise<void> {
  const { visitId, staffId, rejectionReason, createdAt } = receipt;
  if (!visitId || !rejectionReason) return;

  const request = parseRejectedRequest(receipt);
  const date = toLocalDate(createdAt, organisation.timeZone);
  const key: ReviewKey = { kind: 'rejection', visitId, staffId };
  const reviewRef = database.getCollection(TIMESHEET_REVIEWS).doc(getReviewId(key));
  // The visit is missing if its client has been erased.
  const visit = (await database.getCollection(VISITS).doc(visitId).get()).data();
  const newReview = createReview({
    ...key,
    date,
    rejectionReason,
    clientId: visit?.clientId ?? null,
    plannedMinutes: visit ? getPlannedMinutes(visit) : 0,
    arrivedAt: null,
    departedAt: null,
  });

  await database.firestore.runTransaction(async (transaction) => {
    const review = (await transaction.get(reviewRef)).data() ?? newReview;
    transaction.set(reviewRef, {
      ...review,
      ...(request?.kind === 'startVisit' && { arrivedAt: createdAt, date, rejectionReason }),
      ...(request?.kind === 'endVisit' && { departedAt: request.payload.departedAt }),
    });
  });
}
