import { compact, difference, filterAsync } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { isActivePartner, pairVisit } from '@/src/domain/rota/pairVisits';
import { ADD_SECOND_CARER } from '@/src/domain/rota/rotaCallables';
import { isUpcoming } from '@/src/domain/rota/visitEdits';
import { getSeriesVisitId, isOccurrenceDate } from '@/src/domain/rota/visitSeries';
import { getNextRevision } from '@/src/domain/schema/revision';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { ManagerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { writeVisitChanges } from '../visits/writeVisitChanges';
import { assertDistinctCarers } from './planChecks';
import { readActiveCarer, readEditableVisit } from './rotaRecords';
import { readPairedSeries, readSeriesFromVisit, writeSeriesUpdates } from './seriesRecords';

export const addSecondCarer = createManagerCallable(ADD_SECOND_CARER, (input, context) =>
  context.database.firestore.runTransaction(async (transaction) => {
    const { id, carerId, scope } = input;
    const visit = await readEditableVisit(transaction, context, input);
    const isRepeatedRequest = visit.pairedVisitId?.startsWith(id);
    if (isRepeatedRequest) return;

    if (await hasPartner(transaction, context, visit)) {
      throw createRefusal('failed-precondition', `Visit ${visit.id} is already paired`, {
        userMessage: 'This visit already has a second carer.',
      });
    }
    assertDistinctCarers(carerId, visit.carerId);
    if (carerId) await readActiveCarer(transaction, context, carerId);

    if (scope === 'visit') {
      await writeVisitChanges(
        transaction,
        context,
        pairVisit(visit, { id, carerId }, context.managerId),
      );
    } else {
      await writeSecondSeries(transaction, context, visit, { id, carerId });
    }
    writeAuditEvent(transaction, context, {
      category: 'visits',
      summary: 'Added a second carer',
      clientId: visit.clientId,
      staffId: carerId,
      visitId: visit.id,
    });
  }),
);

async function hasPartner(
  transaction: Transaction,
  { database }: ManagerContext,
  { pairedVisitId }: Visit,
): Promise<boolean> {
  if (!pairedVisitId) return false;
  const partner = await transaction.get(database.getCollection(VISITS).doc(pairedVisitId));
  return isActivePartner(partner.data());
}

/** Copies the series of `firstVisit`, and each of its upcoming visits that has no second carer. */
async function writeSecondSeries(
  transaction: Transaction,
  context: ManagerContext,
  firstVisit: Visit,
  { id, carerId }: { id: string; carerId: string | null },
): Promise<void> {
  const { managerId, now } = context;
  const { series, seriesDate, laterVisits } = await readSeriesFromVisit(
    transaction,
    context,
    firstVisit,
  );
  if (await readPairedSeries(transaction, context, series, seriesDate)) {
    throw createRefusal('failed-precondition', `Series ${series.id} is already paired`, {
      userMessage: 'The following visits already have a second carer. Add one to this visit only.',
    });
  }

  const unpairedVisits = await filterAsync(
    laterVisits.filter((visit) => isUpcoming(visit, now)),
    async (visit) => !(await hasPartner(transaction, context, visit)),
  );
  const changes = [firstVisit, ...unpairedVisits].flatMap((visit) => {
    const secondFields = {
      id: getSeriesVisitId(id, visit.seriesDate ?? seriesDate),
      carerId,
      seriesId: id,
      seriesDate: visit.seriesDate,
      isEditedIndividually: visit.isEditedIndividually,
    };
    return pairVisit(visit, secondFields, managerId);
  });

  const skippedDates = compact(
    difference(laterVisits, unpairedVisits).map((visit) => visit.seriesDate),
  ).filter((date) => isOccurrenceDate(series, date));

  const firstSeries = { ...series, ...getNextRevision(series, managerId), pairedSeriesId: id };
  const secondSeries = {
    ...series,
    ...getNextRevision(undefined, managerId),
    id,
    carerId,
    pairedSeriesId: series.id,
    excludedDates: [...series.excludedDates, ...skippedDates],
  };
  await writeSeriesUpdates(transaction, context, [
    { series: firstSeries, changes: [] },
    { series: secondSeries, changes },
  ]);
}
