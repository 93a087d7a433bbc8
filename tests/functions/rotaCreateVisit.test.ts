import { describe, expect, it } from 'vitest';

import { getPlannedMinutes } from '@/src/domain/visits/visit';

import { FAILED_PRECONDITION } from './support/refusals';
import { createRotaScenario } from './support/rotaScenario';

const { agency, getDate, addPeople, readClientVisits, createVisit } = await createRotaScenario();

describe('createVisit', () => {
  it('stores the visit with its tasks', async () => {
    const plan = { ...(await addPeople()), tasks: [{ id: 'lunch', title: 'Prepare lunch' }] };

    const visitId = await createVisit(plan);

    expect(await agency.readVisit(visitId)).toMatchObject({ ...plan, status: 'scheduled' });
  });

  it('ends an overnight visit on the next day', async () => {
    const visitId = await createVisit({
      ...(await addPeople()),
      startTime: '22:00',
      endTime: '07:00',
    });

    expect(getPlannedMinutes(await agency.readVisit(visitId))).toBe(9 * 60);
  });

  it('assigns a visit to a manager', async () => {
    const visitId = await createVisit({ ...(await addPeople()), carerId: agency.manager.id });

    expect((await agency.readVisit(visitId)).carerId).toBe(agency.manager.id);
  });

  it('creates one visit when the request is repeated', async () => {
    const people = await addPeople();
    const visit = await agency.readVisit(await createVisit(people));

    await createVisit(people, visit.id);

    expect(await readClientVisits(people.clientId)).toEqual([visit]);
  });

  it('refuses a time that has passed', async () => {
    await expect(createVisit({ ...(await addPeople()), date: getDate(0) })).rejects.toMatchObject(
      FAILED_PRECONDITION,
    );
  });

  it.each([
    ['an archived', { archived: true }],
    ['a paused', { pause: { startDate: getDate(0), endDate: null } }],
  ])('refuses %s client', async (_description, clientFields) => {
    const client = await agency.addClient(clientFields);

    await expect(createVisit({ clientId: client.id })).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it('refuses a deactivated carer', async () => {
    const carer = await agency.addStaff({ active: false });

    await expect(createVisit({ ...(await addPeople()), carerId: carer.id })).rejects.toMatchObject(
      FAILED_PRECONDITION,
    );
  });
});
