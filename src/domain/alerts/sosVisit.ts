import { addMinutes } from 'date-fns/addMinutes';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { Client } from '../clients/client';
import { getDistanceMeters } from '../geo/coordinates';
import type { Position } from '../geo/positionFix';
import type { Records } from '../sync/records';
import { isEarlyStart } from '../visits/startRestriction';
import { getPlannedMinutes, type Visit } from '../visits/visit';
import { findVisitInProgress } from '../visits/visitStatus';
import type { Alert } from './alert';

type SosRecords = Pick<Records, 'alerts' | 'clients' | 'visits'>;

/** Returns the visit at which an SOS from `position` is raised. `now` is the device time. */
export function findSosVisit(
  records: SosRecords,
  position: Position | null,
  now: Date,
): Visit | undefined {
  return (
    findVisitInProgress(Object.values(records.visits)) ?? findUnstartedVisit(records, position, now)
  );
}

/**
 * A carer gives care as usual after a `cannot_start` alert, so its visit counts for its planned
 * length. A wrong address is worse than none, so any evidence of departure excludes the visit. That
 * includes a `no_answer` alert, which is sent just before leaving.
 */
function findUnstartedVisit(
  { alerts, clients, visits }: SosRecords,
  position: Position | null,
  now: Date,
): Visit | undefined {
  const arrivalAlerts = Object.values(alerts).filter(
    ({ category }) => category === 'cannot_start' || category === 'no_answer',
  );
  const alert = maxBy(arrivalAlerts, ({ createdAt }) => createdAt.getTime());
  if (alert?.category !== 'cannot_start' || !alert.visitId) return undefined;

  const visit = visits[alert.visitId];
  if (!visit || visit.status === 'completed' || visit.status === 'cancelled') return undefined;
  if (isEarlyStart(visit, alert.createdAt)) return undefined;
  if (now > addMinutes(alert.createdAt, getPlannedMinutes(visit))) return undefined;

  const hasLaterStart = Object.values(visits).some(
    ({ arrivedAt }) => arrivedAt !== null && arrivedAt > alert.createdAt,
  );
  return hasLaterStart || hasLeftAddress(alert, clients[visit.clientId], position)
    ? undefined
    : visit;
}

/**
 * Returns whether `position` is newer than `alert`, ignoring the clock offset, and outside the
 * geofence by more than its `accuracyM`.
 */
export function hasLeftAddress(
  alert: Alert,
  client: Client | undefined,
  position: Position | null,
): boolean {
  if (!client || !position || position.at <= alert.createdAt) return false;
  const center =
    alert.cannotStartReason === 'pin_wrong' && alert.position ? alert.position : client;
  return getDistanceMeters(position, center) > client.geofenceMeters + position.accuracyM;
}
