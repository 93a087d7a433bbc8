import { getFirstName } from '../text/format';
import type { Staff } from './staff';

export type AccountStatus = 'invited' | 'joined' | 'deactivated';

export function getAccountStatus({ active, joinedAt }: Staff): AccountStatus {
  if (!active) return 'deactivated';
  return joinedAt ? 'joined' : 'invited';
}

/** Returns the text that a manager shares with `staff`. The server sends no e-mail. */
export function formatInvitation(staff: Staff, organisationName: string): string {
  return [
    `Hello ${getFirstName(staff.displayName)}, ${organisationName} has invited you to Homeround, the app for our care visits.`,
    `Install it on your phone, tap Sign in and choose the Google account ${staff.email}`,
  ].join('\n\n');
}
