import { compact, memoize, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import {
  generateVisits,
  toNewSeries,
  type NewSeries,
  type SeriesUpdate,
} from '@/src/domain/rota/seriesVisits';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';

import type { ManagerContext } from '../shared/context';
import { readActiveCarer, readActiveClient } from './rotaRecords';
import { getSeriesConditions, writeSeriesUpdates } from './seriesRecords';

/**
 * Writes each of `seriesList` with its visits, and skips those whose id exists. An archived client
 * or a deactivated carer throws a refusal. It reads before it writes.
 */
export async function writeNewSeries(
  transaction: Transaction,
  context: ManagerContext,
  seriesList: readonly NewSeries[],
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
