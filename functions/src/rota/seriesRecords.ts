import type { Transaction } from 'firebase-admin/firestore';

import type { Client } from '@/src/domain/clients/client';
import type { SeriesConditions, SeriesUpdate } from '@/src/domain/rota/seriesVisits';
import { isUpcoming } from '@/src/domain/rota/visitEdits';
import { hasSeriesEnded, VISIT_SERIES, type VisitSeries } from '@/src/domain/rota/visitSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { getEntities, requireEntity } from '../shared/snapshots';
import { writeVisitChanges } from '../visits/writeVisitChanges';

interface SeriesFromVisit {
  series: VisitSeries;
  seriesDate: LocalDate;
  /** Every visit of the series after `seriesDate`. */
  laterVisits: Visit[];
  /** The number of upcoming `laterVisits` that were edited individually. */
  skippedCount: number;
}

/** Reads what a "this and following" change to `visit` needs. Throws if it has no series. */
export async function readSeriesFromVisit(
  transaction: Transaction,
  { database, now }: OrgContext,
  { id, seriesId, seriesDate }: Visit,
): Promise<SeriesFromVisit> {
  if (!seriesId || !seriesDate) {
    throw createRefusal('failed-precondition', `Visit ${id} has no series`, {
      userMessage: 'This visit doesn’t repeat.',
    });
  }
  const [seriesSnapshot, visitsSnapshot] = await Promise.all([
    transaction.get(database.getCollection(VISIT_SERIES).doc(seriesId)),
    transaction.get(
      database
        .getCollection(VISITS)
        .where('seriesId', '==', seriesId)
        .where('seriesDate', '>', seriesDate),
    ),
  ]);
  const laterVisits = getEntities(visitsSnapshot);
  const skippedCount = laterVisits.filter(
    (visit) => visit.isEditedIndividually && isUpcoming(visit, now),
  ).length;
  return { series: requireEntity(seriesSnapshot), seriesDate, laterVisits, skippedCount };
}

/** Returns the other carer's series, or null if `series` has none that continues to `date`. */
export async function readPairedSeries(
  transaction: Transaction,
  { database }: OrgContext,
  { pairedSeriesId }: VisitSeries,
  date: LocalDate,
): Promise<VisitSeries | null> {
  if (!pairedSeriesId) return null;
  const pairedSeries = requireEntity(
    await transaction.get(database.getCollection(VISIT_SERIES).doc(pairedSeriesId)),
  );
  return hasSeriesEnded(pairedSeries, date) ? null : pairedSeries;
}

export function getSeriesConditions(
  { organisation, now }: OrgContext,
  client: Client,
): SeriesConditions {
  return { pause: client.pause, timeZone: organisation.timeZone, now };
}

/** Like `writeVisitChanges`, this reads before it writes. */
export async function writeSeriesUpdates(
  transaction: Transaction,
  context: OrgContext,
  updates: readonly SeriesUpdate[],
): Promise<void> {
  const changes = updates.flatMap((update) => update.changes);
  await writeVisitChanges(transaction, context, changes);
  for (const { series } of updates) {
    transaction.set(context.database.getCollection(VISIT_SERIES).doc(series.id), series);
  }
}
