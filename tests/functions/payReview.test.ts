import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createAgency, writeEntities } from '@/dev/fixtures/agency';
import { buildAction } from '@/dev/fixtures/builders';
import { buildStartRequest } from '@/dev/fixtures/requests';
import { writeRejectionReview } from '@/functions/src/timesheets/writeRejectionReview';
import { writeTimesheetLine } from '@/functions/src/timesheets/writeTimesheetLine';
import { ACCEPT_TIMESHEET_REVIEW } from '@/src/domain/pay/payCallables';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { ACTION_RECEIPTS, type ActionReceipt } from '@/src/domain/sync/actionReceipt';
import type { ActionRequest } from '@/src/domain/sync/pendingAction';
import type { Visit } from '@/src/domain/visits/visit';

import { NOT_FOUND } from './support/refusals';
import { createReviewScenario, VISIT_START } from './support/reviewScenario';
import { signInForTest } from './support/signIn';

const {
  agency,
  carer,
  client,
  manager,
  addVisit,
  completeVisit,
  addAdjustment,
  readEntity,
  readReview,
  toReviewKey,
} = await createReviewScenario();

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

    await expect(attempt).rejects.toMatchObject(NOT_FOUND);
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

    await expect(attempt).rejects.toMatchObject(NOT_FOUND);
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
  const departedAt = addMinutes(VISIT_START, 40);

  function buildRejectedReceipt(visit: Visit, request: ActionRequest): ActionReceipt {
    return {
      ...buildAction(request, { staffId: carer.id, createdAt: VISIT_START }),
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
      .toMatchObject({ status: 'open', arrivedAt: VISIT_START, departedAt });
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
