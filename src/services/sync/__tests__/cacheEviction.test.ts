import { addDays } from 'date-fns';
import { expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { createTrackingSimulation, VISIT } from '../../tracking/__tests__/trackingSimulation';

it("evicts next week's visit to store a change to today's", async () => {
  const { device, setVisits, restartProcess } = await createTrackingSimulation();
  const distantVisit = buildVisit({ scheduledStart: addDays(VISIT.scheduledStart, 7) });
  setVisits([VISIT, distantVisit]);
  await restartProcess();
  device.keyValueStore.setCapacityBytes(device.keyValueStore.getSizeBytes());

  setVisits([{ ...VISIT, status: 'in_progress', arrivedAt: VISIT.scheduledStart }, distantVisit]);
  const { syncStore } = await restartProcess();

  expect(syncStore.getState().records.visits[VISIT.id]?.status).toBe('in_progress');
});
