import * as z from 'zod';

import { travelModeSchema } from '../geo/travel';
import { createRequiredTextSchema } from '../schema/fields';
import { optionalPhoneNumberSchema } from '../schema/phoneNumber';
import { getNextRevision } from '../schema/revision';
import { buildSearchTerms, normaliseText } from '../text/search';
import { roleSchema, staffIdSchema, type Staff } from './staff';

const EMAIL_MESSAGE = 'Enter an e-mail address, such as amy@example.com';

export const EMAIL_LOCKED_MESSAGE =
  'This can’t change once they have signed in, so that their messages and records stay theirs. To use another address, deactivate them and invite the new one.';

/** The fields of a staff record that a manager types. */
export const staffDetailsSchema = z.object({
  id: staffIdSchema,
  displayName: createRequiredTextSchema(80, 'Enter their full name'),
  email: createRequiredTextSchema(254, EMAIL_MESSAGE).toLowerCase().pipe(z.email(EMAIL_MESSAGE)),
  phone: optionalPhoneNumberSchema,
  role: roleSchema,
  travelMode: travelModeSchema,
});
export type StaffDetails = z.infer<typeof staffDetailsSchema>;

/** Returns the stored fields that are computed from `displayName`. */
function deriveStaffFields(displayName: string): Pick<Staff, 'sortName' | 'searchTerms'> {
  return { sortName: normaliseText(displayName), searchTerms: buildSearchTerms(displayName) };
}

export function createInvitedStaff(
  details: StaffDetails,
  invitation: { orgId: string; managerId: string | null; now: Date },
): Staff {
  return {
    ...details,
    ...deriveStaffFields(details.displayName),
    ...getNextRevision(undefined, invitation.managerId),
    orgId: invitation.orgId,
    active: true,
    authSubject: null,
    invitedAt: invitation.now,
    joinedAt: null,
  };
}

/** Whoever signed in with a new `email` would read this person's messages and write in their name. */
export function isEmailLocked({ joinedAt }: Staff): boolean {
  return joinedAt !== null;
}

export function applyStaffDetails(stored: Staff, details: StaffDetails, managerId: string): Staff {
  return {
    ...stored,
    ...details,
    ...deriveStaffFields(details.displayName),
    ...getNextRevision(stored, managerId),
  };
}
