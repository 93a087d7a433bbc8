import type { Transaction } from 'firebase-admin/firestore';

import { STAFF, type Staff } from '@/src/domain/staff/staff';

import type { OrgDatabase } from '../shared/database';
import { createRefusal } from '../shared/refusal';
import { getEntities } from '../shared/snapshots';

/** Without an `authSubject`, `email` may be mistyped or in use in another organisation. */
function canSignInAsManager({ role, active, authSubject }: Staff): boolean {
  return role === 'manager' && active && authSubject !== null;
}

/**
 * Throws if replacing `before` with `after` leaves no manager who can sign in. Reading the managers
 * in `transaction` serialises two managers who remove each other concurrently.
 */
export async function assertManagerRemains(
  transaction: Transaction,
  database: OrgDatabase,
  { before, after }: { before: Staff; after: Staff },
): Promise<void> {
  if (!canSignInAsManager(before) || canSignInAsManager(after)) return;

  const managersQuery = database
    .getCollection(STAFF)
    .where('role', '==', 'manager')
    .where('active', '==', true);
  const managers = getEntities(await transaction.get(managersQuery));
  if (managers.some((manager) => manager.id !== before.id && canSignInAsManager(manager))) return;

  throw createRefusal('failed-precondition', `Staff ${before.id} is the last active manager`, {
    userMessage:
      'Your agency needs a manager who can sign in. Make someone else a manager first, and wait until they have signed in.',
  });
}
