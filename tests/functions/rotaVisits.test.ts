import { randomUUID } from 'node:crypto';

import { addDays, addHours, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { getEntities } from '@/functions/src/shared/snapshots';
import { refreshExpiredAccess } from '@/functions/src/visits/clientAccess';
import { NOTIFICATIONS } from '@/src/domain/notifications/notification';
import { ADD_SECOND_CARER, CREATE_VISIT, type VisitPlan } from '@/src/domain/rota/rotaCallables';
import { getPlannedMinutes, type Visit } from '@/src/domain/visits/visit';

import { createRotaScenario } from './support/rotaScenario';

const REFUSED = { code: 'functions/failed-precondition' };
const NOT_FOUND = { code: 'functions/not-found' };

const {
  agency,
  manager,
  getDate,
  addPeople,
  addVisit,
  readClientVisits,
  readAccess,
  updateVisit,
  cancelVisit,
} = await createRotaScenario();
const foreignScenario = await createVisitScenario();

async function createVisit(
  overrides: Partial<VisitPlan> & { clientId: string },
  id: string = randomUUID(),
): Promise<Visit> {
  const plan = {
    date: getDate(1),
    startTime: '10:00',
    endTime: '10:45',
    carerId: null,
    tasks: [],
    recurrence: null,
  };
  await manager.callFunction(CREATE_VISIT, { ...plan, ...overrides, id });
  return agency.readVisit(id);
}

async function addSecondCarer(
  { id: visitId, revision }: Visit,
  carerId: string | null,
): Promise<Visit> {
  const id = randomUUID();
  await manager.callFunction(ADD_SECOND_CARER, { id, visitId, revision, carerId, scope: 'visit' });
  return agency.readVisit(id);
}

async function readRotaChangeKinds(staffId: string): Promise<string[]> {
  const notifications = getEntities(
    await agency.database.getSubcollection(NOTIFICATIONS, staffId).get(),
  );
  return notifications.flatMap(({ rotaChanges }) => rotaChanges.map((change) => change.kind));
}

describe('createVisit', () => {
  it('stores the visit with its tasks', async () => {
    const plan = { ...(await addPeople()), tasks: [{ id: 'lunch', title: 'Prepare lunch' }] };

    expect(await createVisit(plan)).toMatchObject({ ...plan, status: 'scheduled' });
  });

  it('ends an overnight visit on the next day', async () => {
    const visit = await createVisit({
      ...(await addPeople()),
      startTime: '22:00',
      endTime: '07:00',
    });

    expect(getPlannedMinutes(visit)).toBe(9 * 60);
  });

  it('assigns a visit to a manager', async () => {
    const visit = await createVisit({ ...(await addPeople()), carerId: agency.manager.id });

    expect(visit.carerId).toBe(agency.manager.id);
  });

  it('creates one visit when the request is repeated', async () => {
    const people = await addPeople();
    const visit = await createVisit(people);

    await createVisit(people, visit.id);

    expect(await readClientVisits(people.clientId)).toEqual([visit]);
  });

  it('refuses a time that has passed', async () => {
    await expect(createVisit({ ...(await addPeople()), date: getDate(0) })).rejects.toMatchObject(
      REFUSED,
    );
  });

  it.each([
    ['an archived', { archived: true }],
    ['a paused', { pause: { startDate: getDate(0), endDate: null } }],
  ])('refuses %s client', async (_description, clientFields) => {
    const client = await agency.addClient(clientFields);

    await expect(createVisit({ clientId: client.id })).rejects.toMatchObject(REFUSED);
  });

  it('refuses a deactivated carer', async () => {
    const carer = await agency.addStaff({ active: false });

    await expect(createVisit({ ...(await addPeople()), carerId: carer.id })).rejects.toMatchObject(
      REFUSED,
    );
  });
});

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

      await expect(updateVisit(visit, { carerId: null })).rejects.toMatchObject(REFUSED);
    },
  );

  it("refuses to overwrite another manager's edit", async () => {
    const { visit } = await addVisit({ revision: 2, updatedBy: 'other-manager' });

    const request = updateVisit({ ...visit, revision: 1 }, { carerId: null });

    await expect(request).rejects.toMatchObject({ code: 'functions/aborted' });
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

    await expect(cancelVisit(visit)).rejects.toMatchObject(REFUSED);
  });
});

