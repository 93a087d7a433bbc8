import { noop } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';

import { createAlertRequest } from '@/src/domain/alerts/alertRequest';
import type { ActionRequest } from '@/src/domain/sync/pendingAction';

import {
  buildFix,
  createTrackingSimulation,
  VISIT,
} from '../../tracking/__tests__/trackingSimulation';
import { createSosController } from '../sosController';

const COUNTDOWN_MS = 3000;

async function createSosSimulation({ isVisitStarted = true } = {}) {
  const simulation = await createTrackingSimulation();
  const { device, queue, shift, syncStore, tracker } = simulation;
  if (isVisitStarted) await simulation.startVisit();
  const sync = {
    store: syncStore,
    dispatchAction: (request: ActionRequest) => queue.enqueueAction(request),
  };
  return {
    ...simulation,
    sos: createSosController(device, { sync, shift, tracker }),
    getAlerts: () => Object.values(syncStore.getState().records.alerts),
  };
}

describe('SosController', () => {
  it('raises nothing before three seconds', async () => {
    const { sos, getAlerts } = await createSosSimulation();

    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS - 1);

    expect(getAlerts()).toEqual([]);
  });

  it('raises an SOS with the visit, position and battery level after three seconds', async () => {
    const { device, sos, getAlerts } = await createSosSimulation();
    device.location.setPosition({ lat: 53.9 });

    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);

    expect(getAlerts()).toMatchObject([
      { category: 'sos', visitId: VISIT.id, position: { lat: 53.9 }, batteryPercent: 80 },
    ]);
  });

  it('attaches the visit that the carer could not start', async () => {
    const { queue, sos, getAlerts } = await createSosSimulation({ isVisitStarted: false });
    vi.setSystemTime(VISIT.scheduledStart);
    await queue.enqueueAction(
      createAlertRequest(
        { category: 'cannot_start', cannotStartReason: 'no_gps', description: '' },
        { visit: VISIT, isOnDuty: false, position: null, batteryPercent: null },
      ),
    );

    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);

    expect(getAlerts().at(-1)).toMatchObject({ category: 'sos', visitId: VISIT.id });
  });

  it('raises nothing after a cancellation', async () => {
    const { device, sos, getAlerts } = await createSosSimulation();
    sos.startCountdown();

    sos.cancelCountdown();
    device.appLifecycle.setState('background');
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);

    expect(getAlerts()).toEqual([]);
  });

  it('raises one SOS after a double tap', async () => {
    const { sos, getAlerts } = await createSosSimulation();

    sos.startCountdown();
    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(3 * COUNTDOWN_MS);

    expect(getAlerts()).toHaveLength(1);
  });

  it.each(['inactive', 'background'] as const)(
    'raises at once when the app is %s',
    async (state) => {
      const { device, sos, getAlerts } = await createSosSimulation();
      sos.startCountdown();

      device.appLifecycle.setState(state);

      expect(getAlerts()).toHaveLength(1);
    },
  );

  it('waits for neither a fix nor the battery level', async () => {
    const { device, sos, getAlerts } = await createSosSimulation();
    vi.spyOn(device.battery, 'getPercent').mockReturnValue(new Promise(noop));

    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);

    expect(getAlerts()).toMatchObject([{ position: null, batteryPercent: null }]);
  });

  it('uses the last tracked position if no fix arrives', async () => {
    const { sos, tracker, getAlerts } = await createSosSimulation();
    await tracker.recordFixes([{ ...buildFix(), lat: 53.9 }]);

    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);

    expect(getAlerts()).toMatchObject([{ position: { lat: 53.9 } }]);
  });

  it('keeps the carer on duty after the visit ends', async () => {
    const { sos, shift, setVisits } = await createSosSimulation();
    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);

    setVisits([]);

    expect(shift.store.getState().duty).toEqual({ visitId: null, endsAt: null });
  });

  it('prevents the end of the shift while the SOS is unacknowledged', async () => {
    const { sos, shift, setVisits } = await createSosSimulation();
    setVisits([]);
    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);

    shift.endShift();

    expect(shift.store.getState().duty).not.toBeNull();
  });

  it('keeps the last position visible after a sign-out', async () => {
    const { sos, shift, tracker, setVisits, writes } = await createSosSimulation();
    setVisits([]);
    sos.startCountdown();
    await vi.advanceTimersByTimeAsync(COUNTDOWN_MS);
    await tracker.recordFixes([buildFix()]);

    shift.endShift();
    await tracker.endSharing();

    const updates = writes.filter((write) => !Array.isArray(write));
    expect(updates.at(-1)).toMatchObject({ kind: 'show' });
  });
});
