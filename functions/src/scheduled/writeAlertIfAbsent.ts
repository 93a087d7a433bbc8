import type { Transaction } from 'firebase-admin/firestore';

import { ALERTS, type Alert } from '@/src/domain/alerts/alert';

import type { OrgDatabase } from '../shared/database';

/** It reads before it writes, so call it before any other write in `transaction`. */
export async function writeAlertIfAbsent(
  transaction: Transaction,
  database: OrgDatabase,
  alert: Alert,
): Promise<void> {
  const alertRef = database.getCollection(ALERTS).doc(alert.id);
  if (!(await transaction.get(alertRef)).exists) transaction.create(alertRef, alert);
}
