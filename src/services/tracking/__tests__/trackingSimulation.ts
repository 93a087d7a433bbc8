import { keyBy } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { CENTRAL_LEEDS } from '@/dev/fakes/fakeLocation';
import { buildClient, buildOrganisation, buildStaff, buildVisit } from '@/dev/fixtures/builders';
import { buildStartRequest } from '@/dev/fixtures/requests';
import type { PositionFix } from '@/src/domain/geo/positionFix';
import type { Visit } from '@/src/domain/visits/visit';

import { openEncryptedStore } from '../../storage/encryptedStore';
import { openLocalState } from '../../sync/localState';
import { updateRecords } from '../../sync/syncStore';
import { openPingQueue } from '../pingQueue';
import type { PositionUpdate, UnsentPing } from '../positionWriter';
import { openShiftController } from '../shiftController';
import { startTracker } from '../tracker';

const START_TIME = new Date('2027-01-12T09:00Z');

export const VISIT = buildVisit({ scheduledStart: new Date('2027-01-12T10:00Z') });

/**
 * Runs the real shift controller, tracker and ping queue on fake timers and an in-memory server.
 * It starts off shift at 09:00 UTC, with no foreground fixes and `VISIT` from 10:00 to 10:45.
 */
export async function createTrackingSimulation() {
  vi.useFakeTimers({ now: START_TIME });
  const device = createFakeDevice();
  device.location.setPosition(null);
  const profile = { staff: buildStaff(), organisation: buildOrganisation() };
  const storage = await openEncryptedStore(device, profile.staff.id);
  /** In order of arrival. */
  const writes: (PositionUpdate | UnsentPing[])[] = [];

  async function receiveWrite(write: PositionUpdate | UnsentPing[]): Promise<void> {
    writes.push(write);
  }

  async function launchProcess() {
    const metadata = { profile, lastSyncedAt: null, clockOffsetMs: 0 };
    const {
      store: syncStore,
      queue,
      cacheWriter,
    } = await openLocalState(device, storage, metadata);
    const shift = await openShiftController(device, storage, syncStore);
    const pingQueue = await openPingQueue(storage, {
      writeUpdate: receiveWrite,
      writePings: (pings) => receiveWrite([...pings]),
    });
    const tracker = startTracker(device, { syncStore, shift, pingQueue });

    async function stop(): Promise<void> {
      await cacheWriter.flush();
      await Promise.all([cacheWriter.stop(), shift.stop(), tracker.stop()]);
    }
    return { syncStore, queue, shift, tracker, stop };
  }

  let appProcess = await launchProcess();
  onTestFinished(async () => {
    await appProcess.stop();
    vi.useRealTimers();
  });

  function setVisits(visits: Visit[]): void {
    const { serverRecords } = appProcess.syncStore.getState();
    updateRecords(appProcess.syncStore, {
      serverRecords: { ...serverRecords, visits: keyBy(visits, (visit) => visit.id) },
    });
  }
  setVisits([VISIT]);

  /** Starts `VISIT` on this phone, and has the server accept the start. */
  async function startVisit(): Promise<void> {
    const { queue } = appProcess;
    await queue.confirmAction(await queue.enqueueAction(buildStartRequest(VISIT, buildClient())));
  }

  return {
    ...appProcess,
    device,
    storage,
    writes,
    setVisits,
    startVisit,
    getReceivedPings: () => writes.filter((write) => Array.isArray(write)).flat(),
    /** Returns the services of the new process. */
    restartProcess: async () => {
      await appProcess.stop();
      appProcess = await launchProcess();
      return appProcess;
    },
  };
}

/** Returns a fix taken `offsetSeconds` after the current time. */
export function buildFix(offsetSeconds = 0): PositionFix {
  const at = new Date(Date.now() + offsetSeconds * 1000);
  return { ...CENTRAL_LEEDS, accuracyM: 8, isMocked: false, at };
}
