import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { ALERTS, type Alert } from '@/src/domain/alerts/alert';

import type { Database } from '../database';

const MAX_SOS_COUNT = 100;

/** The alerts with `status`, newest first. Unbounded, so the caller must page it. */
export function buildAlertsQuery(database: Database, status: Alert['status']): Query<Alert> {
  return query(
    database.getCollection(ALERTS),
    where('status', '==', status),
    orderBy('receivedAt', 'desc'),
  );
}

/** A query of its own, so that no number of other alerts can push an SOS off the page. */
export function buildSosAlertsQuery(database: Database, status: Alert['status']): Query<Alert> {
  return query(
    buildAlertsQuery(database, status),
    where('category', '==', 'sos'),
    limit(MAX_SOS_COUNT),
  );
}
