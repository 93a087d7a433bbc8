import * as z from 'zod';

import { defaultToNull, idSchema, instantSchema } from '../schema/fields';
import { roleSchema, staffIdSchema } from './staff';

export const MEMBERSHIPS_PATH = 'users';

/** The document `users/{uid}`, from which the rules and the callables authorise every request. */
export const membershipSchema = z.object({
  orgId: idSchema,
  staffId: staffIdSchema,
  role: roleSchema,
  active: z.boolean(),
  sessionsRevokedAt: defaultToNull(instantSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

/** `authTimeSeconds` is the ID token's `auth_time` claim, which a token refresh does not change. */
export function isSessionRevoked(membership: Membership, authTimeSeconds: number): boolean {
  const { sessionsRevokedAt } = membership;
  return sessionsRevokedAt !== null && authTimeSeconds * 1000 <= sessionsRevokedAt.getTime();
}
