import { addHours, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { readNotifications } from './support/readRecords';
import { ABORTED, FAILED_PRECONDITION } from './support/refusals';
import { createRotaScenario } from './support/rotaScenario';

const { agency, getDate, addPeople, addVisit, createVisit, updateVisit, cancelVisit } =
  await createRotaScenario();

async function readRotaChangeKinds(staffId: string): Promise<string[]> {
  const notifications = await readNotifications(agency, staffId);
  return notifications.flatMap(({ rotaChanges }) => rotaChanges.map((change) => change.kind));
}

describe('updateVisit', () => {
  it('records the previous start of a moved visit', async () => {
    const { visit } = await addVisit();

    await updateVisit(visit, { startTime: '11:00', endTime: '11:45' });

    expect(await agency.readVisit(visit.id)).toMatchObject({
      scheduledStart: addHours(visit.scheduledStart, 1),
      previousScheduledStart: visit.scheduledStart,
    });
  });

  it('clears the late status of a visit that moves to a later time', async () => {
    const scheduledStart = subMinutes(new Date(), 20);
    const visit = await agency.addVisit({ ...(await addPeople()), scheduledStart, status: 'late' });

    await updateVisit(visit, { startTime: '16:00', endTime: '16:45' });

    expect((await agency.readVisit(visit.id)).status).toBe('scheduled');
  });

  it.each(['in_progress', 'completed', 'missed', 'cancelled'] as const)(
    'refuses to reassign a visit that is %s',
    async (status) => {
      const { visit } = await addVisit({ status });

      await expect(updateVisit(visit, { carerId: null })).rejects.toMatchObject(
        FAILED_PRECONDITION,
      );
    },
  );

  it("refuses to overwrite another manager's edit", async () => {
    const { visit } = await addVisit({ revision: 2, updatedBy: 'other-manager' });

    const request = updateVisit({ ...visit, revision: 1 }, { carerId: null });

    await expect(request).rejects.toMatchObject(ABORTED);
  });
});

describe('cancelVisit', () => {
  it('keeps the visit with its reason', async () => {
    const { visit } = await addVisit();

    await cancelVisit(visit);

    expect(await agency.readVisit(visit.id)).toMatchObject({
      status: 'cancelled',
      cancellationReason: 'Family visiting',
    });
  });

  it.each(['in_progress', 'completed'] as const)('refuses a visit that is %s', async (status) => {
    const { visit } = await addVisit({ status });

    await expect(cancelVisit(visit)).rejects.toMatchObject(FAILED_PRECONDITION);
  });
});

describe('rota notifications', () => {
  it('tell both carers about a reassignment', async () => {
    const { visit, carerId } = await addVisit();
    const newCarer = await agency.addStaff();

    await updateVisit(visit, { carerId: newCarer.id });

    expect(await readRotaChangeKinds(carerId)).toEqual(['removed']);
    expect(await readRotaChangeKinds(newCarer.id)).toEqual(['added']);
  });

  it('tell the carer about a move', async () => {
    const { visit, carerId } = await addVisit();

    await updateVisit(visit, { startTime: '09:00' });

    expect(await readRotaChangeKinds(carerId)).toEqual(['moved']);
  });

  it('tell the carer about a cancellation', async () => {
    const { visit, carerId } = await addVisit();

    await cancelVisit(visit);

    expect(await readRotaChangeKinds(carerId)).toEqual(['cancelled']);
  });

  it('omit a visit that is over 48 hours away', async () => {
    const people = await addPeople();

    await createVisit({ ...people, date: getDate(3) });

    expect(await readRotaChangeKinds(people.carerId)).toEqual([]);
  });
});
