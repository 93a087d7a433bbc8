import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { STAFF, type Staff } from '@/src/domain/staff/staff';

import { createOrgDatabase, getMembershipRef } from '../shared/database';
import { writeStaff } from './writeStaff';

/**
 * Links the account `uid` to `invitation`, and unlinks it from its previous staff record. Only one
 * record therefore has `uid` as its `authSubject`, so a former employer cannot write its membership.
 * The previous record keeps `joinedAt`, which locks its `email`.
 */
export async function linkAccount(
  transaction: Transaction,
  firestore: Firestore,
  uid: string,
  invitation: Staff,
): Promise<Staff> {
  const previousStaff = await readLinkedStaff(transaction, firestore, uid);
  if (previousStaff) {
    writeStaff(transaction, createOrgDatabase(firestore, previousStaff.orgId), {
      ...previousStaff,
      authSubject: null,
    });
  }

  const staff = { ...invitation, authSubject: uid, joinedAt: invitation.joinedAt ?? new Date() };
  writeStaff(transaction, createOrgDatabase(firestore, staff.orgId), staff);
  return staff;
}

async function readLinkedStaff(
  transaction: Transaction,
  firestore: Firestore,
  uid: string,
): Promise<Staff | null> {
  const membership = (await transaction.get(getMembershipRef(firestore, uid))).data();
  if (!membership) return null;

  const staffCollection = createOrgDatabase(firestore, membership.orgId).getCollection(STAFF);
  const staff = (await transaction.get(staffCollection.doc(membership.staffId))).data();
  return staff?.authSubject === uid ? staff : null;
}
