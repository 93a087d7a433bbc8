import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import { runErasure } from '@/dev/fixtures/privacyRequests';
import { addAlert, readAlert } from '@/dev/fixtures/safetyRecords';
import { signInAs, type SignedInUser } from '@/dev/fixtures/signedInUser';
import {
  countClientVisits,
  finishInterruptedErasures,
} from '@/functions/src/privacy/erasure/continueErasure';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { CLIENT_ACCESS } from '@/src/domain/clients/clientAccess';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { ERASE_CLIENT } from '@/src/domain/privacy/erasure';
import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';

import { addClientHistory, CARE_TEXTS, type ClientHistory } from './support/privacyScenario';
import { readAuditSummaries, readDocumentTree } from './support/readRecords';

const VISITS_PER_STEP = 240;
const OTHER_HOME = { lat: 53.9, lng: -1.6 };

let agency: Agency;
let manager: SignedInUser;

beforeAll(async () => {
  agency = await createAgency();
  manager = await signInAs(agency.manager);
});

afterAll(() => manager.close());

async function isClientStored({ database }: Agency, client: Client): Promise<boolean> {
  return (await database.getCollection(CLIENTS).doc(client.id).get()).exists;
}

describe('a completed erasure', () => {
  let history: ClientHistory;
  let storedText: string;

  beforeAll(async () => {
    [history] = await Promise.all([
      addClientHistory(agency, 'Winifred Shaw'),
      addClientHistory(agency, 'Harold Okafor', OTHER_HOME),
    ]);
    await runErasure(manager, history.client);
    const snapshots = await readDocumentTree(agency.database.organisationRef);
    storedText = JSON.stringify(snapshots.map((snapshot) => snapshot.data()));
  });

  it.each(['name', 'lat'] as const)('leaves the client’s %s in no document', (field) => {
    expect(storedText).not.toContain(String(history.client[field]));
  });

  it.each(CARE_TEXTS)('keeps "%s" another client', (text) => {
    expect(storedText).toContain(`${text} Harold Okafor`);
  });

  it('ends the carer’s access', async () => {
    const access = await agency.database.getSubcollection(CLIENT_ACCESS, history.carer.id).get();

    expect(access.size).toBe(0);
  });

  it('keeps the carer’s time, although the visit had no timesheet line yet', async () => {
    const line = await agency.database.getCollection(TIMESHEET_LINES).doc(history.visit.id).get();

    expect(line.data()).toMatchObject({ workedMinutes: 45, clientId: null });
  });

  it('keeps an anonymous SOS', async () => {
    expect(await readAlert(agency, history.sos.id)).toMatchObject({
      raisedBy: history.carer.id,
      clientId: null,
      resolutionNote: 'Note erased with the client’s records',
    });
  });

  it('keeps the receipts', async () => {
    const receipts = agency.database.getCollection(ACTION_RECEIPTS);

    expect((await receipts.where('staffId', '==', history.carer.id).get()).size).toBe(2);
  });

  it('is audited once, however often it is requested', async () => {
    await runErasure(manager, history.client);

    expect(await readAuditSummaries(agency, 'clientId', history.client.id)).toEqual([
      'Erased a client',
    ]);
  });
});

describe('eraseClient', () => {
  it('refuses a client who is not archived', async () => {
    const client = await agency.addClient();

    await expect(runErasure(manager, client)).rejects.toThrow('is not archived');
  });

  it('refuses another name', async () => {
    const client = await agency.addClient({ archived: true });

    await expect(runErasure(manager, { ...client, name: 'Margaret' })).rejects.toThrow('typedName');
  });

  it('refuses while a visit is in progress', async () => {
    const client = await agency.addClient({ archived: true });
    await agency.addVisit({
      clientId: client.id,
      carerId: agency.manager.id,
      status: 'in_progress',
    });

    await expect(runErasure(manager, client)).rejects.toThrow('has a visit in progress');
  });

  it('refuses while a carer’s travel pay may depend on a recent visit', async () => {
    const client = await agency.addClient({ archived: true });
    await agency.addVisit({
      clientId: client.id,
      carerId: agency.manager.id,
      status: 'completed',
      scheduledStart: subDays(new Date(), 1),
    });

    await expect(runErasure(manager, client)).rejects.toThrow('has a recently completed visit');
  });

  it('refuses while an alert is unresolved', async () => {
    const client = await agency.addClient({ archived: true });
    await addAlert(agency, { clientId: client.id, status: 'acknowledged' });

    await expect(runErasure(manager, client)).rejects.toThrow('has an unresolved alert');
  });

  it('keeps the paid travel to a visit that had no timesheet line yet', async () => {
    const previousClient = await agency.addClient(OTHER_HOME);
    const client = await agency.addClient({ archived: true });
    const attendance = { carerId: agency.manager.id, status: 'completed' } as const;
    const previousVisit = await agency.addVisit({
      ...attendance,
      clientId: previousClient.id,
      scheduledStart: subDays(new Date(), 3),
    });
    const visit = await agency.addVisit({
      ...attendance,
      clientId: client.id,
      scheduledStart: previousVisit.scheduledEnd,
      previousVisitId: previousVisit.id,
    });

    await runErasure(manager, client);

    const line = await agency.database.getCollection(TIMESHEET_LINES).doc(visit.id).get();
    expect(line.data()?.travelMeters).toBeGreaterThan(0);
  });

  it('does not erase a client of another organisation', async () => {
    const otherAgency = await createAgency();
    const client = await otherAgency.addClient({ archived: true });

    await expect(runErasure(manager, client)).rejects.toThrow('does not exist');

    expect(await isClientStored(otherAgency, client)).toBe(true);
  });
});

describe('an erasure that needs more than one step', () => {
  async function runFirstStep() {
    const client = await agency.addClient({ archived: true });
    const scheduledStart = subDays(new Date(), 30);
    await agency.addVisits(
      range(VISITS_PER_STEP + 1).map(() => ({
        clientId: client.id,
        carerId: null,
        status: 'cancelled',
        scheduledStart,
      })),
    );
    const input = { clientId: client.id, typedName: client.name };
    return { client, progress: await manager.callFunction(ERASE_CLIENT, input) };
  }

  it('is completed by the next call', async () => {
    const { client, progress } = await runFirstStep();

    await runErasure(manager, client);

    expect(progress).toMatchObject({ isComplete: false, erasedVisitCount: VISITS_PER_STEP });
    expect(await countClientVisits(agency.database, client.id)).toBe(0);
  });

  it('is completed by the scheduled job', async () => {
    const { client } = await runFirstStep();

    await finishInterruptedErasures(agency.getContext());

    expect(await countClientVisits(agency.database, client.id)).toBe(0);
  });
});
