import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { CLIENTS } from '@/src/domain/clients/client';
import {
  estimateTravel,
  NO_TRAVEL,
  type TravelEstimate,
  type TravelSettings,
} from '@/src/domain/geo/travel';
import { createTimesheetLine, TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import {
  createReview,
  getLineFlags,
  getReviewId,
  TIMESHEET_REVIEWS,
} from '@/src/domain/pay/timesheetReview';
import { getTravelSettings } from '@/src/domain/staff/profile';
import { STAFF } from '@/src/domain/staff/staff';
import { isValidPreviousVisit } from '@/src/domain/visits/previousVisit';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import type { OrgDatabase } from '../shared/database';
import { requireEntity } from '../shared/snapshots';
import { readPreviousVisit } from '../visits/readPreviousVisit';

/** Creates the timesheet line of a completed visit, and its review if it needs one. Idempotent. */
export async function writeTimesheetLine(
  { database, organisation }: OrgContext,
  visit: Visit,
): Promise<void> {
  if (!visit.carerId) throw new Error(`Completed visit ${visit.id} has no carerId`);

  const staff = requireEntity(await database.getCollection(STAFF).doc(visit.carerId).get());
  const settings = getTravelSettings({ staff, organisation });
  const travel = await readPaidTravel(database, visit, settings);
  const line = createTimesheetLine(
    visit,
    { ...travel, travelMode: staff.travelMode },
    organisation.timeZone,
  );

  await database.firestore.runTransaction(async (transaction) => {
    const lineRef = database.getCollection(TIMESHEET_LINES).doc(line.id);
    if ((await transaction.get(lineRef)).exists) return;

    const flags = getLineFlags(visit, line, await isCompletedTwice(transaction, database, visit));
    const isUnderReview = flags.length > 0;
    const reviews = database.getCollection(TIMESHEET_REVIEWS);
    if (isUnderReview) {
      const review = createReview({ ...line, kind: 'line', flags });
      transaction.set(reviews.doc(review.id), review);
    }
    transaction.delete(reviews.doc(getReviewId({ ...line, kind: 'in_progress' })));
    transaction.create(lineRef, { ...line, isUnderReview });
    transaction.update(database.getCollection(VISITS).doc(visit.id), {
      travelMeters: travel.meters,
      travelSeconds: travel.seconds,
    });
  });
}

/** Reads lines, not visits, so that only the second of an original and its rebooking is flagged. */
async function isCompletedTwice(
  transaction: Transaction,
  database: OrgDatabase,
  visit: Visit,
): Promise<boolean> {
  const lines = await Promise.all(
    compact([visit.rebookedFromVisitId, visit.rebookedAsVisitId]).map((visitId) =>
      transaction.get(database.getCollection(TIMESHEET_LINES).doc(visitId)),
    ),
  );
  return lines.some((line) => line.exists);
}

/** The journey to the first visit of the day is commuting and counts zero. */
async function readPaidTravel(
  database: OrgDatabase,
  visit: Visit,
  settings: TravelSettings,
): Promise<TravelEstimate> {
  const { previousVisitId, arrivedAt } = visit;
  if (!previousVisitId || !arrivedAt) return NO_TRAVEL;

  const reportedVisit = (await database.getCollection(VISITS).doc(previousVisitId).get()).data();
  // An offline phone can report a visit whose start is later rejected.
  const previousVisit =
    reportedVisit && isValidPreviousVisit(reportedVisit, visit, arrivedAt)
      ? reportedVisit
      : await readPreviousVisit(database, visit, arrivedAt);
  if (!previousVisit) return NO_TRAVEL;

  const clients = database.getCollection(CLIENTS);
  const [origin, destination] = await Promise.all([
    clients.doc(previousVisit.clientId).get(),
    clients.doc(visit.clientId).get(),
  ]);
  return estimateTravel(requireEntity(origin), requireEntity(destination), settings);
}
