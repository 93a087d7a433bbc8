import type { Transaction } from 'firebase-admin/firestore';

import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { TIMESHEET_REVIEWS, type TimesheetReview } from '@/src/domain/pay/timesheetReview';

import type { OrgDatabase } from '../shared/database';
import { createRefusal } from '../shared/refusal';

/** Stores the decision and releases the review's line for export. Throws unless `review` is open. */
export function resolveReview(
  transaction: Transaction,
  database: OrgDatabase,
  review: TimesheetReview,
  status: 'accepted' | 'adjusted',
): void {
  if (review.status !== 'open') {
    throw createRefusal('failed-precondition', `Review ${review.id} has status ${review.status}`, {
      userMessage: `This visit has already been ${review.status}, so nothing was changed.`,
    });
  }
  transaction.set(database.getCollection(TIMESHEET_REVIEWS).doc(review.id), { ...review, status });
  if (review.kind === 'line') {
    transaction.update(database.getCollection(TIMESHEET_LINES).doc(review.visitId), {
      isUnderReview: false,
    });
  }
}
