import { hasFieldValues } from '@/src/domain/rota/visitEdits';
import { STAFF } from '@/src/domain/staff/staff';
import { toInstant, type TimeRange } from '@/src/domain/time/zonedTime';
import {
  getArrivalError,
  getDepartureError,
  getExpectedDeparture,
} from '@/src/domain/visit-records/attendanceTimes';
import { getAttendanceRestriction } from '@/src/domain/visit-records/remedyRestrictions';
import { RECORD_ATTENDANCE } from '@/src/domain/visit-records/visitRemedies';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { createManagerCallable } from '../shared/callable';
import { requireEntity } from '../shared/snapshots';
import { readPreviousVisit } from '../visits/readPreviousVisit';
import { readPairedVisit } from './readPairedVisit';
import { assertNoFieldError, assertNoRestriction } from './remedyGuards';
import { writeRemedy } from './writeRemedy';

export const recordAttendance = createManagerCallable(RECORD_ATTENDANCE, (input, context) => {
  const { database, organisation, managerId, now } = context;
  const arrivedAt = toInstant(input.arrivalDate, input.arrivalTime, organisation.timeZone);
  const departedAt = toInstant(input.departureDate, input.departureTime, organisation.timeZone);
  const attendance: Partial<Visit> = {
    status: 'completed',
    carerId: input.carerId,
    arrivedAt,
    departedAt,
    managerEntry: { kind: 'attendance_recorded', managerId, reason: input.reason },
  };

  return database.firestore.runTransaction(async (transaction) => {
    const visitRef = database.getCollection(VISITS).doc(input.visitId);
    const visit = requireEntity(await transaction.get(visitRef));
    if (hasFieldValues(visit, attendance)) return;

    requireEntity(await transaction.get(database.getCollection(STAFF).doc(input.carerId)));
    assertNoRestriction(visit, getAttendanceRestriction(visit, now));
    assertNoFieldError('arrivalTime', getArrivalError(visit, arrivedAt));
    assertNoFieldError(
      'departureTime',
      getDepartureError(visit, { start: arrivedAt, end: departedAt }, now),
    );

    // Unlike a plan, a record is refused only if it would pay one carer twice for the same time.
    const partner = await readPairedVisit(transaction, database, visit);
    if (partner?.carerId === input.carerId) {
      assertNoRestriction(
        visit,
        getOverlapRestriction(partner, { start: arrivedAt, end: departedAt }),
      );
    }

    const previousVisit = await readPreviousVisit(database, { ...visit, ...attendance }, arrivedAt);
    await writeRemedy(transaction, context, {
      visit,
      changedFields: { ...attendance, previousVisitId: previousVisit?.id ?? null },
      resolvedCategories: ['cannot_start', 'visit_missed'],
      resolutionNote: `Attendance was recorded: ${input.reason}`,
      auditSummary: 'Recorded attendance without GPS',
    });
  });
});

function getOverlapRestriction(partner: Visit, attendance: TimeRange): string | null {
  if (!partner.arrivedAt) return null;
  const departedAt = partner.departedAt ?? getExpectedDeparture(partner, partner.arrivedAt);
  return partner.arrivedAt < attendance.end && departedAt > attendance.start
    ? 'They are already recorded as the other carer at these times. Choose someone else.'
    : null;
}
