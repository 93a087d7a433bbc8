import { subHours, subSeconds } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { addClientRecords, buildLog } from '@/dev/fixtures/careRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';

import { openCarerPhone } from './support/syncScenario';

const HISTORY_LENGTH = 20;

/** Caches hourly logs up to `newestTime`: enough that the phone replaces the feed's query. */
async function cacheLongHistory(newestTime: Date) {
  const scenario = await createVisitScenario();

  function addLogs(times: Date[]): Promise<void> {
    const logs = times.map((recordedAt) => buildLog({ clientId: scenario.client.id, recordedAt }));
    return addClientRecords(scenario.agency, OBSERVATION_LOGS, logs);
  }

  await addLogs(range(HISTORY_LENGTH).map((index) => subHours(newestTime, index)));
  const phone = await openCarerPhone(scenario);
  const countCachedLogs = () => Object.keys(phone.getSyncState().records.observationLogs).length;
  await waitUntil(() => countCachedLogs() === HISTORY_LENGTH);
  await phone.waitForListeners();
  return { addLogs, countCachedLogs };
}

describe('a feed with a long history', () => {
  it('adds a new record to the cached ones', async () => {
    const { addLogs, countCachedLogs } = await cacheLongHistory(new Date());

    await addLogs([new Date()]);

    await expect.poll(countCachedLogs).toBe(HISTORY_LENGTH + 1);
  });

  it('receives a record that commits after one with a later timestamp', async () => {
    const newestTime = new Date();
    const { addLogs, countCachedLogs } = await cacheLongHistory(newestTime);

    await addLogs([subSeconds(newestTime, 5)]);

    await expect.poll(countCachedLogs).toBe(HISTORY_LENGTH + 1);
  });
});
