import { randomUUID } from 'node:crypto';

import { addHours, subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { addAlert, readAlert } from '@/dev/fixtures/safetyRecords';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { REBOOK_VISIT } from '@/src/domain/visit-records/visitRemedies';
import { getPlannedMinutes, type Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';

import { FAILED_PRECONDITION, NOT_FOUND } from './support/refusals';
import { createRemedyScenario } from './support/remedyScenario';

const { agency, carer, manager, today, addMorningVisit } = await createRemedyScenario();

async function rebookVisit(
  visit: Visit,
  { carerId = carer.id, newVisitId = randomUUID() }: { carerId?: string; newVisitId?: string } = {},
): Promise<Visit> {
  await manager.callFunction(REBOOK_VISIT, { visitId: visit.id, newVisitId, carerId });
  return agency.readVisit(newVisitId);
}

describe('rebookVisit', () => {
  it('creates a visit with the same tasks and length', async () => {
    const visit = await addMorningVisit();

    const newVisit = await rebookVisit(visit);

    expect(newVisit).toMatchObject({ tasks: visit.tasks, rebookedFromVisitId: visit.id });
    expect(getPlannedMinutes(newVisit)).toBe(45);
  });

  it('creates a visit that can start now', async () => {
    const newVisit = await rebookVisit(await addMorningVisit());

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

  it('marks an overnight visit as missed before its scheduledEnd', async () => {
    const visit = await addMorningVisit({
      scheduledStart: subHours(new Date(), 18),
      scheduledEnd: addHours(new Date(), 1),
    });

    await rebookVisit(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({ status: 'missed' });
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

    await expect(rebookVisit(visit)).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it('refuses a deactivated carer', async () => {
    const formerCarer = await agency.addStaff({ active: false });

    const request = rebookVisit(await addMorningVisit(), { carerId: formerCarer.id });

    await expect(request).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it('refuses a paused client', async () => {
    const client = await agency.addClient({ pause: { startDate: today, endDate: null } });

    const request = rebookVisit(await addMorningVisit({ clientId: client.id }));

    await expect(request).rejects.toThrow('is paused');
  });

  it('refuses the carer of the paired visit', async () => {
    const partner = await addMorningVisit();
    const visit = await addMorningVisit({ carerId: null, pairedVisitId: partner.id });

    await expect(rebookVisit(visit)).rejects.toThrow('already has the paired visit');
  });

  it("refuses the carer of the paired visit's rebooking", async () => {
    const partner = await addMorningVisit({ carerId: null });
    const visit = await addMorningVisit({ pairedVisitId: partner.id });
    await rebookVisit(partner);

    await expect(rebookVisit(visit)).rejects.toThrow('already has the paired visit');
  });

  it("refuses the carer of the original's paired visit on a second rebooking", async () => {
    const partner = await addMorningVisit();
    const original = await addMorningVisit({ carerId: null, pairedVisitId: partner.id });
    const visit = await addMorningVisit({ carerId: null, rebookedFromVisitId: original.id });

    await expect(rebookVisit(visit)).rejects.toThrow('already has the paired visit');
  });

  it('accepts a carer whose paired visit was rebooked to another', async () => {
    const partner = await addMorningVisit();
    const visit = await addMorningVisit({ carerId: null, pairedVisitId: partner.id });
    await rebookVisit(partner, { carerId: agency.manager.id });

    expect(await rebookVisit(visit)).toMatchObject({ carerId: carer.id });
  });

  it('refuses a newVisitId that would overwrite a visit', async () => {
    const completedVisit = await addMorningVisit({ status: 'completed' });

    const request = rebookVisit(await addMorningVisit(), { newVisitId: completedVisit.id });

    await expect(request).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it("refuses another organisation's visit", async () => {
    const { agency: otherAgency, visit } = await createVisitScenario({ status: 'missed' });

    await expect(rebookVisit(visit)).rejects.toMatchObject(NOT_FOUND);

    expect(await otherAgency.readVisit(visit.id)).toEqual(visit);
  });

  it("refuses another organisation's carer", async () => {
    const otherAgency = await createAgency();
    const visit = await addMorningVisit();

    const request = rebookVisit(visit, { carerId: otherAgency.manager.id });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await agency.readVisit(visit.id)).toEqual(visit);
  });
});
