import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns';
import { afterAll, describe, expect, it } from 'vitest';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildAction } from '@/dev/fixtures/builders';
import { buildAdjustmentInput, buildLine } from '@/dev/fixtures/payBuilders';
import { buildStartRequest } from '@/dev/fixtures/requests';
import { signInAs } from '@/dev/fixtures/signedInUser';
import { writeRejectionReview } from '@/functions/src/timesheets/writeRejectionReview';
import { writeTimesheetLine } from '@/functions/src/timesheets/writeTimesheetLine';
import { ACCEPT_TIMESHEET_REVIEW, ADD_TIMESHEET_ADJUSTMENT } from '@/src/domain/pay/payCallables';
import { TIMESHEET_ADJUSTMENTS, type AdjustmentInput } from '@/src/domain/pay/timesheetAdjustment';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { getReviewId, TIMESHEET_REVIEWS, type ReviewKey } from '@/src/domain/pay/timesheetReview';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { ACTION_RECEIPTS, type ActionReceipt } from '@/src/domain/sync/actionReceipt';
import type { ActionRequest } from '@/src/domain/sync/pendingAction';
import type { Visit } from '@/src/domain/visits/visit';

import { signInForTest } from './support/adminScenario';

const START = new Date('2024-10-21T09:00Z');

const agency = await createAgency();
const [carer, client, manager] = await Promise.all([
  agency.addStaff(),
  agency.addClient(),
  signInAs(agency.manager),
]);
afterAll(() => manager.close());

function addVisit(overrides: Partial<Visit>): Promise<Visit> {
  return agency.addVisit({
    carerId: carer.id,
    clientId: client.id,
    scheduledStart: START,
    ...overrides,
  });
}

/** Completes a visit that was planned for 45 minutes. */
async function completeVisit(
  workedMinutes: number,
  overrides: Partial<Visit> = {},
): Promise<Visit> {
  const visit = await addVisit({
    status: 'completed',
    departedAt: addMinutes(START, workedMinutes),
    ...overrides,
  });
  await writeTimesheetLine(agency.getContext(), visit);
  return visit;
}

async function readEntity<Entity>(collection: CollectionDefinition<Entity>, id: string) {
  return (await agency.database.getCollection(collection).doc(id).get()).data();
}

const toReviewKey = (kind: ReviewKey['kind'], visit: Visit) => ({
  kind,
  visitId: visit.id,
  staffId: carer.id,
});
const readReview = (kind: ReviewKey['kind'], visit: Visit) =>
  readEntity(TIMESHEET_REVIEWS, getReviewId(toReviewKey(kind, visit)));

async function addAdjustment(overrides: Partial<AdjustmentInput>) {
  const input = buildAdjustmentInput({ staffId: carer.id, ...overrides });
  await manager.callFunction(ADD_TIMESHEET_ADJUSTMENT, input);
  return readEntity(TIMESHEET_ADJUSTMENTS, input.id);
}

describe('the review of a line', () => {
  it('is not opened for a visit of the planned length', async () => {
    const visit = await completeVisit(45);

    expect(await readReview('line', visit)).toBeUndefined();
  });

  it('withholds the line of a short visit', async () => {
    const visit = await completeVisit(10);

    expect(await readReview('line', visit)).toMatchObject({ status: 'open', flags: ['too_short'] });
    expect(await readEntity(TIMESHEET_LINES, visit.id)).toMatchObject({ isUnderReview: true });
  });

  it.each(['rebookedFromVisitId', 'rebookedAsVisitId'])(
    'is opened if the visit in %s already has a line',
    async (field) => {
      const otherVisit = await completeVisit(45);

      const visit = await completeVisit(45, { [field]: otherVisit.id });

      expect(await readReview('line', visit)).toMatchObject({ flags: ['completed_twice'] });
    },
  );

  it('releases the line unchanged when it is accepted', async () => {
    const visit = await completeVisit(10);

    await manager.callFunction(ACCEPT_TIMESHEET_REVIEW, toReviewKey('line', visit));

    expect(await readEntity(TIMESHEET_LINES, visit.id)).toMatchObject({
      isUnderReview: false,
      workedMinutes: 10,
    });
  });

  it('is not reopened by a repeated trigger', async () => {
    const visit = await completeVisit(10);
    await manager.callFunction(ACCEPT_TIMESHEET_REVIEW, toReviewKey('line', visit));

    await writeTimesheetLine(agency.getContext(), visit);

    expect(await readReview('line', visit)).toMatchObject({ status: 'accepted' });
  });

  it('cannot be adjusted twice', async () => {
    const visit = await completeVisit(10);
    await addAdjustment({ visitId: visit.id, reviewKind: 'line' });

    await expect(addAdjustment({ visitId: visit.id, reviewKind: 'line' })).rejects.toThrow(
      'has status adjusted',
    );
  });

  it('cannot be accepted by another organisation', async () => {
    const visit = await completeVisit(10);
    const otherManager = await signInForTest((await createAgency()).manager);

    const attempt = otherManager.callFunction(ACCEPT_TIMESHEET_REVIEW, toReviewKey('line', visit));

    await expect(attempt).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await readReview('line', visit)).toMatchObject({ status: 'open' });
  });
});

