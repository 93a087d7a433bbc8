import { FieldValue } from 'firebase-admin/firestore';

import { ASSESSMENTS, SAVE_ASSESSMENT, type Assessment } from '@/src/domain/clients/assessment';
import { CLIENTS } from '@/src/domain/clients/client';
import { getNextRevision } from '@/src/domain/schema/revision';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { assertNoEditConflict, createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';

export const saveAssessment = createManagerCallable(SAVE_ASSESSMENT, async (input, context) => {
  const { id, clientId } = input;
  const { database, organisation, managerId, now } = context;
  if (input.completedAt > toLocalDate(now, organisation.timeZone)) {
    throw createRefusal('invalid-argument', `completedAt of assessment ${id} is in the future`, {
      userMessage: 'Choose today or an earlier date',
      field: 'completedAt',
    });
  }

  await database.firestore.runTransaction(async (transaction) => {
    requireEntity(await transaction.get(database.getCollection(CLIENTS).doc(clientId)));
    const assessmentRef = database.getSubcollection(ASSESSMENTS, clientId).doc(id);
    const stored = (await transaction.get(assessmentRef)).data();
    assertNoEditConflict(stored, input.revision, managerId);

    transaction.set(assessmentRef, {
      ...input,
      ...getNextRevision(stored, managerId),
      updatedAt: FieldValue.serverTimestamp(),
    });
    writeAuditEvent(transaction, context, {
      category: 'clients',
      summary: describeChange(stored, input.archived),
      clientId,
    });
  });
});

function describeChange(stored: Assessment | undefined, isArchived: boolean): string {
  if (!stored) return 'Added an assessment';
  if (stored.archived === isArchived) return 'Edited an assessment';
  return isArchived ? 'Archived an assessment' : 'Restored an assessment';
}
