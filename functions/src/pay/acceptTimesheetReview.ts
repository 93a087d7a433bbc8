import type { Transaction } from 'firebase-admin/firestore';

import { ACCEPT_TIMESHEET_REVIEW } from '@/src/domain/pay/payCallables';
import {
  createInProgressReview,
  getReviewId,
  TIMESHEET_REVIEWS,
  type ReviewKey,
  type TimesheetReview,
} from '@/src/domain/pay/timesheetReview';
import { VISITS } from '@/src/domain/visits/visit';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { OrgContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';
import { resolveReview } from './resolveReview';

export const acceptTimesheetReview = createManagerCallable(
  ACCEPT_TIMESHEET_REVIEW,
  (key, context) =>
    context.database.firestore.runTransaction(async (transaction) => {
      const review = await readReview(transaction, context, key);
      if (review.status === 'accepted') return;

      const { staffId, clientId, visitId } = review;
      resolveReview(transaction, context.database, review, 'accepted');
      writeAuditEvent(transaction, context, {
        category: 'pay',
        summary: 'Accepted a visit as recorded',
        staffId,
        clientId,
        visitId,
      });
    }),
);

async function readReview(
  transaction: Transaction,
  { database, organisation }: OrgContext,
  key: ReviewKey,
): Promise<TimesheetReview> {
  const snapshot = await transaction.get(
    database.getCollection(TIMESHEET_REVIEWS).doc(getReviewId(key)),
  );
  if (snapshot.exists || key.kind !== 'in_progress') return requireEntity(snapshot);

  const visit = requireEntity(
    await transaction.get(database.getCollection(VISITS).doc(key.visitId)),
  );
  const review = createInProgressReview(visit, organisation.timeZone);
  if (!review) {
    throw createRefusal('failed-precondition', `Visit ${visit.id} has status ${visit.status}`, {
      userMessage: 'This visit is no longer in progress.',
    });
  }
  return review;
}
