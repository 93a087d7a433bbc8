import type { Transaction } from 'firebase-admin/firestore';

import { STAFF, type Staff } from '@/src/domain/staff/staff';
import { SAVE_STAFF } from '@/src/domain/staff/staffCallables';
import {
  applyStaffDetails,
  createInvitedStaff,
  EMAIL_LOCKED_MESSAGE,
  isEmailLocked,
} from '@/src/domain/staff/staffDetails';

import { writeStaff } from '../accounts/writeStaff';
import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { OrgDatabase } from '../shared/database';
import { readForEdit } from '../shared/readForEdit';
import { createRefusal } from '../shared/refusal';
import { getEntities } from '../shared/snapshots';
import { assertManagerRemains } from './assertManagerRemains';

export const saveStaff = createManagerCallable(SAVE_STAFF, ({ revision, ...details }, context) => {
  const { database, managerId, now } = context;
  const staffRef = database.getCollection(STAFF).doc(details.id);

  return database.firestore.runTransaction(async (transaction) => {
    const before = await readForEdit(transaction, staffRef, { revision, managerId });
    const after = before
      ? applyStaffDetails(before, details, managerId)
      : createInvitedStaff(details, { orgId: database.orgId, managerId, now });
    if (after.email !== before?.email) {
      if (before) assertEmailUnlocked(before);
      await assertEmailUnused(transaction, database, after.email);
    }
    if (before) await assertManagerRemains(transaction, database, { before, after });

    writeStaff(transaction, database, after);
    for (const summary of getAuditSummaries(before, after)) {
      writeAuditEvent(transaction, context, { category: 'staff', summary, staffId: after.id });
    }
  });
});

function assertEmailUnlocked(staff: Staff): void {
  if (!isEmailLocked(staff)) return;

  throw createRefusal(
    'failed-precondition',
    `email cannot change because staff ${staff.id} has signed in`,
    {
      userMessage: EMAIL_LOCKED_MESSAGE,
      field: 'email',
    },
  );
}

async function assertEmailUnused(
  transaction: Transaction,
  database: OrgDatabase,
  email: string,
): Promise<void> {
  const ownerQuery = database.getCollection(STAFF).where('email', '==', email).limit(1);
  const [owner] = getEntities(await transaction.get(ownerQuery));
  if (!owner) return;

  throw createRefusal('already-exists', `email already belongs to staff ${owner.id}`, {
    userMessage: owner.active
      ? `${owner.displayName} already has this e-mail address.`
      : `${owner.displayName} has this e-mail address. Restore them from the Deactivated list.`,
    field: 'email',
  });
}

/** Each change that affects access gets its own audit event. */
function getAuditSummaries(before: Staff | undefined, after: Staff): string[] {
  if (!before) return [`Invited a ${after.role}`];

  const summaries: string[] = [];
  if (after.role !== before.role) summaries.push(`Made a ${before.role} a ${after.role}`);
  if (after.email !== before.email) summaries.push('Changed an invitation’s e-mail address');
  return summaries.length > 0 ? summaries : ['Edited a staff member'];
}
