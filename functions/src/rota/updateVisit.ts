import type { Transaction } from 'firebase-admin/firestore';

import type { Client } from '@/src/domain/clients/client';
import {
  UPDATE_VISIT,
  type SeriesEditOutput,
  type VisitPlan,
} from '@/src/domain/rota/rotaCallables';
import { reconcileVisits } from '@/src/domain/rota/seriesVisits';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import { createVisitEdit, getMovedFields } from '@/src/domain/rota/visitEdits';
import { changeRecurrence, type Recurrence } from '@/src/domain/rota/visitSeries';
import { getNextRevision } from '@/src/domain/schema/revision';
import type { Visit } from '@/src/domain/visits/visit';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { ManagerContext } from '../shared/context';
import { assertNoEditConflict, createRefusal } from '../shared/refusal';
import { writeVisitChanges } from '../visits/writeVisitChanges';
import { assertDistinctCarers, assertEndsInFuture, assertNotPaused } from './planChecks';
import { readActiveCarer, readActiveClient, readEditableVisit } from './rotaRecords';
import {
  getSeriesConditions,
  readPairedSeries,
  readSeriesFromVisit,
  writeSeriesUpdates,
} from './seriesRecords';

interface VisitUpdate {
  visit: Visit;
  client: Client;
  plan: VisitPlan & { seriesRevision: number };
}

export const updateVisit = createManagerCallable(UPDATE_VISIT, (plan, context) =>
  context.database.firestore.runTransaction(async (transaction) => {
    const visit = await readEditableVisit(transaction, context, plan);
    if (plan.clientId !== visit.clientId) {
      throw createRefusal('failed-precondition', `Visit ${visit.id} has another clientId`, {
        userMessage: 'A visit can’t move to another client. Cancel it and plan a new one.',
      });
    }
    const client = await readActiveClient(transaction, context, visit.clientId);
    if (plan.carerId) await readActiveCarer(transaction, context, plan.carerId);

    const update = { visit, client, plan };
    const output = plan.recurrence
      ? await writeFollowingVisits(transaction, context, update, plan.recurrence)
      : await writeSingleVisit(transaction, context, update);
    writeAuditEvent(transaction, context, {
      category: 'visits',
      summary: plan.recurrence ? 'Changed a recurring visit' : 'Changed a visit',
      clientId: client.id,
      staffId: plan.carerId,
      visitId: visit.id,
    });
    return output;
  }),
);

async function writeSingleVisit(
  transaction: Transaction,
  context: ManagerContext,
  { visit, client, plan }: VisitUpdate,
): Promise<SeriesEditOutput> {
  const schedule = getPlannedSchedule(plan.date, plan, context.organisation.timeZone);
  assertEndsInFuture(schedule, context.now);
  assertNotPaused(client, plan.date);
  assertDistinctCarers(plan.carerId, visit.pairedCarerId);

  const fields = {
    ...getMovedFields(visit, schedule),
    carerId: plan.carerId,
    tasks: plan.tasks,
    isEditedIndividually: true,
  };
  await writeVisitChanges(transaction, context, [
    createVisitEdit(visit, fields, context.managerId),
  ]);
  return { skippedCount: 0 };
}

/** The earlier visits all exist already, so the series is rewritten rather than split in two. */
async function writeFollowingVisits(
  transaction: Transaction,
  context: ManagerContext,
  { visit, client, plan }: VisitUpdate,
  recurrence: Recurrence,
): Promise<SeriesEditOutput> {
  const { series, seriesDate, laterVisits, skippedCount } = await readSeriesFromVisit(
    transaction,
    context,
    visit,
  );
  assertNoEditConflict(series, plan.seriesRevision, context.managerId);
  assertEndsInFuture(
    getPlannedSchedule(seriesDate, plan, context.organisation.timeZone),
    context.now,
  );
  const pairedSeries = await readPairedSeries(transaction, context, series, seriesDate);
  if (pairedSeries) assertDistinctCarers(plan.carerId, pairedSeries.carerId);
  // If the regular carer covers the paired visit, `reconcileVisits` leaves this one with no carer.
  if (plan.carerId !== series.carerId) assertDistinctCarers(plan.carerId, visit.pairedCarerId);

  const { carerId, startTime, endTime, tasks } = plan;
  const nextSeries = {
    ...changeRecurrence(series, recurrence, seriesDate),
    ...getNextRevision(series, context.managerId),
    carerId,
    startTime,
    endTime,
    tasks,
  };
  const visits = [{ ...visit, isEditedIndividually: false }, ...laterVisits];
  await writeSeriesUpdates(transaction, context, [
    reconcileVisits(nextSeries, seriesDate, visits, getSeriesConditions(context, client)),
  ]);
  return { skippedCount };
}
