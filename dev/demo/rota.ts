import { compact } from 'es-toolkit';

import { ALL_DAY, AVAILABILITY } from '@/src/domain/availability/availability';
import { getAbsenceId } from '@/src/domain/rota/absence';
import { generateVisits, toNewSeries } from '@/src/domain/rota/seriesVisits';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import { VISIT_SERIES, type SeriesDetails } from '@/src/domain/rota/visitSeries';
import { addLocalDays } from '@/src/domain/time/zonedTime';

import { writeEntities } from '../fixtures/agency';
import { buildSeriesDetails } from '../fixtures/rotaBuilders';
import type { DemoAgency } from './demoAgency';
import { MEAL_TASKS, REGULAR_VISITS } from './rounds';

/** Seeds recurring visits from tomorrow, when Tom is absent, Sara is rushed and a visit has no carer. */
export async function seedRota(demo: DemoAgency): Promise<void> {
  const { staff, clients } = demo;
  const tomorrow = addLocalDays(demo.today, 1);
  const buildPlan = (startTime: string, endTime: string) => ({
    ...getPlannedSchedule(tomorrow, { startTime, endTime }, demo.organisation.timeZone),
    tasks: MEAL_TASKS,
  });

  await demo.addVisits([
    { carerId: staff.sara.id, clientId: clients.rita.id, ...buildPlan('13:30', '14:15') },
    { carerId: null, clientId: clients.dennis.id, ...buildPlan('12:30', '13:15') },
  ]);
  await seedSeries(
    demo,
    REGULAR_VISITS.map(({ carer, client, start, end, tasks }, index) =>
      buildSeriesDetails({
        id: `${carer}-${client}-${index}`,
        carerId: staff[carer].id,
        clientId: clients[client].id,
        startDate: tomorrow,
        startTime: start,
        endTime: end,
        tasks,
      }),
    ),
  );
  await writeEntities(demo.database.getCollection(AVAILABILITY), [
    {
      ...ALL_DAY,
      id: getAbsenceId(staff.tom.id, tomorrow),
      staffId: staff.tom.id,
      date: tomorrow,
      kind: 'unavailable',
      markedBy: staff.priya.id,
    },
  ]);
}

/** Writes each of `seriesList` with its visits. Unlike the server, it notifies no carer. */
async function seedSeries(demo: DemoAgency, seriesList: readonly SeriesDetails[]): Promise<void> {
  const conditions = { pause: null, timeZone: demo.organisation.timeZone, now: demo.now };
  const updates = seriesList.map((details) =>
    generateVisits(toNewSeries(details, demo.manager.id), conditions),
  );
  const changes = updates.flatMap((update) => update.changes);

  await writeEntities(
    demo.database.getCollection(VISIT_SERIES),
    updates.map((update) => update.series),
  );
  await demo.addVisits(compact(changes.map((change) => change.after)));
}
