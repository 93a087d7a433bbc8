import { onTestFinished } from 'vitest';

import type { Agency } from '@/dev/fixtures/agency';
import { createPhone, type Phone } from '@/dev/fixtures/phone';
import { buildNoteRequest, buildStartRequest } from '@/dev/fixtures/requests';
import { createVisitScenario, type VisitScenario } from '@/dev/fixtures/visitScenario';
import { waitUntil } from '@/dev/fixtures/waitUntil';
import { getEntities } from '@/functions/src/shared/snapshots';
import { OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';
import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';
import { createEndRequest, createTaskRequest } from '@/src/domain/sync/visitRequests';
import type { Visit } from '@/src/domain/visits/visit';

export const LOG_TEXT = 'Hip is sore today';
export const END_NOTE = 'Ate all her porridge';

export interface SyncScenario extends VisitScenario {
  phone: Phone;
}

/** Signs the carer in on a new phone, and waits until it has cached the visit and the client. */
export async function openCarerPhone({ carer, client, visit }: VisitScenario): Promise<Phone> {
  const phone = await createPhone();
  onTestFinished(() => phone.close());
  await phone.signIn(carer);
  await waitUntil(async () => {
    const keys = await phone.device.keyValueStore.getKeys();
    return [`visits/${visit.id}`, `clients/${client.id}`].every((suffix) =>
      keys.some((key) => key.endsWith(suffix)),
    );
  });
  await phone.waitForListeners();
  return phone;
}

export async function createSyncScenario(): Promise<SyncScenario> {
  const scenario = await createVisitScenario();
  return { ...scenario, phone: await openCarerPhone(scenario) };
}

/** Like `createSyncScenario`, but the phone then loses its connection. */
export async function createOfflineScenario(): Promise<SyncScenario> {
  const scenario = await createSyncScenario();
  scenario.phone.setAirplaneMode(true);
  return scenario;
}

export function getDisplayedVisit({ phone, visit }: SyncScenario): Visit {
  const displayedVisit = phone.getSyncState().records.visits[visit.id];
  if (!displayedVisit) throw new Error(`Visit ${visit.id} is not cached`);
  return displayedVisit;
}

export function startVisit({ phone, visit, client }: SyncScenario) {
  return phone.getSession().sync.dispatchAction(buildStartRequest(visit, client));
}

export function recordNote({ phone, visit }: SyncScenario, text = LOG_TEXT) {
  return phone.getSession().sync.dispatchAction(buildNoteRequest(visit, text));
}

export function endVisit(scenario: SyncScenario) {
  const { phone } = scenario;
  const request = createEndRequest(
    getDisplayedVisit(scenario),
    END_NOTE,
    phone.device.clock.getNow(),
  );
  return phone.getSession().sync.dispatchAction(request);
}

/** Dispatches a start, two task results, a note and the end. */
export async function completeVisit(scenario: SyncScenario): Promise<void> {
  await startVisit(scenario);
  for (const task of scenario.visit.tasks) {
    const request = createTaskRequest(getDisplayedVisit(scenario), task, {
      done: true,
      reasonNotDone: null,
    });
    await scenario.phone.getSession().sync.dispatchAction(request);
  }
  await recordNote(scenario);
  await endVisit(scenario);
}

export async function reconnectAndDrain(phone: Phone): Promise<void> {
  phone.setAirplaneMode(false);
  await waitUntil(() => phone.getSyncState().pendingActions.length === 0);
}

/** Returns "kind: outcome" for each receipt, in order of arrival. */
export async function readOutcomes({ database }: Agency): Promise<string[]> {
  const receipts = getEntities(
    await database.getCollection(ACTION_RECEIPTS).orderBy('receivedAt').get(),
  );
  return receipts.map(({ kind, rejectionReason }) => `${kind}: ${rejectionReason ?? 'accepted'}`);
}

export async function readLogTexts({ agency, client }: VisitScenario): Promise<(string | null)[]> {
  const logs = await agency.database
    .getSubcollection(OBSERVATION_LOGS, client.id)
    .orderBy('receivedAt')
    .get();
  return getEntities(logs).map((log) => log.text);
}
