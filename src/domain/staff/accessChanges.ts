import { getFirstName } from '../text/format';
import { getAccountStatus } from './invitation';
import type { Staff } from './staff';
import type { StaffDetails } from './staffDetails';

/** Returns a sentence for each way in which saving `details` changes the access that `stored` has. */
export function describeAccessChanges(
  stored: Staff,
  details: StaffDetails,
  managerId: string,
): string[] {
  const subject = stored.id === managerId ? 'You' : getFirstName(details.displayName);
  const sentences: string[] = [];

  if (details.role !== stored.role) {
    sentences.push(
      details.role === 'manager'
        ? `${subject} will see every client’s records, receive alerts, and manage staff and pay.`
        : `${subject} will lose the Live board, alerts, the rota and Admin straight away.`,
    );
  }
  if (details.email !== stored.email && getAccountStatus(stored) === 'joined') {
    sentences.push(
      `${subject} will be signed out straight away, even during a visit, and must sign in again as ${details.email}. Visits and records stay.`,
    );
  }
  return sentences;
}
