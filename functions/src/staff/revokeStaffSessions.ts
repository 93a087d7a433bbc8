import { getAuth } from 'firebase-admin/auth';

import { STAFF } from '@/src/domain/staff/staff';
import { REVOKE_STAFF_SESSIONS } from '@/src/domain/staff/staffCallables';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { getMembershipRef } from '../shared/database';
import { requireEntity } from '../shared/snapshots';

export const revokeStaffSessions = createManagerCallable(
  REVOKE_STAFF_SESSIONS,
  async ({ staffId }, context) => {
    const { database, now } = context;
    const staffRef = database.getCollection(STAFF).doc(staffId);

    const uid = await database.firestore.runTransaction(async (transaction) => {
      const { authSubject } = requireEntity(await transaction.get(staffRef));
      if (!authSubject) return null;

      // An ID token outlives its refresh token by up to an hour, so the rules compare this time.
      transaction.update(getMembershipRef(database.firestore, authSubject), {
        sessionsRevokedAt: now,
      });
      writeAuditEvent(transaction, context, {
        category: 'staff',
        summary: 'Signed out a lost phone',
        staffId,
      });
      return authSubject;
    });

    if (uid) await getAuth().revokeRefreshTokens(uid);
  },
);
