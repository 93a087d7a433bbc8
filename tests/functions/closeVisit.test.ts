import { describe, expect, it } from 'vitest';

import { addAlert, readAlert } from '@/dev/fixtures/safetyRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { CLOSE_VISIT } from '@/src/domain/visit-records/visitRemedies';
import type { Visit } from '@/src/domain/visits/visit';

import { FAILED_PRECONDITION, NOT_FOUND } from './support/refusals';
import { createRemedyScenario } from './support/remedyScenario';

const REASON = 'Phone battery was flat';

const { agency, manager, today, toTodayInstant, addMorningVisit } = await createRemedyScenario();

function closeVisit(visit: Visit, departureTime = '10:50') {
  return manager.callFunction(CLOSE_VISIT, {
    visitId: visit.id,
    departureDate: today,
    departureTime,
    reason: REASON,
  });
}

describe('closeVisit', () => {
  it('completes the visit at the given time', async () => {
    const visit = await addMorningVisit({ status: 'in_progress' });

    await closeVisit(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({
      status: 'completed',
      departedAt: toTodayInstant('10:50'),
      managerEntry: { kind: 'closed', reason: REASON },
    });
  });

  it("resolves the visit's carer_overdue alert in the manager's name", async () => {
    const visit = await addMorningVisit({ status: 'in_progress' });
    const alert = await addAlert(agency, { category: 'carer_overdue', visitId: visit.id });

    await closeVisit(visit);

    expect(await readAlert(agency, alert.id)).toMatchObject({ resolvedBy: agency.manager.id });
  });

  it('refuses a departure before the arrival', async () => {
    const request = closeVisit(await addMorningVisit({ status: 'in_progress' }), '09:59');

    await expect(request).rejects.toMatchObject({ details: { field: 'departureTime' } });
  });

  it('refuses a visit that the carer has ended', async () => {
    const request = closeVisit(await addMorningVisit({ status: 'completed' }));

    await expect(request).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it("refuses another organisation's visit", async () => {
    const { agency: otherAgency, visit } = await createVisitScenario({ status: 'in_progress' });

    await expect(closeVisit(visit)).rejects.toMatchObject(NOT_FOUND);

    expect(await otherAgency.readVisit(visit.id)).toEqual(visit);
  });
});
