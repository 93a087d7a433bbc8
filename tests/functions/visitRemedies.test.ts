import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { addAlert, readAlert } from '@/dev/fixtures/safetyRecords';
import { signInAs } from '@/dev/fixtures/signedInUser';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { toInstant, toLocalDate } from '@/src/domain/time/zonedTime';
import {
  CLOSE_VISIT,
  REBOOK_VISIT,
  RECORD_ATTENDANCE,
} from '@/src/domain/visit-records/visitRemedies';
import { getPlannedMinutes, type Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';

const REASON = 'Phone battery was flat';

const agency = await createAgency();
const [carer, client, manager] = await Promise.all([
  agency.addStaff(),
  agency.addClient(),
  signInAs(agency.manager),
]);
afterAll(() => manager.close());

// It is about midday in the agency's time zone.
const { timeZone } = agency.organisation;
const today = toLocalDate(new Date(), timeZone);
const toTodayInstant = (time: string) => toInstant(today, time, timeZone);

/** Adds a visit from 10:00 to 10:45 which, unless `overrides` starts it, is missed by now. */
function addMorningVisit(overrides: Partial<Visit> = {}): Promise<Visit> {
  return agency.addVisit({
    carerId: carer.id,
    clientId: client.id,
    scheduledStart: toTodayInstant('10:00'),
    ...overrides,
  });
}

async function readTimesheetLine(visit: Visit) {
  return (await agency.database.getCollection(TIMESHEET_LINES).doc(visit.id).get()).data();
}

async function rebookVisit(
  visit: Visit,
  { carerId = carer.id, newVisitId = randomUUID() }: { carerId?: string; newVisitId?: string } = {},
): Promise<Visit> {
  await manager.callFunction(REBOOK_VISIT, { visitId: visit.id, newVisitId, carerId });
  return agency.readVisit(newVisitId);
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

function closeVisit(visit: Visit, departureTime = '10:50') {
  return manager.callFunction(CLOSE_VISIT, {
    visitId: visit.id,
    departureDate: today,
    departureTime,
    reason: REASON,
  });
}

describe('rebookVisit', () => {
  it('creates a visit with the same tasks and length that can start now', async () => {
    const visit = await addMorningVisit();

    const newVisit = await rebookVisit(visit);

    expect(newVisit).toMatchObject({ tasks: visit.tasks, rebookedFromVisitId: visit.id });
    expect(getPlannedMinutes(newVisit)).toBe(45);
    expect(getVisitStatus(newVisit, new Date())).toBe('scheduled');
  });

  it('keeps the original visit as missed', async () => {
    const visit = await addMorningVisit();

    const newVisit = await rebookVisit(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({
      status: 'missed',
      rebookedAsVisitId: newVisit.id,
    });
  });

  it.each([
    ['cannot_start', 'resolved'],
    ['visit_missed', 'resolved'],
    ['fall', 'open'],
  ] as const)("leaves the visit's %s alert %s", async (category, status) => {
    const visit = await addMorningVisit();
    const alert = await addAlert(agency, { category, visitId: visit.id });

    await rebookVisit(visit);

    expect(await readAlert(agency, alert.id)).toMatchObject({ status });
  });

  it('accepts a repeated request', async () => {
    const visit = await addMorningVisit();
    const newVisit = await rebookVisit(visit);

    expect(await rebookVisit(visit, { newVisitId: newVisit.id })).toEqual(newVisit);
  });

  it.each<[string, Partial<Visit>]>([
    ['can still be started', { scheduledStart: new Date() }],
    ['was already rebooked', { rebookedAsVisitId: 'other-visit' }],
    ['has started', { status: 'in_progress' }],
  ])('refuses a visit that %s', async (_name, overrides) => {
    const visit = await addMorningVisit(overrides);

    await expect(rebookVisit(visit)).rejects.toMatchObject({
      code: 'functions/failed-precondition',
    });
  });

  it('refuses a deactivated carer', async () => {
    const formerCarer = await agency.addStaff({ active: false });

    const request = rebookVisit(await addMorningVisit(), { carerId: formerCarer.id });

    await expect(request).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });

  it('refuses a newVisitId that would overwrite a visit', async () => {
    const completedVisit = await addMorningVisit({ status: 'completed' });

    const request = rebookVisit(await addMorningVisit(), { newVisitId: completedVisit.id });

    await expect(request).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });
});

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

  it('refuses a departure in the future', async () => {
    const request = recordAttendance(await addMorningVisit(), { departureTime: '18:00' });

    await expect(request).rejects.toMatchObject({ details: { field: 'departureTime' } });
  });

  it.each(['in_progress', 'completed', 'cancelled'] as const)(
    'refuses a visit with status %s',
    async (status) => {
      const request = recordAttendance(await addMorningVisit({ status }));

      await expect(request).rejects.toMatchObject({ code: 'functions/failed-precondition' });
    },
  );
});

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

    await expect(request).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });
});

describe("another organisation's ids", () => {
  it.each([
    ['rebookVisit', rebookVisit, 'missed'],
    ['recordAttendance', recordAttendance, 'missed'],
    ['closeVisit', closeVisit, 'in_progress'],
  ] as const)('%s refuses the visit', async (_name, sendRequest, status) => {
    const other = await createVisitScenario({ status, scheduledStart: toTodayInstant('10:00') });

    await expect(sendRequest(other.visit)).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await other.agency.readVisit(other.visit.id)).toEqual(other.visit);
  });

  it.each([
    ['rebookVisit', rebookVisit],
    ['recordAttendance', recordAttendance],
  ])('%s refuses the carer', async (_name, sendRequest) => {
    const otherAgency = await createAgency();
    const visit = await addMorningVisit();

    const request = sendRequest(visit, { carerId: otherAgency.manager.id });

    await expect(request).rejects.toMatchObject({ code: 'functions/not-found' });
    expect(await agency.readVisit(visit.id)).toEqual(visit);
  });
});
