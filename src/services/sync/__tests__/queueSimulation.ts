import { noop } from 'es-toolkit';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';
import { buildOrganisation, buildStaff } from '@/dev/fixtures/builders';
import type { ActionRequest, PendingAction } from '@/src/domain/sync/pendingAction';
import type { RejectionReason } from '@/src/domain/sync/rejection';
import type { Cipher } from '@/src/platform/crypto';
import type { KeyValueStore } from '@/src/platform/keyValueStore';

import { openEncryptedStore } from '../../storage/encryptedStore';
import { startActionSender } from '../actionSender';
import { openLocalState } from '../localState';

export const REJECTED_TEXT = 'The server rejects a note with this text';

export type SimulatedNetwork = 'connected' | 'stalled' | 'droppingRequests' | 'droppingReplies';

/** WebCrypto completes on another thread, which would make the interleaving depend on timing. */
const IDENTITY_CIPHER: Cipher = {
  encrypt: (plaintext) => Promise.resolve(plaintext),
  decrypt: (ciphertext) => Promise.resolve(ciphertext),
};

/** Runs the real queue and sender against an in-memory server that keeps receipts as the rules do. */
export async function createQueueSimulation() {
  const device = createFakeDevice();
  const crypto = { ...device.crypto, createCipher: () => Promise.resolve(IDENTITY_CIPHER) };
  const profile = { staff: buildStaff(), organisation: buildOrganisation() };
  /** In order of arrival. */
  const receipts = new Map<string, { action: PendingAction; reason: RejectionReason | null }>();
  let network: SimulatedNetwork = 'connected';
  let requestCount = 0;

  function handleRequest(action: PendingAction): Promise<RejectionReason | null> {
    requestCount += 1;
    if (network === 'stalled') return new Promise(noop);
    if (network === 'droppingRequests') return Promise.reject(new Error('Request lost'));

    const reason =
      action.kind === 'recordLog' && action.payload.text === REJECTED_TEXT ? 'not_allowed' : null;
    if (!receipts.has(action.id)) receipts.set(action.id, { action, reason });
    return network === 'droppingReplies'
      ? Promise.reject(new Error('Reply lost'))
      : Promise.resolve(reason);
  }

  async function launchProcess() {
    let isAlive = true;

    /** A killed process starts no further I/O and receives no further results. */
    async function runIo<Result>(operation: () => Promise<Result>): Promise<Result> {
      const blockIfKilled = () => (isAlive ? undefined : new Promise(noop));
      await blockIfKilled();
      return operation().finally(blockIfKilled);
    }

    const keyValueStore: KeyValueStore = {
      ...device.keyValueStore,
      setItems: (pairs) => runIo(() => device.keyValueStore.setItems(pairs)),
      removeItems: (keys) => runIo(() => device.keyValueStore.removeItems(keys)),
    };
    const services = { ...device, crypto, keyValueStore };
    const storage = await openEncryptedStore(services, profile.staff.id);
    const localState = await openLocalState(services, storage, {
      profile,
      lastSyncedAt: null,
      clockOffsetMs: 0,
    });
    const sender = startActionSender(
      localState,
      (action) => runIo(() => handleRequest(action)),
      device.clock,
    );

    function kill(): void {
      isAlive = false;
      sender.stop();
    }
    return { ...localState, sender, kill };
  }

  let appProcess = await launchProcess();

  return {
    device,
    getReceivedActions: () => [...receipts.values()].map((receipt) => receipt.action),
    getRequestCount: () => requestCount,
    getState: () => appProcess.store.getState(),
    dispatchAction: (request: ActionRequest) => appProcess.queue.enqueueAction(request),
    flushQueue: () => appProcess.sender.flush(),
    setNetwork(nextNetwork: SimulatedNetwork) {
      network = nextNetwork;
    },
    killProcess() {
      appProcess.kill();
    },
    async restartProcess() {
      appProcess.kill();
      appProcess = await launchProcess();
    },
  };
}
