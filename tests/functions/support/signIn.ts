import { afterAll, onTestFinished } from 'vitest';

import { signInAs, type SignedInUser } from '@/dev/fixtures/signedInUser';
import type { Staff } from '@/src/domain/staff/staff';

/** Signs `staff` in until the current test finishes. */
export async function signInForTest(staff: Staff): Promise<SignedInUser> {
  const user = await signInAs(staff);
  onTestFinished(() => user.close());
  return user;
}

/** Signs `staff` in until every test of the file has finished. Call it at the top level. */
export async function signInForFile(staff: Staff): Promise<SignedInUser> {
  const user = await signInAs(staff);
  afterAll(() => user.close());
  return user;
}
