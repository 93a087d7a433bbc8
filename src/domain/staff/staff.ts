import * as z from 'zod';

import { travelModeSchema } from '../geo/travel';
import { defineCollection } from '../schema/collection';
import { defaultToNull, idSchema, instantSchema } from '../schema/fields';
import { revisionedSchema } from '../schema/revision';

/** Excludes `_`, which separates the staff ids in a conversation id. */
export const staffIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

export const roleSchema = z.enum(['carer', 'manager']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = { carer: 'Carer', manager: 'Manager' };

export const staffSchema = revisionedSchema.extend({
  id: staffIdSchema,
  orgId: idSchema,
  /** In lower case. */
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
  /** The Firebase uid. Null until the invitation is claimed. */
  authSubject: defaultToNull(z.string()),
  phone: defaultToNull(z.string()),
  travelMode: travelModeSchema,
  invitedAt: instantSchema,
  joinedAt: defaultToNull(instantSchema),
  sortName: z.string(),
  searchTerms: z.array(z.string()),
});
export type Staff = z.infer<typeof staffSchema>;

export const STAFF = defineCollection('staff', staffSchema);

/** The part of a staff record that every colleague may read. */
export const directoryEntrySchema = staffSchema
  .pick({ id: true, displayName: true, role: true, active: true })
  .extend({ updatedAt: instantSchema });
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const STAFF_DIRECTORY = defineCollection('staffDirectory', directoryEntrySchema);

export function isActiveManager({ role, active }: Pick<Staff, 'role' | 'active'>): boolean {
  return role === 'manager' && active;
}
