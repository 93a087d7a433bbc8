import type { Transaction } from 'firebase-admin/firestore';

import { SAVE_SETTINGS, TIME_ZONE_LOCKED_MESSAGE } from '@/src/domain/organisation/settings';
import { getNextRevision } from '@/src/domain/schema/revision';
import { VISITS } from '@/src/domain/visits/visit';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { OrgDatabase } from '../shared/database';
import { readForEdit } from '../shared/readForEdit';
import { createRefusal } from '../shared/refusal';

export const saveSettings = createManagerCallable(
  SAVE_SETTINGS,
  ({ revision, ...settings }, context) => {
    const { database, managerId } = context;

    return database.firestore.runTransaction(async (transaction) => {
      const stored = await readForEdit(transaction, database.organisationRef, {
        revision,
        managerId,
      });
      if (settings.timeZone !== stored?.timeZone) await assertNoVisits(transaction, database);

      transaction.update(database.organisationRef, {
        ...settings,
        ...getNextRevision(stored, managerId),
      });
      writeAuditEvent(transaction, context, {
        category: 'settings',
        summary: 'Saved the agency’s settings',
      });
    });
  },
);

/**
 * A visit stores instants, including `dayStart` and `dayEnd`. Another time zone would move its
 * displayed times and its pay date, and completed visits cannot be rewritten to compensate.
 */
async function assertNoVisits(transaction: Transaction, database: OrgDatabase): Promise<void> {
  const visits = await transaction.get(database.getCollection(VISITS).limit(1));
  if (visits.empty) return;

  throw createRefusal(
    'failed-precondition',
    `timeZone cannot change because organisation ${database.orgId} has visits`,
    { userMessage: TIME_ZONE_LOCKED_MESSAGE, field: 'timeZone' },
  );
}
