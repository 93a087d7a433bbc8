import { range } from 'es-toolkit';

import { writeHandoverNote } from '@/functions/src/visits/writeHandoverNote';
import { addLocalDays, toTimeRange } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';

import { buildCompletion } from './attendance';
import type { DemoAgency } from './demoAgency';
import { REGULAR_VISITS } from './rounds';

const HISTORY_DAYS = 14;

const END_NOTES = [
  'Ate well and was in good spirits. The milk is running low.',
  'A little tired today, so we stayed indoors. Left a drink within reach.',
  'Family rang during the visit. Bins are out for the morning.',
];

/** Seeds two weeks of completed visits. Yesterday's have end notes. */
export async function seedPastVisits(demo: DemoAgency): Promise<Visit[]> {
  const visits = await demo.addVisits(
    range(-HISTORY_DAYS, 0).flatMap((dayOffset) => {
      const date = addLocalDays(demo.today, dayOffset);
      return REGULAR_VISITS.map(({ carer, client, start, end, tasks }, index) => {
        const timeRange = toTimeRange(date, start, end, demo.organisation.timeZone);
        const plan = { scheduledStart: timeRange.start, scheduledEnd: timeRange.end, tasks };
        const isFirstOfRound = REGULAR_VISITS[index - 1]?.carer !== carer;
        return {
          ...plan,
          ...buildCompletion(plan, demo.clients[client], index - dayOffset * 5),
          id: `${date}-${index}`,
          carerId: demo.staff[carer].id,
          clientId: demo.clients[client].id,
          previousVisitId: isFirstOfRound ? null : `${date}-${index - 1}`,
          note: dayOffset === -1 ? END_NOTES[index % END_NOTES.length] : null,
        };
      });
    }),
  );
  await Promise.all(visits.map((visit) => writeHandoverNote(demo.database, visit)));
  return visits;
}
