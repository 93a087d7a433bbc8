import { chunk, compact, memoize, sortBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { generateVisits, toNewSeries, type SeriesUpdate } from '@/src/domain/rota/seriesVisits';
import { VISIT_SERIES, type SeriesDetails } from '@/src/domain/rota/visitSeries';

import type { ManagerContext } from '../shared/context';
import { readActiveCarer, readActiveClient } from './rotaRecords';
import { getSeriesConditions, SERIES_PER_TRANSACTION, writeSeriesUpdates } from './seriesRecords';

/**
 * Creates each of `seriesList` with its visits, and skips those whose id exists. It runs its own
 * transactions and writes no audit event. An archived client or a deactivated carer throws a
 * refusal; earlier transactions stay committed, so the call can be repeated.
 */
export async function createSeries(
  context: ManagerContext,
  seriesList: readonly SeriesDetails[],
): Promise<{ seriesCount: number; visitCount: number }> {
  // Series that share a clientAccess document then share a transaction, which saves a query.
  const sortedSeries = sortBy(
    uniqBy(seriesList, (series) => series.id),
    ['clientId', 'carerId'],
  );
  const totals = { seriesCount: 0, visitCount: 0 };
  for (const batch of chunk(sortedSeries, SERIES_PER_TRANSACTION)) {
    const updates = await context.database.firestore.runTransaction((transaction) =>
      writeNewSeries(transaction, context, batch),
    );
    totals.seriesCount += updates.length;
    totals.visitCount += sumBy(updates, (update) => update.changes.length);
  }
  return totals;
}

/** Adds those of `seriesList` that do not exist to `transaction`. It reads before it writes. */
export async function writeNewSeries(
  transaction: Transaction,
  context: ManagerContext,
  seriesList: readonly SeriesDetails[],
): Promise<SeriesUpdate[]> {
  const collection = context.database.getCollection(VISIT_SERIES);
  const snapshots = await transaction.getAll(...seriesList.map(({ id }) => collection.doc(id)));
  const newSeries = seriesList.filter((_, index) => !snapshots[index]?.exists);

  const carerIds = uniq(compact(newSeries.map((series) => series.carerId)));
  await Promise.all(carerIds.map((carerId) => readActiveCarer(transaction, context, carerId)));
  const readClient = memoize((clientId: string) =>
    readActiveClient(transaction, context, clientId),
  );
  const updates = await Promise.all(
    newSeries.map(async (details) => {
      const conditions = getSeriesConditions(context, await readClient(details.clientId));
      return generateVisits(toNewSeries(details, context.managerId), conditions);
    }),
  );

  await writeSeriesUpdates(transaction, context, updates);
  return updates;
}
