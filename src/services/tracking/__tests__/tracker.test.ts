import { describe, expect, it, vi } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { buildFix, createTrackingSimulation, VISIT } from './trackingSimulation';

describe('pings', () => {
  it('sends nothing off shift', async () => {
    const { tracker, writes } = await createTrackingSimulation();

    await tracker.recordFixes([buildFix()]);

    expect(writes).toEqual([]);
  });

  it('sends one ping per 2 minutes of fix time', async () => {
    const { shift, tracker, getReceivedPings } = await createTrackingSimulation();
    shift.startShift();
    const fixes = [0, 30, 119, 120, 200, 240].map(buildFix);
    await tracker.recordFixes(fixes.slice(0, 1));
    vi.setSystemTime('2027-01-12T09:04Z');

    await tracker.recordFixes(fixes.slice(1));

    expect(getReceivedPings().map((ping) => ping.at)).toEqual([
      new Date('2027-01-12T09:00Z'),
      new Date('2027-01-12T09:02Z'),
      new Date('2027-01-12T09:04Z'),
    ]);
  });

  it('sends pings with visitId during a visit without a shift', async () => {
    const { tracker, startVisit, getReceivedPings } = await createTrackingSimulation();
    await startVisit();

    await tracker.recordFixes([buildFix()]);

    expect(getReceivedPings()).toMatchObject([{ visitId: VISIT.id }]);
  });

  it('stamps a ping with the corrected clock', async () => {
    const { shift, tracker, syncStore, getReceivedPings } = await createTrackingSimulation();
    syncStore.setState({ clockOffsetMs: -3_600_000 });
    shift.startShift();

    await tracker.recordFixes([buildFix()]);

    expect(getReceivedPings()).toMatchObject([{ at: new Date('2027-01-12T08:00Z') }]);
  });

  it('continues after the device clock is set back', async () => {
    const { shift, tracker, getReceivedPings } = await createTrackingSimulation();
    shift.startShift();
    await tracker.recordFixes([buildFix()]);
    vi.setSystemTime('2027-01-12T08:00Z');

    await tracker.recordFixes([buildFix()]);

    expect(getReceivedPings()).toHaveLength(2);
  });

  it('ignores a cached fix from before the shift', async () => {
    const { shift, tracker, writes } = await createTrackingSimulation();
    shift.startShift();

    await tracker.recordFixes([buildFix(-600)]);

    expect(writes).toEqual([]);
  });

  it('ignores a mocked fix', async () => {
    const { shift, tracker, writes } = await createTrackingSimulation();
    shift.startShift();

    await tracker.recordFixes([{ ...buildFix(), isMocked: true }]);

    expect(writes).toEqual([]);
  });

  it('sends a ping with storage full', async () => {
    const { device, shift, tracker, getReceivedPings } = await createTrackingSimulation();
    device.keyValueStore.setCapacityBytes(0);
    shift.startShift();

    await tracker.recordFixes([buildFix()]);

    expect(getReceivedPings()).toHaveLength(1);
  });
});

describe('the end of a shift', () => {
  it('hides the shared position', async () => {
    const { shift, tracker, writes } = await createTrackingSimulation();
    shift.startShift();

    shift.endShift();
    await tracker.sendPendingPings();

    expect(writes).toEqual([{ kind: 'hide', shiftEndsAt: new Date() }]);
  });

  it('discards a ping that was still being prepared', async () => {
    const { shift, tracker, getReceivedPings } = await createTrackingSimulation();
    shift.startShift();

    const recording = tracker.recordFixes([buildFix()]);
    shift.endShift();
    await recording;

    expect(getReceivedPings()).toEqual([]);
  });

  it('is detected by a background fix while no timer runs', async () => {
    const { shift, tracker, writes } = await createTrackingSimulation();
    shift.startShift();
    vi.setSystemTime('2027-01-12T11:15Z');

    await tracker.recordFixes([buildFix()]);
    await tracker.sendPendingPings();

    expect(writes).toMatchObject([{ kind: 'hide' }]);
  });

  it('stops the background service', async () => {
    const { device, shift, tracker } = await createTrackingSimulation();
    shift.startShift();
    await tracker.refreshUpdates();

    shift.endShift();
    await vi.advanceTimersByTimeAsync(0);

    expect(device.backgroundLocation.isRunning()).toBe(false);
  });

  it('is not undone by a visit that is added later', async () => {
    const { shift, setVisits } = await createTrackingSimulation();
    shift.startShift();
    await vi.advanceTimersByTimeAsync(3 * 3_600_000);

    setVisits([buildVisit({ scheduledStart: new Date('2027-01-12T18:00Z') })]);

    expect(shift.store.getState().duty).toBeNull();
  });
});

describe('the background service', () => {
  it('starts again after a restart during a shift', async () => {
    const { device, shift, tracker, restartProcess } = await createTrackingSimulation();
    shift.startShift();
    await tracker.refreshUpdates();
    await device.backgroundLocation.stopUpdates();

    await restartProcess();
    await vi.advanceTimersByTimeAsync(0);

    expect(device.backgroundLocation.isRunning()).toBe(true);
  });

  it('reports a start that the system refuses in the background', async () => {
    const { device, shift, tracker } = await createTrackingSimulation();
    device.appLifecycle.setState('background');

    shift.startShift();
    await vi.advanceTimersByTimeAsync(0);

    expect(tracker.store.getState().updateStatus).toBe('foreground_only');
  });

  it('reports a missing permission without prompting', async () => {
    const { device, shift, tracker } = await createTrackingSimulation();
    device.location.setPermission('undetermined');

    shift.startShift();
    await vi.advanceTimersByTimeAsync(0);

    expect(tracker.store.getState().updateStatus).toBe('not_permitted');
  });

  it('reports that location was switched off in the notification shade', async () => {
    const { device, shift, tracker } = await createTrackingSimulation();
    shift.startShift();
    await tracker.refreshUpdates();

    device.location.setPermission('disabled');
    device.appLifecycle.emitFocus();
    await vi.advanceTimersByTimeAsync(0);

    expect(tracker.store.getState().updateStatus).toBe('not_permitted');
  });

  it('starts when the user returns from granting permission in the settings', async () => {
    const { device, shift, tracker } = await createTrackingSimulation();
    device.location.setPermission('denied');
    shift.startShift();
    device.appLifecycle.setState('background');
    await tracker.refreshUpdates();

    device.location.setPermission('granted');
    device.appLifecycle.setState('active');
    await vi.advanceTimersByTimeAsync(0);

    expect(device.backgroundLocation.isRunning()).toBe(true);
  });
});
