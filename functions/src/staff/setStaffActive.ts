import { getNextRevision } from '@/src/domain/schema/revision';
import { STAFF } from '@/src/domain/staff/staff';
import { SET_STAFF_ACTIVE } from '@/src/domain/staff/staffCallables';

import { writeStaff } from '../accounts/writeStaff';
import { unassignCarerVisits } from '../rota/upcomingVisits';
import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { requireEntity } from '../shared/snapshots';
import { assertManagerRemains } from './assertManagerRemains';

export const setStaffActive = createManagerCallable(
  SET_STAFF_ACTIVE,
  async ({ staffId, active }, context) => {
    const { database, managerId } = context;
    const staffRef = database.getCollection(STAFF).doc(staffId);

    await database.firestore.runTransaction(async (transaction) => {
      const before = requireEntity(await transaction.get(staffRef));
      if (before.active === active) return;

      const after = { ...before, active, ...getNextRevision(before, managerId) };
      await assertManagerRemains(transaction, database, { before, after });
      writeStaff(transaction, database, after);
      writeAuditEvent(transaction, context, {
        category: 'staff',
        summary: active ? 'Restored a staff member' : 'Deactivated a staff member',
        staffId,
      });
    });

    // This also runs for staff who are already inactive, so a retry completes an interrupted call.
    if (!active) await unassignCarerVisits(context, staffId);
  },
);
