import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';

import type { Agency } from '@/dev/fixtures/agency';
import { getEntities, requireEntity } from '@/functions/src/shared/snapshots';
import { AUDIT_EVENTS } from '@/src/domain/audit/auditEvent';
import { NOTIFICATIONS, type StaffNotification } from '@/src/domain/notifications/notification';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { STAFF, type Staff } from '@/src/domain/staff/staff';

export async function readEntities<Entity>(
  { database }: Agency,
  collection: CollectionDefinition<Entity>,
): Promise<Entity[]> {
  return getEntities(await database.getCollection(collection).get());
}

export async function readStaff({ database }: Agency, staffId: string): Promise<Staff> {
  return requireEntity(await database.getCollection(STAFF).doc(staffId).get());
}

export async function readNotifications(
  { database }: Agency,
  staffId: string,
): Promise<StaffNotification[]> {
  return getEntities(await database.getSubcollection(NOTIFICATIONS, staffId).get());
}

export async function readAuditSummaries(
  { database }: Agency,
  field: 'clientId' | 'staffId' | 'category',
  value: string,
): Promise<string[]> {
  const events = await database.getCollection(AUDIT_EVENTS).where(field, '==', value).get();
  return getEntities(events).map((event) => event.summary);
}

/** Returns the snapshot of `reference` and of every document under it, whatever its collection. */
export async function readDocumentTree(
  reference: DocumentReference<unknown>,
): Promise<DocumentSnapshot<unknown>[]> {
  const collections = await reference.listCollections();
  const children = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const subtrees = await Promise.all(children.flat().map(readDocumentTree));
  return [await reference.get(), ...subtrees.flat()];
}
