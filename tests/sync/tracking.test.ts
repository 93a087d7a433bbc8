import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { writeEntities } from '@/dev/fixtures/agency';
import { buildLatestPosition } from '@/dev/fixtures/safetyBuilders';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { getEntities } from '@/functions/src/shared/snapshots';
import { LATEST_POSITIONS, LOCATION_PINGS } from '@/src/domain/tracking/locationPing';
import { createBackgroundTaskHandlers } from '@/src/services/session/backgroundTasks';

import {
  createOfflineScenario,
  createSyncScenario,
  recordNote,
  type SyncScenario,
} from './support/syncScenario';

async function readPings({ agency }: SyncScenario) {
  return getEntities(await agency.database.getCollection(LOCATION_PINGS).get());
}

async function readLatestPosition({ agency, carer }: SyncScenario) {
  return (await agency.database.getCollection(LATEST_POSITIONS).doc(carer.id).get()).data();
}

/** Runs the background location task with one current fix. */
function runLocationTask({ phone }: SyncScenario): Promise<void> {
  const { services, sessionManager } = phone.getProcess();
  const fix = { lat: 53.9, lng: -1.5, accuracyM: 8, isMocked: false, at: services.clock.getNow() };
  return createBackgroundTaskHandlers(services, sessionManager).handlePositions([fix]);
}

async function startShiftAndMoveToBackground({ phone }: SyncScenario): Promise<void> {
  phone.device.location.setPosition(null);
  phone.getSession().shift.startShift();
  await waitUntil(() => phone.device.backgroundLocation.isRunning());
  phone.device.appLifecycle.setState('background');
}

describe('the background location task', () => {
  it('sends no position off shift', async () => {
    const scenario = await createSyncScenario();
    scenario.phone.device.appLifecycle.setState('background');

    await runLocationTask(scenario);

    expect(await readPings(scenario)).toEqual([]);
    expect(await readLatestPosition(scenario)).toBeUndefined();
  });

  it('shares the position after the process is restarted during a shift', async () => {
    const scenario = await createSyncScenario();
    await startShiftAndMoveToBackground(scenario);
    await scenario.phone.restart();

    await runLocationTask(scenario);

    expect(await readLatestPosition(scenario)).toMatchObject({
      lat: 53.9,
      batteryPercent: 80,
      shiftEndsAt: addMinutes(scenario.visit.scheduledEnd, 30),
    });
  });

  it('sends an offline backlog of several batches after reconnection', async () => {
    const scenario = await createOfflineScenario();
    await startShiftAndMoveToBackground(scenario);
    for (let minutesAgo = 50; minutesAgo > 0; minutesAgo -= 2) {
      scenario.phone.device.clock.setOffsetMs(-minutesAgo * 60_000);
      await runLocationTask(scenario);
    }

    scenario.phone.setAirplaneMode(false);

    await expect.poll(() => readPings(scenario)).toHaveLength(25);
  });

  it("sends its ping although another phone's position is newer", async () => {
    const scenario = await createSyncScenario();
    const newerPosition = buildLatestPosition({
      staffId: scenario.carer.id,
      at: addMinutes(new Date(), 2),
    });
    await writeEntities(scenario.agency.database.getCollection(LATEST_POSITIONS), [newerPosition]);
    await startShiftAndMoveToBackground(scenario);

    await runLocationTask(scenario);

    expect(await readPings(scenario)).toHaveLength(1);
  });

  it('has sent the queued actions when it resolves', async () => {
    const scenario = await createSyncScenario();
    scenario.phone.device.appLifecycle.setState('background');
    await recordNote(scenario);

    await runLocationTask(scenario);

    expect(scenario.phone.getSyncState().pendingActions).toEqual([]);
  });
});

describe('sign-out during a shift', () => {
  it('stops the background service', async () => {
    const scenario = await createSyncScenario();
    await startShiftAndMoveToBackground(scenario);

    await scenario.phone.getProcess().sessionManager.signOut();

    expect(scenario.phone.device.backgroundLocation.isRunning()).toBe(false);
  });

  it('hides the shared position', async () => {
    const scenario = await createSyncScenario();
    await startShiftAndMoveToBackground(scenario);
    await runLocationTask(scenario);

    await scenario.phone.getProcess().sessionManager.signOut();

    const position = await readLatestPosition(scenario);
    expect(position?.shiftEndsAt.getTime()).toBeLessThanOrEqual(Date.now());
  });
});
