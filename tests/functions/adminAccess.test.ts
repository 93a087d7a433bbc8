import { onSnapshot } from 'firebase/firestore';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { createPhone, type Phone } from '@/dev/fixtures/phone';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { CLIENTS } from '@/src/domain/clients/client';
import type { Staff } from '@/src/domain/staff/staff';
import {
  REVOKE_STAFF_SESSIONS,
  SAVE_STAFF,
  SET_STAFF_ACTIVE,
} from '@/src/domain/staff/staffCallables';
import { createDatabase } from '@/src/services/firestore/database';

import { openCarerPhone } from '../sync/support/syncScenario';
import { signInForFile, signInForTest } from './support/signIn';

const agency = await createAgency();
const client = await agency.addClient();
const manager = await signInForFile(agency.manager);

function deactivateStaff({ id }: Staff) {
  return manager.callFunction(SET_STAFF_ACTIVE, { staffId: id, active: false });
}

function revokeSessions({ id }: Staff) {
  return manager.callFunction(REVOKE_STAFF_SESSIONS, { staffId: id });
}

function setRole(staff: Staff, role: Staff['role']) {
  return manager.callFunction(SAVE_STAFF, SAVE_STAFF.inputSchema.parse({ ...staff, role }));
}

async function openPhoneAs(staff: Staff): Promise<Phone> {
  const phone = await createPhone();
  onTestFinished(() => phone.close());
  await phone.signIn(staff);
  return phone;
}

function getSessionState(phone: Phone) {
  return phone.getProcess().sessionManager.store.getState();
}

describe('a running phone', () => {
  it.each([
    ['deactivation', deactivateStaff, 'not_enabled'],
    ['a lost-phone sign-out', revokeSessions, 'expired'],
  ])('is signed out and wiped by %s', async (_description, removeAccess, reason) => {
    const carer = await agency.addStaff();
    const visit = await agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      status: 'in_progress',
    });
    const phone = await openCarerPhone({ agency, carer, client, visit });

    await removeAccess(carer);

    await expect.poll(() => getSessionState(phone)).toEqual({ status: 'signedOut', reason });
    await expect
      .poll(() => phone.device.keyValueStore.getKeys())
      .not.toContainEqual(expect.stringContaining(client.id));
  });

  it.each([
    ['carer', 'manager'],
    ['manager', 'carer'],
  ] as const)('changes role from %s to %s without a new sign-in', async (oldRole, newRole) => {
    const staff = await agency.addStaff({ role: oldRole });
    const phone = await openPhoneAs(staff);

    await setRole(staff, newRole);

    await expect.poll(() => phone.getSyncState().profile.staff.role).toBe(newRole);
  });
});

describe.each([
  ['deactivation', deactivateStaff],
  ['demotion', (staff: Staff) => setRole(staff, 'carer')],
  ['a lost-phone sign-out', revokeSessions],
])('after %s, a manager’s unexpired token', (_description, removeAccess) => {
  it('receives no further data on an open listener', async () => {
    const staff = await agency.addStaff({ role: 'manager' });
    const { firestore } = await signInForTest(staff);
    const { id } = await agency.addClient({ keySafeCode: '1111' });
    const receivedCodes: unknown[] = [];
    const onError = vi.fn();
    const clientRef = createDatabase(firestore, staff.orgId).getDocument(CLIENTS, id);
    onSnapshot(clientRef, (snapshot) => receivedCodes.push(snapshot.data()?.keySafeCode), onError);
    await waitUntil(() => receivedCodes.length > 0);

    await removeAccess(staff);
    await agency.database.getCollection(CLIENTS).doc(id).update({ keySafeCode: '2222' });

    await expect
      .poll(() => onError)
      .toHaveBeenCalledWith(expect.objectContaining({ code: 'permission-denied' }));
    expect(receivedCodes).toEqual(['1111']);
  });

  it('is refused by a callable', async () => {
    const staff = await agency.addStaff({ role: 'manager' });
    const account = await signInForTest(staff);

    await removeAccess(staff);

    await expect(
      account.callFunction(SET_STAFF_ACTIVE, { staffId: staff.id, active: true }),
    ).rejects.toMatchObject({
      code: 'functions/permission-denied',
    });
  });
});

it('lets a carer sign in on a new phone after a lost-phone sign-out', async () => {
  const carer = await agency.addStaff();
  await signInForTest(carer);
  await revokeSessions(carer);
  // `auth_time` has a resolution of one second.
  const nextSecondMs = Math.floor(Date.now() / 1000 + 1) * 1000;
  await waitUntil(() => Date.now() >= nextSecondMs);

  const phone = await openPhoneAs(carer);

  await expect.poll(() => phone.getSyncState().records.staffDirectory).toHaveProperty(carer.id);
});
