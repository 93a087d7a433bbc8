import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { getAdminFirestore } from '@/dev/adminFirestore';
import { createAgency } from '@/dev/fixtures/agency';
import { signInWithEmail } from '@/dev/fixtures/signedInUser';
import {
  createOrganisation,
  newOrganisationSchema,
} from '@/functions/src/accounts/createOrganisation';
import { CLAIM_INVITATION } from '@/src/domain/staff/profile';

const agency = await createAgency();

async function claimWithEmail(email: string, isEmailVerified = true) {
  const user = await signInWithEmail(email, isEmailVerified);
  return user.callFunction(CLAIM_INVITATION, {});
}

describe('claimInvitation', () => {
  it('stores the uid as authSubject on the first sign-in', async () => {
    const carer = await agency.addStaff();
    const user = await signInWithEmail(carer.email);

    const profile = await user.callFunction(CLAIM_INVITATION, {});

    expect(profile?.staff).toMatchObject({ id: carer.id, authSubject: user.uid });
  });

  it('returns the same profile on a later sign-in', async () => {
    const { email } = await agency.addStaff();
    const firstProfile = await claimWithEmail(email);

    expect(await claimWithEmail(email)).toEqual(firstProfile);
  });

  it('compares the address without case', async () => {
    const carer = await agency.addStaff();

    const profile = await claimWithEmail(carer.email.toUpperCase());

    expect(profile?.staff.id).toBe(carer.id);
  });

  it('refuses an unverified address', async () => {
    const { email } = await agency.addStaff();

    expect(await claimWithEmail(email, false)).toBeNull();
  });

  it('refuses an unknown address', async () => {
    expect(await claimWithEmail(`${randomUUID()}@example.com`)).toBeNull();
  });

  it('refuses inactive staff', async () => {
    const { email } = await agency.addStaff({ active: false });

    expect(await claimWithEmail(email)).toBeNull();
  });

  it('refuses an invitation that another account has claimed', async () => {
    const { email } = await agency.addStaff({ authSubject: randomUUID() });

    expect(await claimWithEmail(email)).toBeNull();
  });
});

describe('createOrganisation', () => {
  function createWithManager(managerEmail: string) {
    const input = newOrganisationSchema.parse({
      name: 'Riverside Care',
      timeZone: 'Europe/London',
      onCallPhone: '01134960100',
      managerEmail,
      managerName: 'Jo Baker',
    });
    return createOrganisation(getAdminFirestore(), input, new Date());
  }

  it('invites a first manager who can sign in', async () => {
    const email = `${randomUUID()}@example.com`;
    await createWithManager(email);

    const profile = await claimWithEmail(email);

    expect(profile).toMatchObject({
      staff: { role: 'manager' },
      organisation: { name: 'Riverside Care' },
    });
  });

  it('refuses a manager who is active in another organisation', async () => {
    await expect(createWithManager(agency.manager.email)).rejects.toThrow('already belongs');
  });
});
