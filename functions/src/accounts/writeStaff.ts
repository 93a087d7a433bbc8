import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { STAFF, STAFF_DIRECTORY, type Staff } from '@/src/domain/staff/staff';

import { getMembershipRef, type OrgDatabase } from '../shared/database';

/**
 * Writes `staff` together with its two copies: the directory entry and the membership. `staff` must
 * be new or read in `transaction`, because `linkAccount` clears `authSubject` when the membership
 * moves to another organisation.
 */
export function writeStaff(transaction: Transaction, database: OrgDatabase, staff: Staff): void {
  const { id, orgId, displayName, role, active, authSubject } = staff;

  transaction.set(database.getCollection(STAFF).doc(id), staff);
  transaction.set(database.getCollection(STAFF_DIRECTORY).doc(id), {
    id,
    displayName,
    role,
    active,
    updatedAt: FieldValue.serverTimestamp(),
  });
  if (authSubject) {
    // Merging preserves sessionsRevokedAt.
    transaction.set(
      getMembershipRef(database.firestore, authSubject),
      { orgId, staffId: id, role, active },
      { merge: true },
    );
  }
}