describe('the review of a visit in progress', () => {
  it('is deleted when the visit ends', async () => {
    const visit = await addVisit({ status: 'in_progress' });
    await manager.callFunction(ACCEPT_TIMESHEET_REVIEW, toReviewKey('in_progress', visit));

    await completeVisit(45, { id: visit.id });

    expect(await readReview('in_progress', visit)).toBeUndefined();
  });

  it('cannot be accepted by another organisation', async () => {
    const visit = await addVisit({ status: 'in_progress' });
    const otherManager = await signInForTest((await createAgency()).manager);

    const attempt = otherManager.callFunction(
      ACCEPT_TIMESHEET_REVIEW,
      toReviewKey('in_progress', visit),
    );

    await expect(attempt).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await readReview('in_progress', visit)).toBeUndefined();
  });

  it('cannot be accepted after the visit ends', async () => {
    const visit = await completeVisit(45);

    const attempt = manager.callFunction(
      ACCEPT_TIMESHEET_REVIEW,
      toReviewKey('in_progress', visit),
    );

    await expect(attempt).rejects.toThrow('has status completed');
  });
});

describe('care given on a cancelled visit', () => {
  const departedAt = addMinutes(START, 40);

  function buildRejectedReceipt(visit: Visit, request: ActionRequest): ActionReceipt {
    return {
      ...buildAction(request, { staffId: carer.id, createdAt: START }),
      visitId: visit.id,
      receivedAt: new Date(),
      outcome: 'rejected',
      rejectionReason: 'visit_cancelled',
      payloadJson: JSON.stringify(request.payload),
    };
  }

  it('becomes one review with the times of the rejected start and end', async () => {
    const visit = await addVisit({ status: 'cancelled' });
    const endRequest: ActionRequest = {
      kind: 'endVisit',
      payload: { visitId: visit.id, startActionId: 'start', departedAt, note: null },
    };
    const receipts = [endRequest, buildStartRequest(visit, client)].map((request) =>
      buildRejectedReceipt(visit, request),
    );

    await writeEntities(agency.database.getCollection(ACTION_RECEIPTS), receipts);

    await expect
      .poll(() => readReview('rejection', visit))
      .toMatchObject({ status: 'open', arrivedAt: START, departedAt });
  });

  it('can be paid without a line', async () => {
    const visit = await addVisit({ status: 'cancelled' });
    await writeRejectionReview(
      agency.getContext(),
      buildRejectedReceipt(visit, buildStartRequest(visit, client)),
    );

    const adjustment = await addAdjustment({
      visitId: visit.id,
      reviewKind: 'rejection',
      workedMinutes: 40,
      isChargeable: false,
    });

    expect(adjustment).toMatchObject({
      staffId: carer.id,
      workedMinutes: 40,
      isChargeable: false,
      authorId: agency.manager.id,
    });
  });
});

describe('addTimesheetAdjustment', () => {
  it('ignores a repeated request', async () => {
    const input = {
      id: randomUUID(),
      visitId: (await completeVisit(10)).id,
      reviewKind: 'line',
    } as const;
    const adjustment = await addAdjustment(input);

    expect(await addAdjustment(input)).toEqual(adjustment);
  });

  it('refuses to deduct more than remains of a visit', async () => {
    const deduction = {
      visitId: (await completeVisit(45)).id,
      direction: 'deduct',
      workedMinutes: 30,
    } as const;
    await addAdjustment(deduction);

    await expect(addAdjustment(deduction)).rejects.toThrow('"workedMinutes":-15');
  });

  it('refuses a future date', async () => {
    await expect(addAdjustment({ date: '2099-01-01' })).rejects.toThrow('is in the future');
  });

  it('refuses another organisation’s visit', async () => {
    const otherAgency = await createAgency();
    const line = buildLine();
    await writeEntities(otherAgency.database.getCollection(TIMESHEET_LINES), [line]);
    const input = { id: randomUUID(), visitId: line.visitId };

    await expect(addAdjustment(input)).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await readEntity(TIMESHEET_ADJUSTMENTS, input.id)).toBeUndefined();
  });

  it('refuses another organisation’s carer', async () => {
    const input = { id: randomUUID(), staffId: (await createAgency()).manager.id };

    await expect(addAdjustment(input)).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await readEntity(TIMESHEET_ADJUSTMENTS, input.id)).toBeUndefined();
  });
});
