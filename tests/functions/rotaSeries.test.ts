import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { addVisitSeries } from '@/dev/fixtures/rotaRecords';
import { extendSeries } from '@/functions/src/rota/extendSeries';
import { cancelClientVisits, unassignCarerVisits } from '@/functions/src/rota/upcomingVisits';
import type { Client } from '@/src/domain/clients/client';
import { SET_CLIENT_PAUSE } from '@/src/domain/rota/rotaCallables';
import { VISIT_SERIES, type Recurrence } from '@/src/domain/rota/visitSeries';
import { getIsoWeekday } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';

import { ABORTED, FAILED_PRECONDITION } from './support/refusals';
import { createRotaScenario } from './support/rotaScenario';

const {
  agency,
  manager,
  getDate,
  addPeople,
  addSeries,
  readClientVisits,
  readAccess,
  createVisit,
  updateVisit,
  cancelVisit,
} = await createRotaScenario();

/** Has visits 1, 8, 15 and 22 days from today. The one in 29 days is generated tomorrow. */
const WEEKLY: Recurrence = {
  weekdays: [getIsoWeekday(getDate(1))],
  intervalWeeks: 1,
  endDate: null,
};

function extendSeriesTomorrow(): Promise<void> {
  return extendSeries(agency.getContext(addHours(new Date(), 24)));
}

async function readField<Field extends keyof Visit>(clientId: string, field: Field) {
  return (await readClientVisits(clientId)).map((visit) => visit[field]);
}

describe('createVisit with a recurrence', () => {
  it('creates four weeks of visits', async () => {
    const { clientId } = await addPeople();

    await createVisit({ clientId, recurrence: WEEKLY });

    expect(await readField(clientId, 'seriesDate')).toEqual([1, 8, 15, 22].map(getDate));
  });

  it('refuses a series that would have no visit', async () => {
    const { clientId } = await addPeople();
    const recurrence = { ...WEEKLY, weekdays: [getIsoWeekday(getDate(3))], endDate: getDate(2) };

    await expect(createVisit({ clientId, recurrence })).rejects.toMatchObject(FAILED_PRECONDITION);
  });
});

it('writeNewSeries skips a series whose id exists', async () => {
  const { series, clientId } = await addSeries();
  const visits = await readClientVisits(clientId);

  await addVisitSeries(agency, [{ ...series, endDate: null }]);

  expect(await readClientVisits(clientId)).toEqual(visits);
});

describe('extendSeries', () => {
  it('keeps a series four weeks ahead', async () => {
    const { clientId } = await addSeries(WEEKLY);

    await extendSeriesTomorrow();

    expect(await readField(clientId, 'seriesDate')).toEqual([1, 8, 15, 22, 29].map(getDate));
  });

  it('creates nothing new when it runs twice', async () => {
    const { clientId } = await addSeries(WEEKLY);
    await extendSeriesTomorrow();
    const visits = await readClientVisits(clientId);

    await extendSeriesTomorrow();

    expect(await readClientVisits(clientId)).toEqual(visits);
  });

  it('extends clientAccess to the new visit', async () => {
    const { carerId, clientId, readOccurrence } = await addSeries(WEEKLY);

    await extendSeriesTomorrow();

    const { scheduledStart } = await readOccurrence(29);
    expect((await readAccess(carerId, clientId))?.validUntil).toEqual(
      addHours(scheduledStart, 7 * 24),
    );
  });
});

describe('this and following', () => {
  it('reassigns the later visits and not the earlier ones', async () => {
    const { series, carerId, clientId, readOccurrence } = await addSeries();

    await updateVisit(await readOccurrence(2), { carerId: null, recurrence: series });

    expect(await readField(clientId, 'carerId')).toEqual([carerId, null, null]);
  });

  it('applies to the visits that are generated afterwards', async () => {
    const { readOccurrence } = await addSeries(WEEKLY);

    await updateVisit(await readOccurrence(8), { tasks: [], recurrence: WEEKLY });
    await extendSeriesTomorrow();

    expect((await readOccurrence(29)).tasks).toEqual([]);
  });

  it('skips an individually edited visit and reports it', async () => {
    const { series, carerId, clientId, readOccurrence } = await addSeries();
    await updateVisit(await readOccurrence(2), { endTime: '11:00' });

    const output = await updateVisit(await readOccurrence(1), {
      carerId: null,
      recurrence: series,
    });

    expect(output).toEqual({ skippedCount: 1 });
    expect(await readField(clientId, 'carerId')).toEqual([null, carerId, null]);
  });

  it("refuses to overwrite another manager's edit of the series", async () => {
    const { series, readOccurrence } = await addSeries();
    await agency.database
      .getCollection(VISIT_SERIES)
      .doc(series.id)
      .update({ revision: 2, updatedBy: 'other-manager' });

    const request = updateVisit(await readOccurrence(1), { carerId: null, recurrence: series });

    await expect(request).rejects.toMatchObject(ABORTED);
  });

  it('cancels the later visits and generates no more', async () => {
    const { clientId, readOccurrence } = await addSeries(WEEKLY);

    await cancelVisit(await readOccurrence(15), 'following');
    await extendSeriesTomorrow();

    expect(await readField(clientId, 'status')).toEqual([
      'scheduled',
      'scheduled',
      'cancelled',
      'cancelled',
    ]);
  });
});

describe('setClientPause', () => {
  const OPEN_PAUSE = { startDate: getDate(1), endDate: null };

  function setPause(clientId: string, pause: Client['pause'], revision = 1) {
    return manager.callFunction(SET_CLIENT_PAUSE, { clientId, pause, revision });
  }

  it('cancels the visits on the paused dates', async () => {
    const { clientId } = await addSeries();

    await setPause(clientId, { startDate: getDate(2), endDate: getDate(2) });

    expect(await readField(clientId, 'status')).toEqual(['scheduled', 'cancelled', 'scheduled']);
  });

  it('restores only the visits that the pause cancelled', async () => {
    const { clientId, readOccurrence } = await addSeries();
    await cancelVisit(await readOccurrence(3));
    await setPause(clientId, OPEN_PAUSE);

    await setPause(clientId, null, 2);

    expect(await readField(clientId, 'status')).toEqual(['scheduled', 'scheduled', 'cancelled']);
  });

  it('pauses the visits that are generated during the pause', async () => {
    const { clientId, readOccurrence } = await addSeries(WEEKLY);
    await setPause(clientId, OPEN_PAUSE);

    await extendSeriesTomorrow();

    expect(await readOccurrence(29)).toMatchObject({ status: 'cancelled', isPaused: true });
  });
});

it('cancelClientVisits cancels the upcoming visits and ends the series', async () => {
  const { clientId } = await addSeries(WEEKLY);

  await cancelClientVisits(agency.getContext(), clientId);
  await extendSeriesTomorrow();

  expect(await readField(clientId, 'status')).toEqual(Array(4).fill('cancelled'));
});

it('unassignCarerVisits removes the carer from the visits and the series', async () => {
  const { carerId, clientId } = await addSeries(WEEKLY);

  await unassignCarerVisits(agency.getContext(), carerId);
  await extendSeriesTomorrow();

  expect(await readField(clientId, 'carerId')).toEqual(Array(5).fill(null));
});
