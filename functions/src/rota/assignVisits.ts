import { max, min, subHours } from 'date-fns';
import { compact, differenceBy, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { AVAILABILITY, getAvailabilityRange } from '@/src/domain/availability/availability';
import { findTimeClashes } from '@/src/domain/rota/clashes';
import { ASSIGN_VISITS } from '@/src/domain/rota/rotaCallables';
import { MAX_VISIT_HOURS } from '@/src/domain/rota/visitDetails';
import { createVisitEdit, isEditable } from '@/src/domain/rota/visitEdits';
import { hasEditConflict } from '@/src/domain/schema/revision';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { ManagerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { getEntities, requireEntity } from '../shared/snapshots';
import { writeVisitChanges } from '../visits/writeVisitChanges';
import { readActiveCarer } from './rotaRecords';

const STALE_PROPOSAL = {
  userMessage: 'The rota has just changed, so nothing was assigned. Check it and try again.',
};

export const assignVisits = createManagerCallable(ASSIGN_VISITS, ({ assignments }, context) =>
  context.database.firestore.runTransaction(async (transaction) => {
    const { database, managerId, now } = context;
    const changes = await Promise.all(
      assignments.map(async ({ visitId, revision, carerId }) => {
        const visit = requireEntity(
          await transaction.get(database.getCollection(VISITS).doc(visitId)),
        );
        if (!isEditable(visit, now) || hasEditConflict(visit, revision, managerId)) {
          throw createRefusal(
            'aborted',
            `Visit ${visitId} changed after revision ${revision}`,
            STALE_PROPOSAL,
          );
        }
        return createVisitEdit(visit, { carerId, isEditedIndividually: true }, managerId);
      }),
    );
    const assignedVisits = compact(changes.map((change) => change.after));
    await Promise.all(
      uniq(assignments.map(({ carerId }) => carerId)).map((carerId) =>
        assertCarerIsFree(transaction, context, carerId, assignedVisits),
      ),
    );

    await writeVisitChanges(transaction, context, changes);
    for (const { id, clientId, carerId } of assignedVisits) {
      writeAuditEvent(transaction, context, {
        category: 'visits',
        summary: 'Arranged cover for a visit',
        clientId,
        staffId: carerId,
        visitId: id,
      });
    }
  }),
);

/** Throws if the carer has gained a visit or become unavailable during one of `assignedVisits`. */
async function assertCarerIsFree(
  transaction: Transaction,
  context: ManagerContext,
  carerId: string,
  assignedVisits: readonly Visit[],
): Promise<void> {
  const {
    database,
    organisation: { timeZone },
  } = context;
  const newVisits = assignedVisits.filter((visit) => visit.carerId === carerId);
  const start = min(newVisits.map((visit) => visit.scheduledStart));
  const end = max(newVisits.map((visit) => visit.scheduledEnd));

  const [visitsSnapshot, availabilitySnapshot] = await Promise.all([
    transaction.get(
      database
        .getCollection(VISITS)
        .where('carerId', '==', carerId)
        .where('scheduledStart', '>=', subHours(start, MAX_VISIT_HOURS))
        .where('scheduledStart', '<', end),
    ),
    transaction.get(
      database
        .getCollection(AVAILABILITY)
        .where('staffId', '==', carerId)
        .where('date', '>=', toLocalDate(start, timeZone))
        .where('date', '<=', toLocalDate(end, timeZone)),
    ),
    readActiveCarer(transaction, context, carerId),
  ]);

  const keptVisits = differenceBy(getEntities(visitsSnapshot), assignedVisits, (visit) => visit.id);
  const commitments = {
    visits: [...keptVisits.filter((visit) => visit.status !== 'cancelled'), ...newVisits],
    unavailableRanges: getEntities(availabilitySnapshot)
      .filter((entry) => entry.kind === 'unavailable')
      .map((entry) => getAvailabilityRange(entry, timeZone)),
  };
  const clashingVisit = newVisits.find((visit) => findTimeClashes(visit, commitments).length > 0);
  if (clashingVisit) {
    throw createRefusal(
      'aborted',
      `Staff ${carerId} is not free for visit ${clashingVisit.id}`,
      STALE_PROPOSAL,
    );
  }
}
