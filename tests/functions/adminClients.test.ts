import { addDays, subDays } from 'date-fns';
import { getDocs } from 'firebase/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { buildClient } from '@/dev/fixtures/builders';
import { signInAs, type SignedInUser } from '@/dev/fixtures/signedInUser';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { SAVE_CLIENT, SET_CLIENT_ARCHIVED } from '@/src/domain/clients/clientCallables';
import { NEW_RECORD_REVISION } from '@/src/domain/schema/revision';
import { createDatabase } from '@/src/services/firestore/database';
import {
  buildClientListQuery,
  countOpenVisits,
  type ClientFilter,
} from '@/src/services/firestore/queries/admin';

import { readAuditSummaries } from './support/adminScenario';

let agency: Agency;
let otherAgency: Agency;
let manager: SignedInUser;

beforeAll(async () => {
  [agency, otherAgency] = await Promise.all([createAgency(), createAgency()]);
  manager = await signInAs(agency.manager);
});

afterAll(() => manager.close());

function buildNewClient(overrides: Partial<Client>): Client {
  return buildClient({ revision: NEW_RECORD_REVISION, ...overrides });
}

async function readClient(clientId: string, { database } = agency): Promise<Client | undefined> {
  return (await database.getCollection(CLIENTS).doc(clientId).get()).data();
}

describe('saveClient', () => {
  it('creates a client with an audit event', async () => {
    const client = buildNewClient({ name: 'Zoë O’Neill', phone: '01134960114' });

    await manager.callFunction(SAVE_CLIENT, client);

    expect(await readClient(client.id)).toMatchObject({
      orgId: agency.organisation.id,
      sortName: 'zoe oneill',
      phone: '0113 496 0114',
      revision: 1,
    });
    expect(await readAuditSummaries(agency, 'clientId', client.id)).toEqual(['Added a client']);
  });

  it('accepts a repeated request whose reply was lost', async () => {
    const client = buildNewClient({ name: 'Alan Firth' });
    await manager.callFunction(SAVE_CLIENT, client);

    await expect(manager.callFunction(SAVE_CLIENT, client)).resolves.toBeUndefined();
  });

  it('edits a client', async () => {
    const client = await agency.addClient();

    await manager.callFunction(SAVE_CLIENT, { ...client, keySafeCode: '4821' });

    expect(await readClient(client.id)).toEqual({
      ...client,
      keySafeCode: '4821',
      revision: 2,
      updatedBy: agency.manager.id,
    });
  });

  it('refuses to overwrite another manager’s edit', async () => {
    const client = await agency.addClient({ revision: 2, updatedBy: 'helen' });

    const request = manager.callFunction(SAVE_CLIENT, { ...client, name: 'Peggy', revision: 1 });

    await expect(request).rejects.toMatchObject({ code: 'functions/aborted' });
    expect(await readClient(client.id)).toEqual(client);
  });

  it.each<[keyof Client, Partial<Client>]>([
    ['pinPrecision', { pinPrecision: 'town' }],
    ['dateOfBirth', { dateOfBirth: '2939-04-17' }],
  ])('refuses an unusable %s', async (field, overrides) => {
    const request = manager.callFunction(SAVE_CLIENT, buildNewClient(overrides));

    await expect(request).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      details: { field },
    });
  });

  it('refuses a second client with the same name and address', async () => {
    await agency.addClient({ name: 'Rita Costa' });

    const request = manager.callFunction(SAVE_CLIENT, buildNewClient({ name: 'RITA COSTA' }));

    await expect(request).rejects.toMatchObject({ code: 'functions/already-exists' });
  });

  it('accepts the same name and address with another date of birth', async () => {
    await agency.addClient({ name: 'John Hirst', dateOfBirth: '1935-01-02' });
    const client = buildNewClient({ name: 'John Hirst', dateOfBirth: '1960-03-04' });

    await manager.callFunction(SAVE_CLIENT, client);

    expect(await readClient(client.id)).toBeDefined();
  });

  it('refuses another organisation’s client', async () => {
    const client = await otherAgency.addClient();

    const request = manager.callFunction(SAVE_CLIENT, { ...client, name: 'Peggy' });

    await expect(request).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await readClient(client.id, otherAgency)).toEqual(client);
  });
});

