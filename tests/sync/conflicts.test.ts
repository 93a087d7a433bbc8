import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { buildNoteRequest } from '@/dev/fixtures/requests';
import { getEntities } from '@/functions/src/shared/snapshots';
import { NOTIFICATIONS } from '@/src/domain/notifications/notification';
import { ACTION_RECEIPTS, parseRejectedRequest } from '@/src/domain/sync/actionReceipt';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import {
  completeVisit,
  createOfflineScenario,
  END_NOTE,
  endVisit,
  openCarerPhone,
  readLogTexts,
  readOutcomes,
  reconnectAndDrain,
  recordNote,
  startVisit,
  type SyncScenario,
} from './support/syncScenario';

/** Completes a visit offline, applies `serverChanges` to it meanwhile, and reconnects. */
async function syncAfterServerChange(serverChanges: Partial<Visit>): Promise<SyncScenario> {
  const scenario = await createOfflineScenario();
  await completeVisit(scenario);
  await scenario.agency.database
    .getCollection(VISITS)
    .doc(scenario.visit.id)
    .update({ ...serverChanges, revision: FieldValue.increment(1) });
  await reconnectAndDrain(scenario.phone);
  return scenario;
}

describe('a visit cancelled meanwhile', () => {
  it('rejects the start, task results and end, and accepts the log', async () => {
    const { agency } = await syncAfterServerChange({ status: 'cancelled' });

    expect(await readOutcomes(agency)).toEqual([
      'startVisit: visit_cancelled',
      'markTask: visit_cancelled',
      'markTask: visit_cancelled',
      'recordLog: accepted',
      'endVisit: visit_cancelled',
    ]);
  });

  it('keeps the end note in the rejected receipt', async () => {
    const { agency } = await syncAfterServerChange({ status: 'cancelled' });

    const receipts = await agency.database
      .getCollection(ACTION_RECEIPTS)
      .where('kind', '==', 'endVisit')
      .get();

    expect(getEntities(receipts).map(parseRejectedRequest)).toMatchObject([
      { payload: { note: END_NOTE } },
    ]);
  });

  it('notifies the manager', async () => {
    const { agency, visit } = await syncAfterServerChange({ status: 'cancelled' });
    const notifications = agency.database.getSubcollection(NOTIFICATIONS, agency.manager.id);

    await expect
      .poll(async () => getEntities(await notifications.get()))
      .toMatchObject([{ kind: 'action_rejected', route: `/visit-records/${visit.id}` }]);
  });
});

describe('a visit reassigned meanwhile', () => {
  it('rejects the start, task results and end, and accepts the log', async () => {
    const { agency } = await syncAfterServerChange({ carerId: 'another-carer' });

    expect(await readOutcomes(agency)).toEqual([
      'startVisit: visit_reassigned',
      'markTask: visit_reassigned',
      'markTask: visit_reassigned',
      'recordLog: accepted',
      'endVisit: visit_reassigned',
    ]);
  });
});

describe('a visit deleted meanwhile', () => {
  it('does not block the actions queued after its start', async () => {
    const scenario = await createOfflineScenario();
    await startVisit(scenario);
    await recordNote(scenario);
    await scenario.agency.database.getCollection(VISITS).doc(scenario.visit.id).delete();

    await reconnectAndDrain(scenario.phone);

    expect(await readOutcomes(scenario.agency)).toEqual([
      'startVisit: visit_reassigned',
      'recordLog: accepted',
    ]);
  });
});

describe('a visit marked missed meanwhile', () => {
  it('is completed by the actions that were made in time', async () => {
    const { agency, visit } = await syncAfterServerChange({ status: 'missed' });

    expect(await agency.readVisit(visit.id)).toMatchObject({ status: 'completed', note: END_NOTE });
  });
});

describe('one rejected action among valid ones', () => {
  it('does not block the others', async () => {
    const scenario = await createOfflineScenario();
    const invalidRequest = buildNoteRequest(
      { ...scenario.visit, clientId: 'unknown-client' },
      'Second',
    );
    await recordNote(scenario, 'First');
    await scenario.phone.getSession().sync.dispatchAction(invalidRequest);
    await recordNote(scenario, 'Third');

    await reconnectAndDrain(scenario.phone);

    expect(await readLogTexts(scenario)).toEqual(['First', 'Third']);
  });
});

describe('the same visit started on two phones', () => {
  it("rejects the second phone's start and end", async () => {
    const second = await createOfflineScenario();
    const first = { ...second, phone: await openCarerPhone(second) };
    await startVisit(first);
    await reconnectAndDrain(first.phone);
    await startVisit(second);
    await endVisit(second);

    await reconnectAndDrain(second.phone);

    expect(await readOutcomes(second.agency)).toEqual([
      'startVisit: accepted',
      'startVisit: visit_started_elsewhere',
      'endVisit: visit_started_elsewhere',
    ]);
  });
});
