import type { Transaction } from 'firebase-admin/firestore';

import { CREATE_VISIT, type VisitPlan } from '@/src/domain/rota/rotaCallables';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import type { SeriesDetails } from '@/src/domain/rota/visitSeries';
import { getNextRevision } from '@/src/domain/schema/revision';
import { VISITS, visitSchema } from '@/src/domain/visits/visit';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { ManagerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { writeVisitChanges } from '../visits/writeVisitChanges';
import { writeNewSeries } from './createSeries';
import { assertEndsInFuture, assertNotPaused } from './planChecks';
import { readActiveCarer, readActiveClient } from './rotaRecords';

export const createVisit = createManagerCallable(CREATE_VISIT, (plan, context) =>
  context.database.firestore.runTransaction((transaction) => {
    const { date, recurrence, ...details } = plan;
    return recurrence
      ? writeRecurringVisit(transaction, context, { ...details, ...recurrence, startDate: date })
      : writeSingleVisit(transaction, context, plan);
  }),
);

async function writeSingleVisit(
  transaction: Transaction,
  context: ManagerContext,
  plan: VisitPlan & { id: string },
): Promise<void> {
  const { database, organisation, managerId, now } = context;
  const { id, clientId, carerId, date, tasks } = plan;
  const isRepeatedRequest = (await transaction.get(database.getCollection(VISITS).doc(id))).exists;
  if (isRepeatedRequest) return;

  const schedule = getPlannedSchedule(date, plan, organisation.timeZone);
  assertEndsInFuture(schedule, now);
  assertNotPaused(await readActiveClient(transaction, context, clientId), date);
  if (carerId) await readActiveCarer(transaction, context, carerId);

  const revision = getNextRevision(undefined, managerId);
  const visit = visitSchema.parse({ id, clientId, carerId, tasks, ...schedule, ...revision });
  await writeVisitChanges(transaction, context, [{ before: null, after: visit }]);
  writeAuditEvent(transaction, context, {
    category: 'visits',
    summary: 'Planned a visit',
    clientId,
    staffId: carerId,
    visitId: id,
  });
}

async function writeRecurringVisit(
  transaction: Transaction,
  context: ManagerContext,
  details: SeriesDetails,
): Promise<void> {
  const [update] = await writeNewSeries(transaction, context, [details]);
  const isRepeatedRequest = update === undefined;
  if (isRepeatedRequest) return;

  if (update.changes.length === 0) {
    throw createRefusal('failed-precondition', `Series ${details.id} has no future occurrence`, {
      userMessage: 'None of these days falls before the last day. Choose a later last day.',
      field: 'recurrence.endDate',
    });
  }
  writeAuditEvent(transaction, context, {
    category: 'visits',
    summary: 'Planned a recurring visit',
    clientId: details.clientId,
    staffId: details.carerId,
  });
}
