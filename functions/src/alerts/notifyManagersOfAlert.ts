import type { Alert } from '@/src/domain/alerts/alert';
import { buildAlertNotification } from '@/src/domain/notifications/alertNotification';
import { STAFF_DIRECTORY } from '@/src/domain/staff/staff';

import { getActiveManagerIds, notifyStaff } from '../notifications/notify';
import type { OrgDatabase } from '../shared/database';

/**
 * Notifies every active manager once, however often it is called. A manager who raised the alert is
 * left out: their phone must stay silent during their own SOS.
 */
export async function notifyManagersOfAlert(database: OrgDatabase, alert: Alert): Promise<void> {
  if (alert.status !== 'open') return;
  const [managerIds, carerName] = await Promise.all([
    getActiveManagerIds(database),
    getCarerName(database, alert),
  ]);
  const recipientIds = managerIds.filter((managerId) => managerId !== alert.raisedBy);
  await notifyStaff(database, recipientIds, buildAlertNotification(alert, carerName));
}

async function getCarerName(database: OrgDatabase, { carerId }: Alert): Promise<string | null> {
  if (!carerId) return null;
  const carer = await database.getCollection(STAFF_DIRECTORY).doc(carerId).get();
  return carer.data()?.displayName ?? null;
}
