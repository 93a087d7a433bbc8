import { describe, expect, it, vi } from 'vitest';

import { buildAlertRequest, buildNoteRequest } from '@/dev/fixtures/requests';
import { createEndRequest } from '@/src/domain/sync/visitRequests';
import type { Visit } from '@/src/domain/visits/visit';

import { buildFix, createTrackingSimulation, VISIT } from './trackingSimulation';

const STARTED_VISIT: Visit = {
  ...VISIT,
  status: 'in_progress',
  arrivedAt: VISIT.scheduledStart,
  startActionId: 'start',
};

describe('a visit that another phone started', () => {
  async function createSecondPhone() {
    const simulation = await createTrackingSimulation();
    simulation.setVisits([STARTED_VISIT]);
    await vi.advanceTimersByTimeAsync(0);
    return simulation;
  }

  it('does not start the background service', async () => {
    const { device } = await createSecondPhone();

    expect(device.backgroundLocation.isRunning()).toBe(false);
  });

  it('is reported in updateStatus', async () => {
    const { tracker } = await createSecondPhone();

    expect(tracker.store.getState().updateStatus).toBe('other_phone');
  });

  it('is a duty, so that SOS is available', async () => {
    const { shift } = await createSecondPhone();

    expect(shift.store.getState().duty?.visitId).toBe(VISIT.id);
  });

  it('suspends the pings of a shift on this phone', async () => {
    const { shift, tracker, writes } = await createSecondPhone();
    shift.startShift();

    await tracker.recordFixes([buildFix()]);

    expect(writes).toEqual([]);
  });

  it('sends no position after a restart', async () => {
    const { restartProcess, writes } = await createSecondPhone();
    const { tracker } = await restartProcess();

    await tracker.recordFixes([buildFix()]);

    expect(writes).toEqual([]);
  });

  it("does not hide the other phone's position when it ends", async () => {
    const { tracker, setVisits, writes } = await createSecondPhone();

    setVisits([{ ...VISIT, status: 'completed' }]);
    await tracker.sendPendingPings();

    expect(writes).toEqual([]);
  });

  it('hides the position when this phone ends it', async () => {
    const { queue, tracker, writes } = await createSecondPhone();

    await queue.enqueueAction(createEndRequest(STARTED_VISIT, null, VISIT.scheduledEnd));
    await tracker.sendPendingPings();

    expect(writes).toMatchObject([{ kind: 'hide' }]);
  });

  it.each([
    ['a note', buildNoteRequest(VISIT, 'Note')],
    ['an SOS', buildAlertRequest('sos', VISIT)],
  ])('is tracked once this phone records %s for it', async (_description, request) => {
    const { queue, tracker, getReceivedPings } = await createSecondPhone();
    await queue.confirmAction(await queue.enqueueAction(request));

    await tracker.recordFixes([buildFix()]);

    expect(getReceivedPings()).toHaveLength(1);
  });
});

describe('a visit that this phone started', () => {
  it('is tracked after a restart with a cache that lacks the start', async () => {
    const { startVisit, setVisits, restartProcess, getReceivedPings } =
      await createTrackingSimulation();
    await startVisit();
    setVisits([VISIT]);
    const { tracker } = await restartProcess();
    setVisits([STARTED_VISIT]);

    await tracker.recordFixes([buildFix()]);

    expect(getReceivedPings()).toHaveLength(1);
  });

  it('is tracked after a restart without a stored ownership row', async () => {
    const { storage, startVisit, restartProcess, getReceivedPings } =
      await createTrackingSimulation();
    await startVisit();
    await restartProcess();
    await storage.removeByPrefix('tracking/');
    const { tracker } = await restartProcess();

    await tracker.recordFixes([buildFix()]);

    expect(getReceivedPings()).toHaveLength(1);
  });
});
