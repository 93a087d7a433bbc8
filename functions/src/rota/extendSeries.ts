import { CLIENTS } from '@/src/domain/clients/client';
import { generateVisits } from '@/src/domain/rota/seriesVisits';
import { endSeriesBefore, getHorizonDate, VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import type { OrgContext } from '../shared/context';
import { getEntities } from '../shared/snapshots';
import { getSeriesConditions, writeSeriesUpdates } from './seriesRecords';

const SERIES_PER_TRANSACTION = 25;

/** Generates every series' visits up to the horizon. It also makes up for days on which it failed. */
export async function extendSeries(context: OrgContext): Promise<void> {
  let seriesCount: number;
  do {
    seriesCount = await extendNextBatch(context);
  } while (seriesCount === SERIES_PER_TRANSACTION);
}

/** Returns the number of series that it extended. They no longer match its query. */
function extendNextBatch(context: OrgContext): Promise<number> {
  const { database, organisation, now } = context;
  const today = toLocalDate(now, organisation.timeZone);
  const dueSeriesQuery = database
    .getCollection(VISIT_SERIES)
    .where('nextGenerationDate', '<=', getHorizonDate(today))
    .limit(SERIES_PER_TRANSACTION);

  return database.firestore.runTransaction(async (transaction) => {
    const updates = await Promise.all(
      getEntities(await transaction.get(dueSeriesQuery)).map(async (series) => {
        const clientRef = database.getCollection(CLIENTS).doc(series.clientId);
        const client = (await transaction.get(clientRef)).data();
        return client && !client.archived
          ? generateVisits(series, getSeriesConditions(context, client))
          : { series: endSeriesBefore(series, today), changes: [] };
      }),
    );
    await writeSeriesUpdates(transaction, context, updates);
    return updates.length;
  });
}
