import * as z from 'zod';

import { defaultToNull, idSchema } from './fields';

/** The `revision` that a form sends for a record that does not exist yet. */
export const NEW_RECORD_REVISION = 0;

/** Counts the edits of a record. A save sends the revision that its form was loaded with. */
export const revisionSchema = z.int().nonnegative();

export const revisionedSchema = z.object({
  revision: revisionSchema,
  /** The manager who made the last edit. */
  updatedBy: defaultToNull(idSchema),
});
export type Revisioned = z.infer<typeof revisionedSchema>;

/**
 * Returns whether saving over `stored` would discard an edit that the form never showed. A save
 * that is repeated because its reply was lost is not a conflict.
 */
export function hasEditConflict(
  stored: Revisioned,
  formRevision: number,
  managerId: string,
): boolean {
  const isRepeatedSave = stored.revision === formRevision + 1 && stored.updatedBy === managerId;
  return stored.revision !== formRevision && !isRepeatedSave;
}

/** Returns the revision fields for an edit of `stored`, or for a new record if it is undefined. */
export function getNextRevision(
  stored: Revisioned | undefined,
  managerId: string | null,
): Revisioned {
  return { revision: (stored?.revision ?? NEW_RECORD_REVISION) + 1, updatedBy: managerId };
}
