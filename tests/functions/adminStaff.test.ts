import { addDays } from 'date-fns';
import { getDocs } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { buildStaff } from '@/dev/fixtures/builders';
import { signInAs, type SignedInUser } from '@/dev/fixtures/signedInUser';
import { getMembershipRef } from '@/functions/src/shared/database';
import { NEW_RECORD_REVISION } from '@/src/domain/schema/revision';
import { CLAIM_INVITATION } from '@/src/domain/staff/profile';
import type { Staff } from '@/src/domain/staff/staff';
import {
  REVOKE_STAFF_SESSIONS,
  SAVE_STAFF,
  SET_STAFF_ACTIVE,
} from '@/src/domain/staff/staffCallables';
import { createDatabase } from '@/src/services/firestore/database';
import { buildStaffListQuery, type StaffFilter } from '@/src/services/firestore/queries/admin';

import { readAuditSummaries, readStaff, signInForTest } from './support/adminScenario';

let agency: Agency;
let otherAgency: Agency;
let manager: SignedInUser;

beforeAll(async () => {
  [agency, otherAgency] = await Promise.all([createAgency(), createAgency()]);
  manager = await signInAs(agency.manager);
});

afterAll(() => manager.close());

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

    await expect(request).rejects.toMatchObject({ code: 'functions/aborted' });
  });

  it('names a role change in the audit log', async () => {
    const carer = await agency.addStaff();

    await saveStaff(carer, { role: 'manager' });

    expect(await readAuditSummaries(agency, 'staffId', carer.id)).toEqual([
      'Made a carer a manager',
    ]);
  });

  it('moves access from the old account to the new one when the e-mail address changes', async () => {
    const carer = await agency.addStaff();
    const oldAccount = await signInForTest(carer);
    const email = `new.${carer.email}`;

    await saveStaff(carer, { email });

    const newAccount = await signInForTest({ ...carer, email });
    expect(await readMembership(newAccount)).toMatchObject({ staffId: carer.id, active: true });
    expect(await oldAccount.callFunction(CLAIM_INVITATION, {})).toBeNull();
  });
});

describe('setStaffActive', () => {
  it('deactivates a carer with an audit event', async () => {
    const carer = await agency.addStaff();

    await setActive(carer, false);

    expect(await readStaff(agency, carer.id)).toMatchObject({ active: false });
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
  const REFUSAL = { code: 'functions/failed-precondition' };

  it('cannot be deactivated', async () => {
    await expect(setActive(agency.manager, false)).rejects.toMatchObject(REFUSAL);
  });

  it('cannot be demoted in favour of a manager who has not signed in', async () => {
    await agency.addStaff({ role: 'manager' });

    await expect(saveStaff(agency.manager, { role: 'carer' })).rejects.toMatchObject(REFUSAL);
  });

  it('cannot change their e-mail address', async () => {
    const request = saveStaff(agency.manager, { email: `new.${agency.manager.email}` });

    await expect(request).rejects.toMatchObject(REFUSAL);
  });

  it('remains when two managers demote each other concurrently', async () => {
    const newAgency = await createAgency();
    const [priya, helen] = [newAgency.manager, await newAgency.addStaff({ role: 'manager' })];
    const [priyaAccount, helenAccount] = [await signInForTest(priya), await signInForTest(helen)];

    await Promise.allSettled([
      saveStaff(helen, { role: 'carer' }, priyaAccount),
      saveStaff(priya, { role: 'carer' }, helenAccount),
    ]);

    const staff = await Promise.all([priya, helen].map(({ id }) => readStaff(newAgency, id)));
    expect(staff.map(({ role }) => role).sort()).toEqual(['carer', 'manager']);
  });
});

describe.each([
  [
    'saveStaff',
    (staff: Staff) => saveStaff(staff, { role: 'manager', email: `new.${staff.email}` }),
  ],
  ['setStaffActive', (staff: Staff) => setActive(staff, !staff.active)],
  ['revokeStaffSessions', revokeSessions],
])('%s across organisations', (_name, sendRequest) => {
  it('refuses another organisation’s staff', async () => {
    const invitedCarer = await otherAgency.addStaff();
    const account = await signInForTest(invitedCarer);
    const carer = await readStaff(otherAgency, invitedCarer.id);
    const membership = await readMembership(account);

    await expect(sendRequest(carer)).rejects.toMatchObject({ code: 'functions/not-found' });

    expect(await readStaff(otherAgency, carer.id)).toEqual(carer);
    expect(await readMembership(account)).toEqual(membership);
  });

  it('does not change the membership of former staff who joined another organisation', async () => {
    const carer = await agency.addStaff();
    const account = await signInForTest(carer);
    await setActive(carer, false);
    const newRecord = await otherAgency.addStaff({ email: carer.email });
    await account.callFunction(CLAIM_INVITATION, {});

    await sendRequest(await readStaff(agency, carer.id));

    expect(await readMembership(account)).toEqual({
      orgId: otherAgency.organisation.id,
      staffId: newRecord.id,
      role: 'carer',
      active: true,
      sessionsRevokedAt: null,
    });
  });
});

describe('buildStaffListQuery', () => {
  beforeAll(async () => {
    await agency.addStaff({ displayName: 'Grace Moyo', joinedAt: new Date() });
    await agency.addStaff({ displayName: 'Chloe Moyo' });
    await agency.addStaff({ displayName: 'Nina Moyo', active: false });
  });

  async function listNames(filter: StaffFilter, searchText: string): Promise<string[]> {
    const database = createDatabase(manager.firestore, agency.organisation.id);
    const snapshot = await getDocs(buildStaffListQuery(database, filter, searchText));
    return snapshot.docs.map((document) => document.data().displayName);
  }

  describe.each<[StaffFilter, string[]]>([
    ['active', ['Chloe Moyo', 'Grace Moyo']],
    ['invited', ['Chloe Moyo']],
    ['deactivated', ['Nina Moyo']],
  ])('with the %s filter', (filter, expectedNames) => {
    it('finds the start of a surname', async () => {
      expect(await listNames(filter, 'moy')).toEqual(expectedNames);
    });

    it('lists the staff without a search', async () => {
      expect(await listNames(filter, '')).toEqual(expect.arrayContaining(expectedNames));
    });
  });
});
