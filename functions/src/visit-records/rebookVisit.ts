import { startOfMinute } from 'date-fns';

import { CLIENTS } from '@/src/domain/clients/client';
import { getNextRevision } from '@/src/domain/schema/revision';
import { STAFF } from '@/src/domain/staff/staff';
import { getExpectedDeparture } from '@/src/domain/visit-records/attendanceTimes';
import { getRebookRestriction } from '@/src/domain/visit-records/remedyRestrictions';
import { REBOOK_VISIT } from '@/src/domain/visit-records/visitRemedies';
import { toVisitSchedule, VISITS, visitSchema } from '@/src/domain/visits/visit';

import { createManagerCallable } from '../shared/callable';
import { requireEntity } from '../shared/snapshots';
import { assertNoRestriction } from './remedyGuards';
import { writeRemedy } from './writeRemedy';

export const rebookVisit = createManagerCallable(REBOOK_VISIT, (input, context) => {
  const { database, organisation, managerId, now } = context;
  const visits = database.getCollection(VISITS);

  return database.firestore.runTransaction(async (transaction) => {
    const visit = requireEntity(await transaction.get(visits.doc(input.visitId)));
    const isRepeatedRequest = visit.rebookedAsVisitId === input.newVisitId;
    if (isRepeatedRequest) return;
    assertNoRestriction(visit, getRebookRestriction(visit, now));

    const [carer, client, existingVisit] = await Promise.all([
      transaction.get(database.getCollection(STAFF).doc(input.carerId)).then(requireEntity),
      transaction.get(database.getCollection(CLIENTS).doc(visit.clientId)).then(requireEntity),
      transaction.get(visits.doc(input.newVisitId)),
    ]);
    assertNoRestriction(visit, carer.active ? null : 'This carer’s account is not active');
    assertNoRestriction(visit, client.archived ? 'This client has been archived' : null);
    assertNoRestriction(visit, existingVisit.exists ? 'The new visit already exists' : null);

    const start = startOfMinute(now);
    const end = getExpectedDeparture(visit, start);
    await writeRemedy(transaction, context, {
      visit,
      changedFields: { status: 'missed', rebookedAsVisitId: input.newVisitId },
      newVisit: visitSchema.parse({
        id: input.newVisitId,
        clientId: client.id,
        carerId: carer.id,
        tasks: visit.tasks,
        rebookedFromVisitId: visit.id,
        ...toVisitSchedule({ start, end }, organisation.timeZone),
        ...getNextRevision(undefined, managerId),
      }),
      resolvedCategories: ['cannot_start', 'visit_missed'],
      resolutionNote: 'The visit was rebooked to start straight away.',
      auditSummary: 'Rebooked a missed visit',
    });
  });
});
