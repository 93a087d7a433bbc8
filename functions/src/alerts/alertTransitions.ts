import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { ALERTS, type Alert, type AlertCategory } from '@/src/domain/alerts/alert';

import { writeNotification } from '../notifications/notify';
import type { ManagerContext, OrgContext } from '../shared/context';
import type { OrgDatabase } from '../shared/database';
import { getEntities } from '../shared/snapshots';

export function writeAcknowledgement(
  transaction: Transaction,
  { database, managerId, now }: ManagerContext,
  alert: Alert,
): void {
  transaction.update(database.getCollection(ALERTS).doc(alert.id), {
    status: 'acknowledged',
    ackBy: managerId,
    ackAt: now,
  });
  notifyRaiser(transaction, { database, managerId }, alert, 'A manager has seen your alert');
}

/** A manager's resolution also acknowledges an open alert. Without `managerId`, the server resolves it. */
export function writeResolution(
  transaction: Transaction,
  { database, managerId, now }: OrgContext & { managerId?: string },
  alert: Alert,
  resolutionNote: string,
): void {
  const isFirstResponse = managerId !== undefined && alert.status === 'open';
  transaction.update(database.getCollection(ALERTS).doc(alert.id), {
    ...(isFirstResponse && { ackBy: managerId, ackAt: now }),
    status: 'resolved',
    resolvedBy: managerId ?? null,
    resolvedAt: now,
    resolutionNote,
  });
  notifyRaiser(transaction, { database, managerId }, alert, 'A manager has dealt with your alert');
}

export async function readUnresolvedAlerts(
  transaction: Transaction,
  database: OrgDatabase,
  visitId: string,
  categories: readonly AlertCategory[],
): Promise<Alert[]> {
  const query = database.getCollection(ALERTS).where('visitId', '==', visitId);
  return getEntities(await transaction.get(query)).filter(
    (alert) => alert.status !== 'resolved' && categories.includes(alert.category),
  );
}

/** A manager who responds to their own alert is not told that a manager has responded. */
function notifyRaiser(
  transaction: Transaction,
  { database, managerId }: { database: OrgDatabase; managerId: string | undefined },
  alert: Alert,
  title: string,
): void {
  if (!alert.raisedBy || alert.raisedBy === managerId) return;
  writeNotification(transaction, database, alert.raisedBy, {
    id: randomUUID(),
    kind: 'alert_update',
    title,
    body: 'Tap to see their response.',
    route: `/my-alerts/${alert.id}`,
  });
}
