import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { ADD_TIMESHEET_ADJUSTMENT } from '@/src/domain/pay/payCallables';
import {
  getPlannedMinutesChange,
  sumChargeableMinutes,
  TIMESHEET_ADJUSTMENTS,
  timesheetAdjustmentSchema,
  toSignedQuantities,
  type AdjustmentInput,
} from '@/src/domain/pay/timesheetAdjustment';
import {
  sumQuantities,
  type Quantities,
  type TimesheetEntry,
} from '@/src/domain/pay/timesheetEntry';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import {
  getReviewId,
  TIMESHEET_REVIEWS,
  type TimesheetReview,
} from '@/src/domain/pay/timesheetReview';
import { STAFF } from '@/src/domain/staff/staff';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { OrgContext } from '../shared/context';
import type { OrgDatabase } from '../shared/database';
import { createRefusal } from '../shared/refusal';
import { getEntities, requireEntity } from '../shared/snapshots';
import { resolveReview } from './resolveReview';

/** Screens round to 0.1 miles, so deducting the figure shown can exceed the stored one by this. */
const MILEAGE_ROUNDING_METERS = 81;

interface AdjustedVisit extends Pick<TimesheetEntry, 'clientId' | 'date' | 'plannedMinutes'> {
  /** The carer's line for the visit, if they have one, and their earlier adjustments to it. */
  entries: TimesheetEntry[];
  review: TimesheetReview | null;
}

export const addTimesheetAdjustment = createManagerCallable(
  ADD_TIMESHEET_ADJUSTMENT,
  (input, context) => {
    const { database, managerId, now } = context;
    const { id, staffId, visitId, reason } = input;
    const quantities = toSignedQuantities(input);

    return database.firestore.runTransaction(async (transaction) => {
      const adjustmentRef = database.getCollection(TIMESHEET_ADJUSTMENTS).doc(id);
      if ((await transaction.get(adjustmentRef)).exists) return;

      const staff = requireEntity(
        await transaction.get(database.getCollection(STAFF).doc(staffId)),
      );
      const visit = visitId ? await readAdjustedVisit(transaction, database, visitId, input) : null;
      if (visit) assertNoNegativeTotal([...visit.entries, quantities]);
      else assertNotFutureDate(context, input.date);

      const clientId = visit?.clientId ?? null;
      const isChargeable =
        input.isChargeable && clientId !== null && quantities.workedMinutes !== 0;
      if (visit && isChargeable) assertNoNegativeCharge(visit.entries, quantities.workedMinutes);

      const adjustment = timesheetAdjustmentSchema.parse({
        ...quantities,
        id,
        staffId,
        visitId,
        clientId,
        isChargeable,
        reason,
        date: visit?.date ?? input.date,
        plannedMinutes:
          visit && isChargeable
            ? getPlannedMinutesChange(visit.entries, quantities.workedMinutes, visit.plannedMinutes)
            : 0,
        travelMode: visit?.entries[0]?.travelMode ?? staff.travelMode,
        authorId: managerId,
        createdAt: now,
      });

      if (visit?.review) resolveReview(transaction, database, visit.review, 'adjusted');
      transaction.create(adjustmentRef, adjustment);
      writeAuditEvent(transaction, context, {
        category: 'pay',
        summary: 'Adjusted a timesheet',
        staffId,
        clientId,
        visitId,
      });
    });
  },
);

/** Reads the line and the review, not the visit, which may have been removed from the rota. */
async function readAdjustedVisit(
  transaction: Transaction,
  database: OrgDatabase,
  visitId: string,
  { staffId, reviewKind }: AdjustmentInput,
): Promise<AdjustedVisit> {
  const reviewRef =
    reviewKind &&
    database
      .getCollection(TIMESHEET_REVIEWS)
      .doc(getReviewId({ kind: reviewKind, visitId, staffId }));
  const review = reviewRef && requireEntity(await transaction.get(reviewRef));
  const lineSnapshot = await transaction.get(database.getCollection(TIMESHEET_LINES).doc(visitId));
  const adjustments = getEntities(
    await transaction.get(
      database.getCollection(TIMESHEET_ADJUSTMENTS).where('visitId', '==', visitId),
    ),
  );

  const { clientId, date, plannedMinutes } = review ?? requireEntity(lineSnapshot);
  const entries = compact([lineSnapshot.data(), ...adjustments]).filter(
    (entry) => entry.staffId === staffId,
  );
  return { clientId, date, plannedMinutes, entries, review };
}

function assertNoNegativeTotal(quantities: readonly Quantities[]): void {
  const totals = sumQuantities(quantities);
  const { workedMinutes, travelMinutes, travelMeters } = totals;
  if (workedMinutes >= 0 && travelMinutes >= 0 && travelMeters >= -MILEAGE_ROUNDING_METERS) return;

  throw createRefusal(
    'failed-precondition',
    `The visit's totals would be ${JSON.stringify(totals)}`,
    {
      userMessage: 'That deducts more than this visit has on the timesheet.',
    },
  );
}

function assertNoNegativeCharge(entries: readonly TimesheetEntry[], workedMinutes: number): void {
  const chargeableMinutes = sumChargeableMinutes(entries) + workedMinutes;
  if (workedMinutes > 0 || chargeableMinutes >= 0) return;

  throw createRefusal('failed-precondition', `chargeableMinutes would be ${chargeableMinutes}`, {
    userMessage:
      'That deducts more than the client is charged for. Turn off “Apply to the client’s invoice”.',
  });
}

function assertNotFutureDate({ organisation, now }: OrgContext, date: string): void {
  if (date <= toLocalDate(now, organisation.timeZone)) return;

  throw createRefusal('invalid-argument', `date ${date} is in the future`, {
    userMessage: 'Choose today or an earlier day.',
    field: 'date',
  });
}