describe('clientAccess', () => {
  it('is granted by an assignment', async () => {
    const { carerId, clientId } = await addPeople();

    const { scheduledStart } = await createVisit({ carerId, clientId });

    expect(await readAccess(carerId, clientId)).toMatchObject({
      validFrom: addHours(scheduledStart, -14 * 24),
      validUntil: addHours(scheduledStart, 7 * 24),
    });
  });

  it('moves to the new carer of a reassigned visit', async () => {
    const { visit, carerId, clientId } = await addVisit();
    const newCarer = await agency.addStaff();

    await updateVisit(visit, { carerId: newCarer.id });

    expect(await readAccess(carerId, clientId)).toBeUndefined();
    expect(await readAccess(newCarer.id, clientId)).toBeDefined();
  });

  it('is deleted when the only visit is cancelled', async () => {
    const { visit, carerId, clientId } = await addVisit();

    await cancelVisit(visit);

    expect(await readAccess(carerId, clientId)).toBeUndefined();
  });

  it('shrinks to the remaining visit when a later one is cancelled', async () => {
    const { visit, carerId, clientId } = await addVisit();
    const laterVisit = await createVisit({ carerId, clientId, date: getDate(5) });

    await cancelVisit(laterVisit);

    expect((await readAccess(carerId, clientId))?.validUntil).toEqual(
      addHours(visit.scheduledStart, 7 * 24),
    );
  });

  it('is deleted by refreshExpiredAccess seven days after the last visit', async () => {
    const { visit, carerId, clientId } = await addVisit();

    await refreshExpiredAccess(agency.getContext(addDays(visit.scheduledStart, 8)));

    expect(await readAccess(carerId, clientId)).toBeUndefined();
  });

  it('is moved to its next interval by refreshExpiredAccess', async () => {
    const { visit, carerId, clientId } = await addVisit();
    const laterVisit = await createVisit({ carerId, clientId, date: getDate(40) });

    await refreshExpiredAccess(agency.getContext(addDays(visit.scheduledStart, 8)));

    expect((await readAccess(carerId, clientId))?.validFrom).toEqual(
      addHours(laterVisit.scheduledStart, -14 * 24),
    );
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

describe('addSecondCarer', () => {
  it("creates a second visit, and each shows the other's carer", async () => {
    const { visit, carerId } = await addVisit();
    const { scheduledStart, tasks } = visit;

    const secondVisit = await addSecondCarer(visit, agency.manager.id);

    expect(secondVisit).toMatchObject({ scheduledStart, tasks, pairedCarerId: carerId });
    expect((await agency.readVisit(visit.id)).pairedCarerId).toBe(agency.manager.id);
  });

  it('updates pairedCarerId when the second visit is assigned', async () => {
    const { visit } = await addVisit();

    await updateVisit(await addSecondCarer(visit, null), { carerId: agency.manager.id });

    expect((await agency.readVisit(visit.id)).pairedCarerId).toBe(agency.manager.id);
  });

  it('clears pairedCarerId when the second visit is cancelled', async () => {
    const { visit } = await addVisit();

    await cancelVisit(await addSecondCarer(visit, agency.manager.id));

    expect((await agency.readVisit(visit.id)).pairedCarerId).toBeNull();
  });

  it('refuses the first carer', async () => {
    const { visit, carerId } = await addVisit();

    await expect(addSecondCarer(visit, carerId)).rejects.toMatchObject(REFUSED);
  });

  it('refuses a third carer', async () => {
    const { visit } = await addVisit();
    const secondVisit = await addSecondCarer(visit, null);

    await expect(addSecondCarer(secondVisit, null)).rejects.toMatchObject(REFUSED);
  });
});

describe("another organisation's ids", () => {
  const recurrence: VisitPlan['recurrence'] = { weekdays: [1], intervalWeeks: 1, endDate: null };

  it.each<[string, (ownVisit: Visit) => Promise<unknown>]>([
    ['createVisit for its client', () => createVisit({ clientId: foreignScenario.client.id })],
    [
      'createVisit for its carer',
      ({ clientId }) => createVisit({ clientId, carerId: foreignScenario.carer.id }),
    ],
    [
      'a recurring createVisit for its client',
      () => createVisit({ clientId: foreignScenario.client.id, recurrence }),
    ],
    [
      'a recurring createVisit for its carer',
      ({ clientId }) => createVisit({ clientId, carerId: foreignScenario.carer.id, recurrence }),
    ],
    ['updateVisit of its visit', () => updateVisit(foreignScenario.visit, { carerId: null })],
    [
      'updateVisit to its carer',
      (visit) => updateVisit(visit, { carerId: foreignScenario.carer.id }),
    ],
    ['cancelVisit of its visit', () => cancelVisit(foreignScenario.visit)],
    ['addSecondCarer to its visit', () => addSecondCarer(foreignScenario.visit, null)],
    ['addSecondCarer with its carer', (visit) => addSecondCarer(visit, foreignScenario.carer.id)],
  ])('make %s fail and change nothing', async (_description, sendRequest) => {
    const { visit, clientId } = await addVisit();

    await expect(sendRequest(visit)).rejects.toMatchObject(NOT_FOUND);

    expect(await readClientVisits(clientId)).toEqual([visit]);
    expect(await readClientVisits(foreignScenario.client.id)).toEqual([]);
    expect(await foreignScenario.agency.readVisit(foreignScenario.visit.id)).toEqual(
      foreignScenario.visit,
    );
  });
});
