import { range } from 'es-toolkit';

import { addLocalDays, toTimeRange } from '@/src/domain/time/zonedTime';

import type { DemoAgency } from './demoAgency';
import { REGULAR_VISITS } from './rounds';

/** Seeds the visits from tomorrow onwards. */
export async function seedRota(demo: DemoAgency): Promise<void> {
  await demo.addVisits(
    range(1, 15).flatMap((dayOffset) =>
      REGULAR_VISITS.map(({ carer, client, start, end, tasks }) => {
        const date = addLocalDays(demo.today, dayOffset);
        const timeRange = toTimeRange(date, start, end, demo.organisation.timeZone);
        return {
          carerId: demo.staff[carer].id,
          clientId: demo.clients[client].id,
          scheduledStart: timeRange.start,
          scheduledEnd: timeRange.end,
          tasks,
        };
      }),
    ),
  );
}
