import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { writeEntities } from '@/dev/fixtures/agency';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { reportConflict } from '@/functions/src/availability/reportConflict';
import { AVAILABILITY, type Availability } from '@/src/domain/availability/availability';
import { formatLongDay } from '@/src/domain/time/format';
import { toLocalDate } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';

import { readNotifications } from './support/readRecords';

/** By default, stores a visit at about midday tomorrow and an unavailable entry for all of that day. */
async function createScenario(
  entryOverrides: Partial<Availability> = {},
  visitOverrides: Partial<Visit> = {},
) {
  const tomorrow = addHours(new Date(), 24);
  const { agency, carer } = await createVisitScenario({
    scheduledStart: tomorrow,
    ...visitOverrides,
  });
  const date = toLocalDate(tomorrow, agency.organisation.timeZone);
  const entry = buildAvailability({
    staffId: carer.id,
    date,
    kind: 'unavailable',
    ...entryOverrides,
  });
  await writeEntities(agency.database.getCollection(AVAILABILITY), [entry]);

  return {
    entry,
    runHandler: () => reportConflict(agency.getContext(), entry.id),
    readManagerNotifications: () => readNotifications(agency, agency.manager.id),
  };
}

describe('onAvailabilityWritten', () => {
  it('tells a manager that a carer is unavailable for a booked visit', async () => {
    const { entry, readManagerNotifications } = await createScenario();

    await expect.poll(readManagerNotifications).toMatchObject([
      {
        kind: 'availability_conflict',
        title: 'Amy Khan is unavailable',
        body: `Find cover for 1 visit on ${formatLongDay(entry.date)}.`,
        route: `/planning/carers/${entry.staffId}?date=${entry.date}`,
      },
    ]);
  });
});

describe('reportConflict', () => {
  it('notifies once when it runs twice', async () => {
    const { runHandler, readManagerNotifications } = await createScenario();

    await runHandler();
    await runHandler();

    expect(await readManagerNotifications()).toHaveLength(1);
  });

  it('notifies of an overnight visit that starts the day before', async () => {
    const overnight = {
      scheduledStart: addHours(new Date(), 9),
      scheduledEnd: addHours(new Date(), 18),
    };
    const { runHandler, readManagerNotifications } = await createScenario({}, overnight);

    await runHandler();

    expect(await readManagerNotifications()).toHaveLength(1);
  });

  it('does not notify of an entry that covers no visit', async () => {
    const { runHandler, readManagerNotifications } = await createScenario({ start: '18:00' });

    await runHandler();

    expect(await readManagerNotifications()).toEqual([]);
  });
});
