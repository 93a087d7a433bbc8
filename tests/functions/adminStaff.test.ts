import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { buildStaff } from '@/dev/fixtures/builders';
import type { SignedInUser } from '@/dev/fixtures/signedInUser';
import { getMembershipRef } from '@/functions/src/shared/database';
import { NEW_RECORD_REVISION } from '@/src/domain/schema/revision';
import { CLAIM_INVITATION } from '@/src/domain/staff/profile';
import type { Staff } from '@/src/domain/staff/staff';
import {
  REVOKE_STAFF_SESSIONS,
  SAVE_STAFF,
  SET_STAFF_ACTIVE,
} from '@/src/domain/staff/staffCallables';

import { readAuditSummaries, readStaff } from './support/readRecords';
import { ABORTED, FAILED_PRECONDITION, NOT_FOUND } from './support/refusals';
import { signInForFile, signInForTest } from './support/signIn';

const [agency, otherAgency] = await Promise.all([createAgency(), createAgency()]);
const manager = await signInForFile(agency.manager);

function saveStaff(staff: Staff, changes: Partial<Staff>, caller = manager) {
  return caller.callFunction(SAVE_STAFF, SAVE_STAFF.inputSchema.parse({ ...staff, ...changes }));
}

function setActive({ id }: Staff, active: boolean) {
  return manager.callFunction(SET_STAFF_ACTIVE, { staffId: id, active });
}

function revokeSessions({ id }: Staff) {
  return manager.callFunction(REVOKE_STAFF_SESSIONS, { staffId: id });
}

async function readMembership({ uid }: SignedInUser) {
  return (await getMembershipRef(agency.database.firestore, uid).get()).data();
}

/** Adds a person who was deactivated in `agency` and has since signed in to `otherAgency`. */
async function addFormerStaff(overrides: Partial<Staff> = {}) {
  const staff = await agency.addStaff(overrides);
  const account = await signInForTest(staff);
  await setActive(staff, false);
  const newRecord = await otherAgency.addStaff({ email: staff.email });
  await account.callFunction(CLAIM_INVITATION, {});
  return { account, newRecord, formerRecord: await readStaff(agency, staff.id) };
}

describe('saveStaff', () => {
  it('creates an invitation that the person can claim', async () => {
    const carer = buildStaff();

    await saveStaff(carer, { revision: NEW_RECORD_REVISION });

    expect(await readMembership(await signInForTest(carer))).toMatchObject({
      orgId: agency.organisation.id,
      role: 'carer',
      active: true,
    });
  });

  it.each([true, false])(
    'refuses the e-mail address, in any case, of staff with active %s',
    async (active) => {
      const { email } = await agency.addStaff({ active });
      const input = SAVE_STAFF.inputSchema.parse(buildStaff({ revision: NEW_RECORD_REVISION }));

      const request = manager.callFunction(SAVE_STAFF, { ...input, email: email.toUpperCase() });

      await expect(request).rejects.toMatchObject({
        code: 'functions/already-exists',
        details: { field: 'email' },
      });
    },
  );

  it('refuses to overwrite another manager’s edit', async () => {
    const carer = await agency.addStaff({ revision: 2, updatedBy: 'helen' });

    const request = saveStaff(carer, { displayName: 'Amy Reid', revision: 1 });

    await expect(request).rejects.toMatchObject(ABORTED);
  });

  it('names a role change in the audit log', async () => {
    const carer = await agency.addStaff();

    await saveStaff(carer, { role: 'manager' });

    expect(await readAuditSummaries(agency, 'staffId', carer.id)).toEqual([
      'Made a carer a manager',
    ]);
  });
});

describe('a new e-mail address', () => {
  const EMAIL_REFUSAL = { ...FAILED_PRECONDITION, details: { field: 'email' } };

  it('corrects an invitation that has not been claimed', async () => {
    const carer = await agency.addStaff();
    const email = `new.${carer.email}`;

    await saveStaff(carer, { email });

    const account = await signInForTest({ ...carer, email });
    expect(await readMembership(account)).toMatchObject({ staffId: carer.id });
  });

  it('is refused once the person has signed in', async () => {
    const carer = await agency.addStaff();
    await signInForTest(carer);

    const request = saveStaff(carer, { email: `new.${carer.email}` });

    await expect(request).rejects.toMatchObject(EMAIL_REFUSAL);
  });

  it('is refused for former staff who joined another organisation', async () => {
    const { formerRecord } = await addFormerStaff();

    const request = saveStaff(formerRecord, { email: `new.${formerRecord.email}` });

    await expect(request).rejects.toMatchObject(EMAIL_REFUSAL);
  });
});

describe('setStaffActive', () => {
  it('deactivates a carer', async () => {
    const carer = await agency.addStaff();

    await setActive(carer, false);

    expect(await readStaff(agency, carer.id)).toMatchObject({ active: false });
  });

  it('audits a deactivation', async () => {
    const carer = await agency.addStaff();

    await setActive(carer, false);

    expect(await readAuditSummaries(agency, 'staffId', carer.id)).toEqual([
      'Deactivated a staff member',
    ]);
  });

  it('unassigns the future visits of a deactivated carer', async () => {
    const [carer, client] = await Promise.all([agency.addStaff(), agency.addClient()]);
    const visit = await agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      scheduledStart: addDays(new Date(), 1),
    });

    await setActive(carer, false);

    expect(await agency.readVisit(visit.id)).toMatchObject({ carerId: null, status: 'scheduled' });
  });

  it('restores the access of a deactivated carer', async () => {
    const carer = await agency.addStaff();
    const account = await signInForTest(carer);
    await setActive(carer, false);

    await setActive(carer, true);

    expect(await readMembership(account)).toMatchObject({ active: true });
  });
});

describe('the last active manager', () => {
  it('cannot be deactivated', async () => {
    await expect(setActive(agency.manager, false)).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it('cannot be demoted in favour of a manager who has not signed in', async () => {
    await agency.addStaff({ role: 'manager' });

    await expect(saveStaff(agency.manager, { role: 'carer' })).rejects.toMatchObject(
      FAILED_PRECONDITION,
    );
  });

  it('cannot be demoted in favour of a restored manager who joined another organisation', async () => {
    const { formerRecord } = await addFormerStaff({ role: 'manager' });
    await setActive(formerRecord, true);

    await expect(saveStaff(agency.manager, { role: 'carer' })).rejects.toMatchObject(
      FAILED_PRECONDITION,
    );
  });
});

describe.each([
  ['saveStaff', (staff: Staff) => saveStaff(staff, { role: 'manager' })],
  ['setStaffActive', (staff: Staff) => setActive(staff, !staff.active)],
  ['revokeStaffSessions', revokeSessions],
])('%s across organisations', (_name, sendRequest) => {
  it('refuses another organisation’s staff', async () => {
    const invitedCarer = await otherAgency.addStaff();
    const account = await signInForTest(invitedCarer);
    const carer = await readStaff(otherAgency, invitedCarer.id);
    const membership = await readMembership(account);

    await expect(sendRequest(carer)).rejects.toMatchObject(NOT_FOUND);

    expect(await readStaff(otherAgency, carer.id)).toEqual(carer);
    expect(await readMembership(account)).toEqual(membership);
  });

  it('does not change the membership of former staff who joined another organisation', async () => {
    const { account, formerRecord, newRecord } = await addFormerStaff();

    await sendRequest(formerRecord);

    expect(await readMembership(account)).toEqual({
      orgId: otherAgency.organisation.id,
      staffId: newRecord.id,
      role: 'carer',
      active: true,
      sessionsRevokedAt: null,
    });
  });
});
