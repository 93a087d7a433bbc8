import { FieldValue } from 'firebase-admin/firestore';

import { HANDOVER_NOTES } from '@/src/domain/clients/handoverNote';
import type { Visit } from '@/src/domain/visits/visit';

import { createIfAbsent } from '../shared/createIfAbsent';
import type { OrgDatabase } from '../shared/database';

/** Copies the end note of a completed visit, if it has one, to the client's handover notes. */
export async function writeHandoverNote(database: OrgDatabase, visit: Visit): Promise<void> {
  const { id, clientId, carerId, note, departedAt } = visit;
  if (!note || !carerId || !departedAt) return;

  await createIfAbsent(database.getSubcollection(HANDOVER_NOTES, clientId).doc(id), {
    id,
    clientId,
    authorId: carerId,
    text: note,
    recordedAt: departedAt,
    receivedAt: FieldValue.serverTimestamp(),
  });
}
