import { onTestFinished } from 'vitest';

import type { Agency } from '@/dev/fixtures/agency';
import { signInAs, type SignedInUser } from '@/dev/fixtures/signedInUser';
import { getEntities, requireEntity } from '@/functions/src/shared/snapshots';
import { AUDIT_EVENTS } from '@/src/domain/audit/auditEvent';
import { STAFF, type Staff } from '@/src/domain/staff/staff';

/** Signs `staff` in until the current test finishes. */
export async function signInForTest(staff: Staff): Promise<SignedInUser> {
  const user = await signInAs(staff);
  onTestFinished(() => user.close());
  return user;
}

export async function readStaff({ database }: Agency, staffId: string): Promise<Staff> {
  return requireEntity(await database.getCollection(STAFF).doc(staffId).get());
}

export async function readAuditSummaries(
  { database }: Agency,
  field: 'clientId' | 'staffId' | 'category',
  value: string,
): Promise<string[]> {
  const events = await database.getCollection(AUDIT_EVENTS).where(field, '==', value).get();
  return getEntities(events).map((event) => event.summary);
}
