import { addMinutes } from 'date-fns';

import { buildAdjustmentInput } from '@/dev/fixtures/payBuilders';
import { writeTimesheetLine } from '@/functions/src/timesheets/writeTimesheetLine';
import { ADD_TIMESHEET_ADJUSTMENT } from '@/src/domain/pay/payCallables';
import { TIMESHEET_ADJUSTMENTS, type AdjustmentInput } from '@/src/domain/pay/timesheetAdjustment';
import { getReviewId, TIMESHEET_REVIEWS, type ReviewKey } from '@/src/domain/pay/timesheetReview';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import type { Visit } from '@/src/domain/visits/visit';

import { createPayScenario } from './payScenario';
import { signInForFile } from './signIn';

export const VISIT_START = new Date('2024-10-21T09:00Z');

/** Creates one agency, carer and client for a test file. Each test adds its own visit. */
export async function createReviewScenario() {
  const { agency, carer, client, manager } = await createPayScenario(signInForFile);

  function addVisit(overrides: Partial<Visit>): Promise<Visit> {
    return agency.addVisit({
      carerId: carer.id,
      clientId: client.id,
      scheduledStart: VISIT_START,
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
      departedAt: addMinutes(VISIT_START, workedMinutes),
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

  return {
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
  };
}
