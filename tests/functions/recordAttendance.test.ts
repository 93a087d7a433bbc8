import { describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { RECORD_ATTENDANCE } from '@/src/domain/visit-records/visitRemedies';
import type { Visit } from '@/src/domain/visits/visit';

import { FAILED_PRECONDITION, NOT_FOUND } from './support/refusals';
import { createRemedyScenario } from './support/remedyScenario';

const REASON = 'Phone battery was flat';

const { agency, carer, client, manager, today, toTodayInstant, addMorningVisit } =
  await createRemedyScenario();

async function readTimesheetLine(visit: Visit) {
  return (await agency.database.getCollection(TIMESHEET_LINES).doc(visit.id).get()).data();
}

function recordAttendance(visit: Visit, { carerId = carer.id, departureTime = '10:50' } = {}) {
  return manager.callFunction(RECORD_ATTENDANCE, {
    visitId: visit.id,
    carerId,
    arrivalDate: today,
    arrivalTime: '10:10',
    departureDate: today,
    departureTime,
    reason: REASON,
  });
}

describe('recordAttendance', () => {
  it('completes the visit without an arrival position', async () => {
    const visit = await addMorningVisit();

    await recordAttendance(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({
      status: 'completed',
      arrivedAt: toTodayInstant('10:10'),
      arriveLat: null,
      managerEntry: { kind: 'attendance_recorded', managerId: agency.manager.id, reason: REASON },
    });
  });

  it('leads to a timesheet line with travel from the previous client', async () => {
    const otherCarer = await agency.addStaff();
    const previousClient = await agency.addClient({ lat: client.lat + 0.009 });
    await agency.addVisit({
      carerId: otherCarer.id,
      clientId: previousClient.id,
      status: 'completed',
      scheduledStart: toTodayInstant('09:00'),
    });
    const visit = await addMorningVisit({ carerId: null });

    await recordAttendance(visit, { carerId: otherCarer.id });

    await expect
      .poll(() => readTimesheetLine(visit))
      .toMatchObject({ staffId: otherCarer.id, workedMinutes: 40, travelMeters: 1301 });
  });

  it('applies a repeated request once', async () => {
    const visit = await addMorningVisit();

    await recordAttendance(visit);
    await recordAttendance(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({ revision: visit.revision + 1 });
  });

  it('refuses a carer who attended the paired visit at the same time', async () => {
    const partner = await addMorningVisit({ status: 'completed' });
    const visit = await addMorningVisit({ carerId: null, pairedVisitId: partner.id });

    await expect(recordAttendance(visit)).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it.each<[string, Partial<Visit>]>([
    ['the same carer did not start', {}],
    [
      'the same carer attended earlier',
      { status: 'completed', scheduledStart: toTodayInstant('08:00') },
    ],
    ['another carer attended', { status: 'completed', carerId: agency.manager.id }],
  ])('completes a visit whose paired visit %s', async (_name, overrides) => {
    const partner = await addMorningVisit(overrides);
    const visit = await addMorningVisit({ carerId: null, pairedVisitId: partner.id });

    await recordAttendance(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({ status: 'completed' });
  });

  it('completes the visit of a client who has since been paused', async () => {
    const pausedClient = await agency.addClient({ pause: { startDate: today, endDate: null } });
    const visit = await addMorningVisit({ clientId: pausedClient.id });

    await recordAttendance(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({ status: 'completed' });
  });

  it('refuses a departure in the future', async () => {
    const request = recordAttendance(await addMorningVisit(), { departureTime: '18:00' });

    await expect(request).rejects.toMatchObject({ details: { field: 'departureTime' } });
  });

  it.each(['in_progress', 'completed', 'cancelled'] as const)(
    'refuses a visit with status %s',
    async (status) => {
      const request = recordAttendance(await addMorningVisit({ status }));

      await expect(request).rejects.toMatchObject(FAILED_PRECONDITION);
    },
  );

  it("refuses another organisation's visit", async () => {
    const { agency: otherAgency, visit } = await createVisitScenario({ status: 'missed' });

    await expect(recordAttendance(visit)).rejects.toMatchObject(NOT_FOUND);

    expect(await otherAgency.readVisit(visit.id)).toEqual(visit);
  });

  it("refuses another organisation's carer", async () => {
    const otherAgency = await createAgency();
    const visit = await addMorningVisit();

    const request = recordAttendance(visit, { carerId: otherAgency.manager.id });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await agency.readVisit(visit.id)).toEqual(visit);
  });
});
