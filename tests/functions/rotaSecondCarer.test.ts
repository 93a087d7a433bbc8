import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { extendSeries } from '@/functions/src/rota/extendSeries';
import { getIsoWeekday } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';

import { FAILED_PRECONDITION } from './support/refusals';
import { createRotaScenario } from './support/rotaScenario';

const {
  agency,
  getDate,
  addVisit,
  addSeries,
  readClientVisits,
  updateVisit,
  cancelVisit,
  addSecondCarer,
} = await createRotaScenario();

describe('a second carer for one visit', () => {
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

    await expect(addSecondCarer(visit, carerId)).rejects.toMatchObject(FAILED_PRECONDITION);
  });

  it('refuses a third carer', async () => {
    const { visit } = await addVisit();
    const secondVisit = await addSecondCarer(visit, null);

    await expect(addSecondCarer(secondVisit, null)).rejects.toMatchObject(FAILED_PRECONDITION);
  });
});

describe('a second carer for a series', () => {
  const secondCarerId = agency.manager.id;

  it('is added to the later visits and not the earlier ones', async () => {
    const { readOccurrence } = await addSeries();

    await addSecondCarer(await readOccurrence(2), secondCarerId, 'following');

    const visits = await Promise.all([1, 2, 3].map(readOccurrence));
    expect(visits.map((visit) => visit.pairedCarerId)).toEqual([
      null,
      secondCarerId,
      secondCarerId,
    ]);
  });

  it('is added to the visits that are generated afterwards', async () => {
    const { readOccurrence } = await addSeries({
      weekdays: [getIsoWeekday(getDate(1))],
      endDate: null,
    });
    await addSecondCarer(await readOccurrence(22), secondCarerId, 'following');

    await extendSeries(agency.getContext(addHours(new Date(), 24)));

    expect((await readOccurrence(29)).pairedCarerId).toBe(secondCarerId);
  });

  it.each<[string, (visit: Visit) => Promise<unknown>]>([
    ['was cancelled', (visit) => cancelVisit(visit)],
    ['already had a second carer', (visit) => addSecondCarer(visit, null)],
  ])(
    'gets no visit from a series edit on a date whose visit %s',
    async (_description, editVisit) => {
      const { series, clientId, readOccurrence } = await addSeries();
      await editVisit(await readOccurrence(2));
      const secondVisit = await addSecondCarer(await readOccurrence(1), secondCarerId, 'following');

      await updateVisit(secondVisit, { tasks: [], recurrence: series });

      const secondVisits = (await readClientVisits(clientId)).filter(
        (visit) => visit.carerId === secondCarerId,
      );
      expect(secondVisits.map((visit) => visit.seriesDate)).toEqual([getDate(1), getDate(3)]);
    },
  );

  it('cannot also be given the first series from a visit that someone else covers', async () => {
    const { series, readOccurrence } = await addSeries();
    const secondVisit = await addSecondCarer(await readOccurrence(1), secondCarerId, 'following');
    await updateVisit(secondVisit, { carerId: (await agency.addStaff()).id });

    const request = updateVisit(await readOccurrence(1), {
      carerId: secondCarerId,
      recurrence: series,
    });

    await expect(request).rejects.toMatchObject({ details: { field: 'carerId' } });
  });

  it('allows a series edit from a day when its regular carer covers the paired visit', async () => {
    const { series, readOccurrence } = await addSeries();
    const { id } = await addSecondCarer(await readOccurrence(1), secondCarerId, 'following');
    await updateVisit(await readOccurrence(1), { carerId: null });
    await updateVisit(await agency.readVisit(id), { carerId: series.carerId });

    await updateVisit(await readOccurrence(1), {
      carerId: series.carerId,
      tasks: [],
      recurrence: series,
    });

    expect(await readOccurrence(1)).toMatchObject({ carerId: null, tasks: [] });
  });
});
