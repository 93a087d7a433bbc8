import { addDays } from 'date-fns/addDays';
import { keyBy } from 'es-toolkit/array/keyBy';
import { describe, expect, it } from 'vitest';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { buildOrganisation, buildStaff } from '@/dev/fixtures/builders';
import { buildLog } from '@/dev/fixtures/careRecords';

import { openEncryptedStore } from '../../storage/encryptedStore';
import { openLocalState } from '../localState';

const CLIENT_ID = 'client';
const LOGS = [buildLog({ clientId: CLIENT_ID }), buildLog({ clientId: CLIENT_ID })];
const LOGS_BY_ID = keyBy(LOGS, (log) => log.id);

async function createCacheWithRowPerLog() {
  const device = createFakeDevice();
  const profile = { staff: buildStaff(), organisation: buildOrganisation() };
  const { id: staffId, orgId } = profile.staff;
  const now = device.clock.getNow();
  const access = {
    id: CLIENT_ID,
    orgId,
    staffId,
    validFrom: addDays(now, -1),
    validUntil: addDays(now, 1),
  };
  const storage = await openEncryptedStore(device, staffId);
  await storage.writeRows([
    { key: `cache/clientAccess/${CLIENT_ID}`, value: access },
    ...LOGS.map((log) => ({ key: `cache/observationLogs/${log.id}`, value: log })),
  ]);

  return {
    clock: device.clock,
    openState: () =>
      openLocalState(device, storage, { profile, lastSyncedAt: null, clockOffsetMs: 0 }),
    findLogKeys: async () =>
      (await device.keyValueStore.getKeys()).filter((key) => key.includes('/observationLogs/')),
  };
}

describe('a cache with one row for each log', () => {
  it('opens with every log', async () => {
    const { openState } = await createCacheWithRowPerLog();

    const { store } = await openState();

    expect(store.getState().records.observationLogs).toEqual(LOGS_BY_ID);
  });

  it('is rewritten with one row for each client', async () => {
    const { openState, findLogKeys } = await createCacheWithRowPerLog();

    await openState();

    expect(await findLogKeys()).toHaveLength(1);
  });

  it('still has every log after it is rewritten', async () => {
    const { openState } = await createCacheWithRowPerLog();
    await openState();

    const { store } = await openState();

    expect(store.getState().records.observationLogs).toEqual(LOGS_BY_ID);
  });

  it('loses the rewritten row when access to the client ends', async () => {
    const { clock, openState, findLogKeys } = await createCacheWithRowPerLog();
    await openState();
    clock.setNow(addDays(clock.getNow(), 2));

    await openState();

    expect(await findLogKeys()).toEqual([]);
  });
});
