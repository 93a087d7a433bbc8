import { beforeEach, expect, it } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { SAVE_SETTINGS, type Settings } from '@/src/domain/organisation/settings';

import { readAuditSummaries } from './support/readRecords';
import { ABORTED } from './support/refusals';
import { signInForTest } from './support/signIn';

let agency: Agency;

beforeEach(async () => {
  agency = await createAgency();
});

async function saveSettings(changes: Partial<Settings>): Promise<void> {
  const manager = await signInForTest(agency.manager);
  await manager.callFunction(SAVE_SETTINGS, { ...agency.organisation, ...changes });
}

async function readOrganisation() {
  return (await agency.database.organisationRef.get()).data();
}

it('saves every setting of a new agency', async () => {
  const settings = {
    name: 'Elm Care',
    onCallPhone: '0113 496 0999',
    drivingSpeedKmh: 48,
    timeZone: 'Europe/Dublin',
  };

  await saveSettings(settings);

  expect(await readOrganisation()).toMatchObject({ ...settings, revision: 2 });
});

it('audits a save', async () => {
  await saveSettings({ name: 'Elm Care' });

  expect(await readAuditSummaries(agency, 'category', 'settings')).toHaveLength(1);
});

it('refuses a new time zone once a visit exists', async () => {
  await agency.addVisit({ clientId: (await agency.addClient()).id, carerId: null });

  const request = saveSettings({ timeZone: 'Europe/Gibraltar' });

  await expect(request).rejects.toMatchObject({ details: { field: 'timeZone' } });
  expect(await readOrganisation()).toEqual(agency.organisation);
});

it('saves the other settings when a visit exists', async () => {
  await agency.addVisit({ clientId: (await agency.addClient()).id, carerId: null });

  await saveSettings({ name: 'Elm Care' });

  expect(await readOrganisation()).toMatchObject({ name: 'Elm Care' });
});

it('does not change another organisation whose id is in the request', async () => {
  const { organisation, database } = await createAgency();
  const request = { ...organisation, orgId: organisation.id, name: 'Elm Care' };

  await saveSettings(request);

  expect((await database.organisationRef.get()).data()).toEqual(organisation);
});

it('refuses to overwrite another manager’s edit', async () => {
  await agency.database.organisationRef.update({ revision: 2, updatedBy: 'helen' });

  await expect(saveSettings({ name: 'Elm Care' })).rejects.toMatchObject(ABORTED);
});
