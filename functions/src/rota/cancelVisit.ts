import type { Transaction } from 'firebase-admin/firestore';

import { CANCEL_VISIT, type SeriesEditOutput } from '@/src/domain/rota/rotaCallables';
import { createVisitEdit, getCancelledFields, isUpcoming } from '@/src/domain/rota/visitEdits';
import { endSeriesBefore } from '@/src/domain/rota/visitSeries';
import { getNextRevision } from '@/src/domain/schema/revision';
import { VISITS, type Visit } from '@/src/domain/visits/visit';
import { hasStarted } from '@/src/domain/visits/visitStatus';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { ManagerContext } from '../shared/context';
import { assertNoEditConflict, createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';
import { writeVisitChanges } from '../visits/writeVisitChanges';
import { readSeriesFromVisit, writeSeriesUpdates } from './seriesRecords';

export const cancelVisit = createManagerCallable(
  CANCEL_VISIT,
  ({ visitId, revision, scope, reason }, context) =>
    context.database.firestore.runTransaction(async (transaction) => {
      const visitRef = context.database.getCollection(VISITS).doc(visitId);
      const visit = requireEntity(await transaction.get(visitRef));
      if (hasStarted(visit.status)) {
        throw createRefusal('failed-precondition', `Visit ${visitId} is ${visit.status}`, {
          userMessage: 'This visit has started, so it can’t be cancelled.',
        });
      }
      assertNoEditConflict(visit, revision, context.managerId);

      const writeCancellation = scope === 'visit' ? cancelSingleVisit : cancelFollowingVisits;
      const output = await writeCancellation(transaction, context, visit, reason);
      writeAuditEvent(transaction, context, {
        category: 'visits',
        summary: scope === 'visit' ? 'Cancelled a visit' : 'Ended a recurring visit',
        clientId: visit.clientId,
        staffId: visit.carerId,
        visitId,
      });
      return output;
    }),
);

async function cancelSingleVisit(
  transaction: Transaction,
  context: ManagerContext,
  visit: Visit,
  reason: string | null,
): Promise<SeriesEditOutput> {
  const fields = { ...getCancelledFields(reason), isEditedIndividually: true };
  await writeVisitChanges(transaction, context, [
    createVisitEdit(visit, fields, context.managerId),
  ]);
  return { skippedCount: 0 };
}

async function cancelFollowingVisits(
  transaction: Transaction,
  context: ManagerContext,
  firstVisit: Visit,
  reason: string | null,
): Promise<SeriesEditOutput> {
  const { managerId, now } = context;
  const { series, seriesDate, laterVisits, skippedCount } = await readSeriesFromVisit(
    transaction,
    context,
    firstVisit,
  );
  const visits = [
    firstVisit,
    ...laterVisits.filter((visit) => isUpcoming(visit, now) && !visit.isEditedIndividually),
  ];

  await writeSeriesUpdates(transaction, context, [
    {
      series: { ...endSeriesBefore(series, seriesDate), ...getNextRevision(series, managerId) },
      changes: visits.map((visit) => createVisitEdit(visit, getCancelledFields(reason), managerId)),
    },
  ]);
  return { skippedCount };
}
