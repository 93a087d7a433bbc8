import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { buildClient } from '@/dev/fixtures/builders';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { SAVE_CLIENT, SET_CLIENT_ARCHIVED } from '@/src/domain/clients/clientCallables';
import { NEW_RECORD_REVISION } from '@/src/domain/schema/revision';

import { readAuditSummaries } from './support/readRecords';
import { ABORTED, NOT_FOUND } from './support/refusals';
import { signInForFile } from './support/signIn';

const [agency, otherAgency] = await Promise.all([createAgency(), createAgency()]);
const manager = await signInForFile(agency.manager);

function buildNewClient(overrides: Partial<Client>): Client {
  return buildClient({ revision: NEW_RECORD_REVISION, ...overrides });
}

async function readClient(clientId: string, { database } = agency): Promise<Client | undefined> {
  return (await database.getCollection(CLIENTS).doc(clientId).get()).data();
}

describe('saveClient', () => {
  it('creates a client', async () => {
    const client = buildNewClient({ name: 'Zoë O’Neill', phone: '01134960114' });

    await manager.callFunction(SAVE_CLIENT, client);

    expect(await readClient(client.id)).toMatchObject({
      orgId: agency.organisation.id,
      sortName: 'zoe oneill',
      phone: '0113 496 0114',
      revision: 1,
    });
  });

  it('audits a new client', async () => {
    const client = buildNewClient({ name: 'Iris Bell' });

    await manager.callFunction(SAVE_CLIENT, client);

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

    await expect(request).rejects.toMatchObject(ABORTED);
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

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readClient(client.id, otherAgency)).toEqual(client);
  });
});

describe('setClientArchived', () => {
  function addFutureVisit({ id }: Client) {
    return agency.addVisit({ clientId: id, carerId: null, scheduledStart: addDays(new Date(), 1) });
  }

  it('archives a client', async () => {
    const client = await agency.addClient();

    await manager.callFunction(SET_CLIENT_ARCHIVED, { clientId: client.id, archived: true });

    expect(await readClient(client.id)).toMatchObject({ archived: true });
  });

  it('audits the archiving', async () => {
    const client = await agency.addClient();

    await manager.callFunction(SET_CLIENT_ARCHIVED, { clientId: client.id, archived: true });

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

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readClient(client.id, otherAgency)).toEqual(client);
  });
});
