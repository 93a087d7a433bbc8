import { subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { offsetCoordinates } from '@/src/domain/geo/coordinates';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';

import { createReviewScenario, VISIT_START } from './support/reviewScenario';

const { agency, client, addVisit, completeVisit, readEntity } = await createReviewScenario();

describe('paid travel', () => {
  it('runs from the last attended client if previousVisitId is a cancelled visit', async () => {
    const attendedClient = await agency.addClient(offsetCoordinates(client, 1000));
    await addVisit({
      clientId: attendedClient.id,
      status: 'completed',
      scheduledStart: subHours(VISIT_START, 2),
    });
    const cancelledVisit = await addVisit({
      status: 'cancelled',
      scheduledStart: subHours(VISIT_START, 1),
    });

    const visit = await completeVisit(45, { previousVisitId: cancelledVisit.id });

    expect(await readEntity(TIMESHEET_LINES, visit.id)).toMatchObject({ travelMeters: 1300 });
  });
});