describe('setClientArchived', () => {
  function addFutureVisit({ id }: Client) {
    return agency.addVisit({ clientId: id, carerId: null, scheduledStart: addDays(new Date(), 1) });
  }

  it('archives a client with an audit event', async () => {
    const client = await agency.addClient();

    await manager.callFunction(SET_CLIENT_ARCHIVED, { clientId: client.id, archived: true });

    expect(await readClient(client.id)).toMatchObject({ archived: true });
    expect(await readAuditSummaries(agency, 'clientId', client.id)).toEqual(['Archived a client']);
  });

  it.each([
    ['an active client', false],
    ['a client whose archiving was interrupted', true],
  ])('cancels the future visits of %s', async (_description, archived) => {
    const client = await agency.addClient({ archived });
    const visit = await addFutureVisit(client);

    await manager.callFunction(SET_CLIENT_ARCHIVED, { clientId: client.id, archived: true });

    expect(await agency.readVisit(visit.id)).toMatchObject({ status: 'cancelled' });
  });

  it('restores a client', async () => {
    const client = await agency.addClient({ archived: true });

    await manager.callFunction(SET_CLIENT_ARCHIVED, { clientId: client.id, archived: false });

    expect(await readClient(client.id)).toMatchObject({ archived: false });
  });

  it('refuses another organisation’s client', async () => {
    const client = await otherAgency.addClient();

    const request = manager.callFunction(SET_CLIENT_ARCHIVED, {
      clientId: client.id,
      archived: true,
    });

    await expect(request).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await readClient(client.id, otherAgency)).toEqual(client);
  });
});

describe('countOpenVisits', () => {
  it.each(['clientId', 'carerId'] as const)('counts only open visits by %s', async (field) => {
    const [client, carer] = await Promise.all([agency.addClient(), agency.addStaff()]);
    const ids = { clientId: client.id, carerId: carer.id };
    const now = new Date();
    await agency.addVisits([
      { ...ids, scheduledStart: subDays(now, 1), status: 'missed' },
      { ...ids, status: 'in_progress' },
      { ...ids, status: 'late' },
      { ...ids, scheduledStart: addDays(now, 1) },
      { ...ids, scheduledStart: addDays(now, 2), status: 'cancelled' },
    ]);
    const database = createDatabase(manager.firestore, agency.organisation.id);

    const counts = await countOpenVisits(database, { field, id: ids[field] }, now);

    expect(counts).toEqual({ upcomingCount: 2, inProgressCount: 1 });
  });
});

describe('buildClientListQuery', () => {
  beforeAll(async () => {
    await agency.addClient({ name: 'Cora Brontë' });
    await agency.addClient({ name: 'Anne Brontë', pinPrecision: 'town' });
    await agency.addClient({ name: 'Beth Brontë', pinPrecision: 'town', archived: true });
  });

  async function listNames(filter: ClientFilter, searchText: string): Promise<string[]> {
    const database = createDatabase(manager.firestore, agency.organisation.id);
    const snapshot = await getDocs(buildClientListQuery(database, filter, searchText));
    return snapshot.docs.map((document) => document.data().name);
  }

  describe.each<[ClientFilter, string[]]>([
    ['all', ['Anne Brontë', 'Beth Brontë', 'Cora Brontë']],
    ['active', ['Anne Brontë', 'Cora Brontë']],
    ['needs_pin', ['Anne Brontë']],
    ['archived', ['Beth Brontë']],
  ])('with the %s filter', (filter, expectedNames) => {
    it('finds a surname without case or accents', async () => {
      expect(await listNames(filter, ' BRONTE')).toEqual(expectedNames);
    });

    it('lists the clients without a search', async () => {
      expect(await listNames(filter, '')).toEqual(expect.arrayContaining(expectedNames));
    });
  });
});
