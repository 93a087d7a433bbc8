import { startOfMinute } from 'date-fns';

import { getNextRevision } from '@/src/domain/schema/revision';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { getExpectedDeparture } from '@/src/domain/visit-records/attendanceTimes';
import { getRebookRestriction } from '@/src/domain/visit-records/remedyRestrictions';
import { REBOOK_VISIT } from '@/src/domain/visit-records/visitRemedies';
import { toVisitSchedule, VISITS, visitSchema } from '@/src/domain/visits/visit';

import { assertDistinctCarers, assertNotPaused } from '../rota/planChecks';
import { readActiveCarer, readActiveClient } from '../rota/rotaRecords';
import { createManagerCallable } from '../shared/callable';
import { requireEntity } from '../shared/snapshots';
import { readPairedVisit } from './readPairedVisit';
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

    const [carer, client, partner, existingVisit] = await Promise.all([
      readActiveCarer(transaction, context, input.carerId),
      readActiveClient(transaction, context, visit.clientId),
      readPairedVisit(transaction, database, visit),
      transaction.get(visits.doc(input.newVisitId)),
    ]);
    assertNoRestriction(visit, existingVisit.exists ? 'The new visit already exists' : null);
    assertDistinctCarers(carer.id, partner?.carerId ?? null);
    assertNotPaused(client, toLocalDate(now, organisation.timeZone));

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
