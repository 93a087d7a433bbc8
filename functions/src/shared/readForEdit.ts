import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { NEW_RECORD_REVISION, type Revisioned } from '@/src/domain/schema/revision';

import { assertNoEditConflict } from './refusal';
import { requireEntity } from './snapshots';

/** The form merges the stored edits on its next save. */
const CONFLICT_NEXT_STEP = 'What you typed is still here. Save again to combine your changes.';

/**
 * Reads the record that a form loaded at `revision` is about to replace, or returns undefined for a
 * new record. Throws if the record was deleted or edited after the form was loaded.
 */
export async function readForEdit<Entity extends Revisioned>(
  transaction: Transaction,
  reference: DocumentReference<Entity>,
  { revision, managerId }: { revision: number; managerId: string },
): Promise<Entity | undefined> {
  const snapshot = await transaction.get(reference);
  const stored = revision === NEW_RECORD_REVISION ? snapshot.data() : requireEntity(snapshot);
  assertNoEditConflict(stored, revision, managerId, CONFLICT_NEXT_STEP);
  return stored;
}
