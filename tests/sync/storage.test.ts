import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { addClientRecords, buildAssessment } from '@/dev/fixtures/careRecords';
import type { Phone } from '@/dev/fixtures/phone';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { ASSESSMENTS } from '@/src/domain/clients/assessment';

import {
  completeVisit,
  createOfflineScenario,
  createSyncScenario,
  END_NOTE,
  LOG_TEXT,
  openCarerPhone,
  readLogTexts,
  reconnectAndDrain,
  recordNote,
} from './support/syncScenario';

async function findKey({ device }: Phone, suffix: string): Promise<string | undefined> {
  return (await device.keyValueStore.getKeys()).find((key) => key.endsWith(suffix));
}

async function corruptRow(phone: Phone, keySuffix: string): Promise<void> {
  const key = await findKey(phone, keySuffix);
  if (!key) throw new Error(`No row has a key that ends with ${keySuffix}`);
  await phone.device.keyValueStore.setItems([[key, 'not ciphertext']]);
}

function fillStorage({ device }: Phone): void {
  device.keyValueStore.setCapacityBytes(device.keyValueStore.getSizeBytes());
}

describe('the key-value store', () => {
  it('holds no readable client name, address or note', async () => {
    const scenario = await createOfflineScenario();
    const { keyValueStore } = scenario.phone.device;
    await completeVisit(scenario);
    await scenario.phone.getSession().drafts.saveDraft('note', 'Half a sentence');

    const pairs = await keyValueStore.getItems(await keyValueStore.getKeys());

    const content = pairs
      .map(([key, value]) => [key, value, Buffer.from(value, 'base64').toString()].join())
      .join();
    for (const text of ['Margaret', 'Alder Grove', LOG_TEXT, END_NOTE, 'Half a sentence']) {
      expect(content).not.toContain(text);
    }
  });
});

describe('full storage', () => {
  it('refuses an action without showing it as saved', async () => {
    const scenario = await createOfflineScenario();
    fillStorage(scenario.phone);

    await expect(recordNote(scenario)).rejects.toThrow('Storage is full');

    expect(scenario.phone.getSyncState().records.observationLogs).toEqual({});
  });

  it("evicts next week's visits to store an action", async () => {
    const scenario = await createSyncScenario();
    const { agency, carer, client, phone } = scenario;
    const distantVisit = await agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      scheduledStart: addDays(new Date(), 7),
    });
    await waitUntil(async () => (await findKey(phone, distantVisit.id)) !== undefined);
    phone.setAirplaneMode(true);
    fillStorage(phone);

    const action = await recordNote(scenario);
    await phone.restart();

    expect(phone.getSyncState().pendingActions).toMatchObject([{ id: action.id }]);
  });
});

describe('an unreadable cache row', () => {
  it('leaves the other rows usable', async () => {
    const { phone, visit, client } = await createOfflineScenario();
    await corruptRow(phone, `visits/${visit.id}`);

    await phone.restart();

    expect(phone.getSyncState().records.clients).toEqual({ [client.id]: client });
  });

  it('is fetched again although newer records are cached', async () => {
    const scenario = await createVisitScenario();
    const clientId = scenario.client.id;
    const older = buildAssessment({ clientId, title: 'Older', updatedAt: addDays(new Date(), -1) });
    await addClientRecords(scenario.agency, ASSESSMENTS, [older, buildAssessment({ clientId })]);
    const phone = await openCarerPhone(scenario);
    await waitUntil(async () => (await findKey(phone, older.id)) !== undefined);
    await corruptRow(phone, `assessments/${older.id}`);

    await phone.restart();

    await expect
      .poll(() => phone.getSyncState().records.assessments[older.id]?.title)
      .toBe('Older');
  });
});

describe('an unreadable queue row', () => {
  it('is reported to the user', async () => {
    const scenario = await createOfflineScenario();
    const action = await recordNote(scenario);
    await corruptRow(scenario.phone, `queue/${action.id}`);

    await scenario.phone.restart();

    expect(scenario.phone.getSyncState().unreadableActionCount).toBe(1);
  });
});

describe('an unreadable secure store', () => {
  it('loses no action once it can be read again', async () => {
    const scenario = await createOfflineScenario();
    const { phone } = scenario;
    await recordNote(scenario);
    phone.device.secureStore.setError(new Error('The keychain is locked'));
    await phone.restart();

    phone.device.secureStore.setError(null);
    await phone.getProcess().sessionManager.restoreSession();
    await reconnectAndDrain(phone);

    expect(await readLogTexts(scenario)).toEqual([LOG_TEXT]);
  });
});

describe('the access window', () => {
  it('expires a cached client offline', async () => {
    const { phone } = await createOfflineScenario();
    phone.device.clock.setNow(addDays(new Date(), 8));

    await phone.restart();

    const keys = await phone.device.keyValueStore.getKeys();
    expect(keys.filter((key) => key.includes('/clients/'))).toEqual([]);
  });
});
