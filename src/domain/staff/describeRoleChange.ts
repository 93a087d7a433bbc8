import { getFirstName } from '../text/format';
import type { StaffDetails } from './staffDetails';

/** Tells the manager `managerId` what a change to `role` means for the staff member's access. */
export function describeRoleChange(
  { id, displayName, role }: StaffDetails,
  managerId: string,
): string {
  const subject = id === managerId ? 'You' : getFirstName(displayName);
  return role === 'manager'
    ? `${subject} will see every client’s records, receive alerts, and manage staff and pay.`
    : `${subject} will lose the Live board, alerts, the rota and Admin straight away.`;
}
