import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { NOTIFICATIONS, type StaffNotification } from '@/src/domain/notifications/notification';
import { STAFF_DIRECTORY } from '@/src/domain/staff/staff';

import { createIfAbsent } from '../shared/createIfAbsent';
import type { OrgDatabase } from '../shared/database';

export type NotificationContent = Pick<
  StaffNotification,
  'id' | 'kind' | 'title' | 'body' | 'route'
> &
  Partial<Pick<StaffNotification, 'rotaChanges'>>;

/** Adds a notification for `staffId` to `transaction`. */
export function writeNotification(
  transaction: Transaction,
  database: OrgDatabase,
  staffId: string,
  content: NotificationContent,
): void {
  const notificationRef = database.getSubcollection(NOTIFICATIONS, staffId).doc(content.id);
  transaction.set(notificationRef, toDocument(database, content));
}

/** Notifies each of `staffIds` once per `content.id`, so a repeated trigger notifies nobody again. */
export async function notifyStaff(
  database: OrgDatabase,
  staffIds: readonly string[],
  content: NotificationContent,
): Promise<void> {
  await Promise.all(
    staffIds.map((staffId) =>
      createIfAbsent(
        database.getSubcollection(NOTIFICATIONS, staffId).doc(content.id),
        toDocument(database, content),
      ),
    ),
  );
}

export async function getActiveManagerIds(database: OrgDatabase): Promise<string[]> {
  const managers = await database
    .getCollection(STAFF_DIRECTORY)
    .where('role', '==', 'manager')
    .where('active', '==', true)
    .get();
  return managers.docs.map((manager) => manager.id);
}

function toDocument({ orgId }: OrgDatabase, content: NotificationContent) {
  return { rotaChanges: [], ...content, orgId, createdAt: FieldValue.serverTimestamp() };
}
