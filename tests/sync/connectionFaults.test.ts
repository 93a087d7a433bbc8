import { describe, expect, it } from 'vitest';

import { waitUntil } from '@/dev/fixtures/waitUntil';
import { isClockWrong } from '@/src/domain/sync/clockOffset';

import {
  completeVisit,
  createOfflineScenario,
  createSyncScenario,
  endVisit,
  getDisplayedVisit,
  LOG_TEXT,
  readLogTexts,
  readOutcomes,
  reconnectAndDrain,
  recordNote,
  startVisit,
} from './support/syncScenario';

const HOUR_MS = 3_600_000;

describe('launch', () => {
  it('keeps the cached visit after the listeners report no network', async () => {
    const { phone, visit } = await createSyncScenario();
    phone.network.setMode('cut');

    await phone.restart();
    await waitUntil(() => !phone.getSyncState().isOnline);

    expect(phone.getSyncState().records.visits).toEqual({ [visit.id]: visit });
  });

  it('lets a carer complete a visit on a stalled network', async () => {
    const scenario = await createSyncScenario();
    scenario.phone.network.setMode('stalled');

    await scenario.phone.restart();
    await completeVisit(scenario);

    expect(getDisplayedVisit(scenario).status).toBe('completed');
  });
});

describe('restart with a queue', () => {
  it('still shows the queued actions', async () => {
    const scenario = await createOfflineScenario();
    await completeVisit(scenario);
    const visitBeforeRestart = getDisplayedVisit(scenario);

    await scenario.phone.restart();

    expect(getDisplayedVisit(scenario)).toEqual(visitBeforeRestart);
  });

  it('sends actions from before and after the restart in order', async () => {
    const scenario = await createOfflineScenario();
    await startVisit(scenario);
    await recordNote(scenario);
    await scenario.phone.restart();
    await endVisit(scenario);

    await reconnectAndDrain(scenario.phone);

    expect(await readOutcomes(scenario.agency)).toEqual([
      'startVisit: accepted',
      'recordLog: accepted',
      'endVisit: accepted',
    ]);
  });
});

describe('a reply lost after the write committed', () => {
  async function recordNoteWithDroppedReply() {
    const scenario = await createSyncScenario();
    scenario.phone.network.setMode('droppingReplies');
    await recordNote(scenario);
    await waitUntil(async () => (await readLogTexts(scenario)).length > 0);
    await reconnectAndDrain(scenario.phone);
    return scenario;
  }

  it('stores the action once', async () => {
    const scenario = await recordNoteWithDroppedReply();

    expect(await readLogTexts(scenario)).toEqual([LOG_TEXT]);
  });

  it('is not reported as a rejection', async () => {
    const { phone } = await recordNoteWithDroppedReply();

    expect(phone.getSyncState().rejectedActions).toEqual([]);
  });
});

describe('the device clock', () => {
  it('can be set back during a visit without losing the end', async () => {
    const scenario = await createOfflineScenario();
    await startVisit(scenario);
    scenario.phone.device.clock.setOffsetMs(-HOUR_MS);
    await endVisit(scenario);

    await reconnectAndDrain(scenario.phone);

    const { arrivedAt, departedAt } = await scenario.agency.readVisit(scenario.visit.id);
    expect(Number(departedAt)).toBeGreaterThan(Number(arrivedAt));
  });

  it('is recorded as wrong on an end made after it was set forward', async () => {
    const scenario = await createSyncScenario();
    const { phone } = scenario;
    await startVisit(scenario);
    phone.device.appLifecycle.setState('background');
    phone.device.clock.setOffsetMs(HOUR_MS);
    phone.device.appLifecycle.setState('active');
    await waitUntil(() => isClockWrong(phone.getSyncState().clockOffsetMs));

    await endVisit(scenario);
    await reconnectAndDrain(phone);

    const { departureClockOffsetMs } = await scenario.agency.readVisit(scenario.visit.id);
    expect(Number(departureClockOffsetMs) / HOUR_MS).toBeCloseTo(-1, 1);
  });
});
