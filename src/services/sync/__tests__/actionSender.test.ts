import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildAlertRequest, buildNoteRequest } from '@/dev/fixtures/requests';

import { createQueueSimulation, REJECTED_TEXT } from './queueSimulation';

const VISIT = { id: 'visit', clientId: 'client' };

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function createDisconnectedSimulation() {
  const simulation = await createQueueSimulation();
  simulation.setNetwork('droppingRequests');
  return simulation;
}

describe('startActionSender', () => {
  it('retries a queued alert every 30 s during a long outage', async () => {
    const simulation = await createDisconnectedSimulation();
    await simulation.dispatchAction(buildAlertRequest('fall', VISIT));
    await vi.advanceTimersByTimeAsync(60_000);
    const earlierRequestCount = simulation.getRequestCount();

    await vi.advanceTimersByTimeAsync(300_000);

    expect(simulation.getRequestCount() - earlierRequestCount).toBe(10);
  });

  it('sends an action after a day of failed attempts', async () => {
    const simulation = await createDisconnectedSimulation();
    await simulation.dispatchAction(buildNoteRequest(VISIT, 'Note'));
    await vi.advanceTimersByTimeAsync(24 * 3_600_000);

    simulation.setNetwork('connected');
    await vi.advanceTimersByTimeAsync(30_000);

    expect(simulation.getReceivedActions()).toHaveLength(1);
  });

  it('sends an SOS before an earlier alert', async () => {
    const simulation = await createDisconnectedSimulation();
    await simulation.dispatchAction(buildAlertRequest('fall', VISIT));
    const sos = await simulation.dispatchAction(buildAlertRequest('sos', VISIT));
    await vi.advanceTimersByTimeAsync(0);

    simulation.setNetwork('connected');
    await simulation.flushQueue();

    expect(simulation.getReceivedActions()[0]?.id).toBe(sos.id);
  });

  it('sends an SOS while the request for an earlier alert is stalled', async () => {
    const simulation = await createQueueSimulation();
    simulation.setNetwork('stalled');
    await simulation.dispatchAction(buildAlertRequest('fall', VISIT));
    await vi.advanceTimersByTimeAsync(0);

    simulation.setNetwork('connected');
    const sos = await simulation.dispatchAction(buildAlertRequest('sos', VISIT));
    await vi.advanceTimersByTimeAsync(0);

    expect(simulation.getReceivedActions()).toEqual([sos]);
  });

  it('sends the next action when a stored row cannot be removed', async () => {
    const simulation = await createDisconnectedSimulation();
    await simulation.dispatchAction(buildNoteRequest(VISIT, 'First'));
    await simulation.dispatchAction(buildNoteRequest(VISIT, 'Second'));
    vi.spyOn(simulation.device.keyValueStore, 'removeItems').mockRejectedValue(
      new Error('SQLITE_FULL'),
    );

    simulation.setNetwork('connected');
    await vi.advanceTimersByTimeAsync(30_000);

    expect(simulation.getReceivedActions()).toHaveLength(2);
  });

  it('still lists a rejected action after a restart', async () => {
    const simulation = await createQueueSimulation();
    const action = await simulation.dispatchAction(buildNoteRequest(VISIT, REJECTED_TEXT));
    await simulation.flushQueue();

    await simulation.restartProcess();

    expect(simulation.getState().rejectedActions).toEqual([{ action, reason: 'not_allowed' }]);
  });
});
