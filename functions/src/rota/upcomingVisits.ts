import { subHours } from 'date-fns';
import type { Transaction } from 'firebase-admin/firestore';

import { MAX_VISIT_HOURS } from '@/src/domain/rota/visitDetails';
import { createVisitEdit, getCancelledFields, isUpcoming } from '@/src/domain/rota/visitEdits';
import {
  endSeriesBefore,
  hasSeriesEnded,
  VISIT_SERIES,
  type VisitSeries,
} from '@/src/domain/rota/visitSeries';
import { getNextRevision } from '@/src/domain/schema/revision';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { ManagerContext, OrgContext } from '../shared/context';
import { getEntities } from '../shared/snapshots';
import { writeVisitChanges } from '../visits/writeVisitChanges';

/** Selects the visits and series of one client or one carer. */
interface PersonFilter {
  field: 'clientId' | 'carerId';
  id: string;
}

/** Cancels the client's upcoming visits and ends their series. */
export function cancelClientVisits(context: ManagerContext, clientId: string): Promise<void> {
  const today = toLocalDate(context.now, context.organisation.timeZone);
  return editUpcomingVisits(
    context,
    { field: 'clientId', id: clientId },
    getCancelledFields('The client was archived'),
    (series) => endSeriesBefore(series, today),
  );
}

/** Removes the carer from their upcoming visits and their series. */
export function unassignCarerVisits(context: ManagerContext, staffId: string): Promise<void> {
  return editUpcomingVisits(
    context,
    { field: 'carerId', id: staffId },
    { carerId: null },
    (series) => ({ ...series, carerId: null }),
  );
}

export async function readUpcomingVisits(
  transaction: Transaction,
  { database, now }: OrgContext,
  { field, id }: PersonFilter,
): Promise<Visit[]> {
  const query = database
    .getCollection(VISITS)
    .where(field, '==', id)
    .where('scheduledStart', '>=', subHours(now, MAX_VISIT_HOURS));
  return getEntities(await transaction.get(query)).filter((visit) => isUpcoming(visit, now));
}

function editUpcomingVisits(
  context: ManagerContext,
  filter: PersonFilter,
  visitFields: Partial<Visit>,
  editSeries: (series: VisitSeries) => VisitSeries,
): Promise<void> {
  const { database, organisation, managerId, now } = context;
  const seriesCollection = database.getCollection(VISIT_SERIES);
  const today = toLocalDate(now, organisation.timeZone);

  return database.firestore.runTransaction(async (transaction) => {
    const seriesSnapshot = await transaction.get(
      seriesCollection.where(filter.field, '==', filter.id),
    );
    const visits = await readUpcomingVisits(transaction, context, filter);

    const changes = visits.map((visit) => createVisitEdit(visit, visitFields, managerId));
    await writeVisitChanges(transaction, context, changes);
    for (const series of getEntities(seriesSnapshot)) {
      if (hasSeriesEnded(series, today)) continue;
      transaction.set(seriesCollection.doc(series.id), {
        ...editSeries(series),
        ...getNextRevision(series, managerId),
      });
    }
  });
}
