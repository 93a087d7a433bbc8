import { hasFieldValues } from '@/src/domain/rota/visitEdits';
import { toInstant } from '@/src/domain/time/zonedTime';
import { getDepartureError } from '@/src/domain/visit-records/attendanceTimes';
import { CLOSE_VISIT } from '@/src/domain/visit-records/visitRemedies';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { createManagerCallable } from '../shared/callable';
import { createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';
import { assertNoFieldError } from './remedyGuards';
import { writeRemedy } from './writeRemedy';

export const closeVisit = createManagerCallable(CLOSE_VISIT, (input, context) => {
  const { database, organisation, managerId, now } = context;
  const departedAt = toInstant(input.departureDate, input.departureTime, organisation.timeZone);
  const changedFields: Partial<Visit> = {
    status: 'completed',
    departedAt,
    managerEntry: { kind: 'closed', managerId, reason: input.reason },
  };

  return database.firestore.runTransaction(async (transaction) => {
    const visitRef = database.getCollection(VISITS).doc(input.visitId);
    const visit = requireEntity(await transaction.get(visitRef));
    if (hasFieldValues(visit, changedFields)) return;

    if (visit.status !== 'in_progress' || !visit.arrivedAt) {
      throw createRefusal('failed-precondition', `Visit ${visit.id} has status ${visit.status}`, {
        userMessage: 'This visit is not in progress, so there is nothing to close.',
      });
    }
    assertNoFieldError(
      'departureTime',
      getDepartureError(visit, { start: visit.arrivedAt, end: departedAt }, now),
    );

    await writeRemedy(transaction, context, {
      visit,
      changedFields,
      resolvedCategories: ['carer_overdue'],
      resolutionNote: `The visit was closed: ${input.reason}`,
      auditSummary: 'Closed a visit that was not ended',
    });
  });
});
