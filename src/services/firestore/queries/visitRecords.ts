import { compact } from 'es-toolkit/array/compact';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { ALERTS, type Alert } from '@/src/domain/alerts/alert';
import { OBSERVATION_LOGS, type ObservationLog } from '@/src/domain/logs/observationLog';
import { ACTION_RECEIPTS, type ActionReceipt } from '@/src/domain/sync/actionReceipt';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { Database } from '../database';

const MAX_RECORDS_PER_VISIT = 200;

/** A null field does not filter. `start` and `end` bound `scheduledStart`, and `end` is excluded. */
export interface VisitFilter {
  clientId: string | null;
  carerId: string | null;
  start: Date | null;
  end: Date;
}

/** The matching visits, latest first. Unbounded, so the caller must page it. */
export function buildVisitRecordsQuery(
  database: Database,
  { clientId, carerId, start, end }: VisitFilter,
): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    ...compact([
      clientId && where('clientId', '==', clientId),
      carerId && where('carerId', '==', carerId),
      start && where('scheduledStart', '>=', start),
    ]),
    where('scheduledStart', '<', end),
    orderBy('scheduledStart', 'desc'),
  );
}

export function buildVisitLogsQuery(database: Database, visit: Visit): Query<ObservationLog> {
  return query(
    database.getSubcollection(OBSERVATION_LOGS, visit.clientId),
    where('visitId', '==', visit.id),
    limit(MAX_RECORDS_PER_VISIT),
  );
}

export function buildVisitAlertsQuery(database: Database, visit: Visit): Query<Alert> {
  return query(
    database.getCollection(ALERTS),
    where('visitId', '==', visit.id),
    limit(MAX_RECORDS_PER_VISIT),
  );
}

export function buildRejectedReceiptsQuery(database: Database, visit: Visit): Query<ActionReceipt> {
  return query(
    database.getCollection(ACTION_RECEIPTS),
    where('visitId', '==', visit.id),
    where('outcome', '==', 'rejected'),
    limit(MAX_RECORDS_PER_VISIT),
  );
}
