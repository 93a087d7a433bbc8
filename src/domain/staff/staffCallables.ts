import * as z from 'zod';

import { defineCallable, emptyOutputSchema } from '../schema/callable';
import { revisionSchema } from '../schema/revision';
import { staffIdSchema } from './staff';
import { staffDetailsSchema } from './staffDetails';

/** Invites the person if `revision` is `NEW_RECORD_REVISION`, and otherwise edits their record. */
export const SAVE_STAFF = defineCallable({
  name: 'saveStaff',
  inputSchema: staffDetailsSchema.extend({ revision: revisionSchema }),
  outputSchema: emptyOutputSchema,
});

/** Deactivating also unassigns the person's future visits. Restoring does not reassign them. */
export const SET_STAFF_ACTIVE = defineCallable({
  name: 'setStaffActive',
  inputSchema: z.object({ staffId: staffIdSchema, active: z.boolean() }),
  outputSchema: emptyOutputSchema,
});

/** Signs the person out on every phone. They can sign in again. */
export const REVOKE_STAFF_SESSIONS = defineCallable({
  name: 'revokeStaffSessions',
  inputSchema: z.object({ staffId: staffIdSchema }),
  outputSchema: emptyOutputSchema,
});
