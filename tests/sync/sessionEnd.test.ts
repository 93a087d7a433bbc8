import { signOut } from 'firebase/auth';
import { describe, expect, it } from 'vitest';

import { buildAlertRequest } from '@/dev/fixtures/requests';
import { setStaffActive } from '@/dev/fixtures/setStaffActive';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { createAppLock } from '@/src/services/lock/appLock';
import { DRAFT_KEY_PREFIX } from '@/src/services/storage/draftStore';
import { CACHE_KEY_PREFIX } from '@/src/services/sync/cacheRows';

import {
  createOfflineScenario,
  createSyncScenario,
  LOG_TEXT,
  readLogTexts,
  reconnectAndDrain,
  recordNote,
  type SyncScenario,
} from './support/syncScenario';

async function deactivateAndReconnect(scenario: SyncScenario): Promise<void> {
  await setStaffActive(scenario.agency, scenario.carer.id, false);
  scenario.phone.setAirplaneMode(false);
  await waitUntil(() => scenario.phone.getProcess().services.auth.currentUser === null);
}

/** Saves a note and a draft offline, deactivates the carer, and waits until they are signed out. */
async function deactivateWithQueuedNote(): Promise<SyncScenario> {
  const scenario = await createOfflineScenario();
  await recordNote(scenario);
  await scenario.phone.getSession().drafts.saveDraft('endNote', 'Unsaved text');
  await deactivateAndReconnect(scenario);
  return scenario;
}

describe('sign-out', () => {
  it('deletes every stored row and the encryption key', async () => {
    const { phone } = await createSyncScenario();

    await phone.getProcess().sessionManager.signOut();

    expect(await phone.device.keyValueStore.getKeys()).toEqual([]);
    expect(phone.device.secureStore.getKeys()).toEqual([]);
  });
});

describe('deactivation', () => {
  it('wipes the cache and the drafts', async () => {
    const { phone } = await deactivateWithQueuedNote();

    const keys = await phone.device.keyValueStore.getKeys();
    expect(keys.filter((key) => key.includes(CACHE_KEY_PREFIX))).toEqual([]);
    expect(keys.filter((key) => key.includes(DRAFT_KEY_PREFIX))).toEqual([]);
  });

  it('makes the next sign-in ask for the passcode', async () => {
    const { phone } = await deactivateWithQueuedNote();
    const appLock = createAppLock(phone.device);

    await appLock.prepareForSignIn();

    expect(appLock.store.getState().status).toBe('locked');
  });

  it('sends the queue once the carer is enabled again', async () => {
    const scenario = await deactivateWithQueuedNote();

    await setStaffActive(scenario.agency, scenario.carer.id, true);
    await scenario.phone.signIn(scenario.carer);
    await reconnectAndDrain(scenario.phone);

    expect(await readLogTexts(scenario)).toEqual([LOG_TEXT]);
  });
});

describe('lost credentials', () => {
  it('keep the queue for the next sign-in', async () => {
    const scenario = await createOfflineScenario();
    const { services, sessionManager } = scenario.phone.getProcess();
    await recordNote(scenario);
    await signOut(services.auth);
    await waitUntil(() => sessionManager.store.getState().status === 'signedOut');

    scenario.phone.setAirplaneMode(false);
    // The first request can reuse a keep-alive connection that airplane mode has just reset.
    await waitUntil(async () => {
      await scenario.phone.signIn(scenario.carer);
      return sessionManager.store.getState().status === 'signedIn';
    });
    await reconnectAndDrain(scenario.phone);

    expect(await readLogTexts(scenario)).toEqual([LOG_TEXT]);
  });
});

describe('unsentSos', () => {
  async function loseCredentials({ phone }: SyncScenario): Promise<void> {
    const { services, sessionManager } = phone.getProcess();
    await signOut(services.auth);
    await waitUntil(() => sessionManager.store.getState().status === 'signedOut');
  }

  async function loseCredentialsDuringCountdown(): Promise<SyncScenario> {
    const scenario = await createSyncScenario();
    scenario.phone.getSession().sos.startCountdown();
    await loseCredentials(scenario);
    return scenario;
  }

  function getUnsentSos({ phone }: SyncScenario) {
    const state = phone.getProcess().sessionManager.store.getState();
    if (state.status !== 'signedOut')
      throw new Error(`Expected signedOut, received ${state.status}`);
    return state.unsentSos;
  }

  it('is set by a deactivation with a queued SOS', async () => {
    const scenario = await createOfflineScenario();
    await scenario.phone.getSession().sync.dispatchAction(buildAlertRequest('sos', scenario.visit));

    await deactivateAndReconnect(scenario);

    expect(getUnsentSos(scenario)).toBeDefined();
  });

  it('is not set by an SOS that reached the server', async () => {
    const scenario = await createSyncScenario();
    await scenario.phone.getSession().sync.dispatchAction(buildAlertRequest('sos', scenario.visit));
    await reconnectAndDrain(scenario.phone);

    await loseCredentials(scenario);

    expect(getUnsentSos(scenario)).toBeUndefined();
  });

  it('is kept after a restart', async () => {
    const scenario = await loseCredentialsDuringCountdown();

    await scenario.phone.restart();

    const { onCallPhone } = scenario.agency.organisation;
    expect(getUnsentSos(scenario)).toEqual({ onCallPhone });
  });

  it('is kept after a failed sign-in', async () => {
    const scenario = await loseCredentialsDuringCountdown();
    scenario.phone.setAirplaneMode(true);

    await scenario.phone.signIn(scenario.carer);

    expect(getUnsentSos(scenario)).toBeDefined();
  });

  it('is deleted by a successful sign-in', async () => {
    const scenario = await loseCredentialsDuringCountdown();
    const { agency, phone } = scenario;

    await phone.signIn(await agency.addStaff());
    await phone.getProcess().sessionManager.signOut();
    await phone.restart();

    expect(getUnsentSos(scenario)).toBeUndefined();
  });
});

describe('a second carer on the same phone', () => {
  it('sees nothing of the first', async () => {
    const { agency, phone } = await deactivateWithQueuedNote();

    await phone.signIn(await agency.addStaff({ displayName: 'Tom Reid' }));
    await waitUntil(() => phone.getSyncState().lastSyncedAt !== null);

    const { records, pendingActions } = phone.getSyncState();
    expect([records.visits, records.clients, records.observationLogs, pendingActions]).toEqual([
      {},
      {},
      {},
      [],
    ]);
  });
});
