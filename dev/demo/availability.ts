import { AVAILABILITY, type Availability } from '@/src/domain/availability/availability';
import { addLocalDays } from '@/src/domain/time/zonedTime';

import { writeEntities } from '../fixtures/agency';
import { buildAvailability } from '../fixtures/rotaBuilders';
import type { DemoAgency } from './demoAgency';
import type { DemoStaffKey } from './staff';

type DemoEntry = Pick<Availability, 'kind' | 'start' | 'end'> & {
  carer: DemoStaffKey;
  daysAhead: number;
};

/** No unavailable entry covers a booked visit. */
const DEMO_ENTRIES: DemoEntry[] = [
  { carer: 'amy', daysAhead: 2, kind: 'available', start: '07:00', end: '15:00' },
  { carer: 'amy', daysAhead: 3, kind: 'unavailable', start: '15:00', end: '18:00' },
  { carer: 'amy', daysAhead: 9, kind: 'available', start: '07:00', end: '15:00' },
  { carer: 'amy', daysAhead: 23, kind: 'available', start: '07:00', end: '15:00' },
  { carer: 'dan', daysAhead: 2, kind: 'available', start: '07:00', end: '20:00' },
  { carer: 'liam', daysAhead: 2, kind: 'unavailable', start: '07:00', end: '13:00' },
];

export async function seedAvailability({ database, staff, today }: DemoAgency): Promise<void> {
  await writeEntities(
    database.getCollection(AVAILABILITY),
    DEMO_ENTRIES.map(({ carer, daysAhead, ...entry }) =>
      buildAvailability({
        ...entry,
        staffId: staff[carer].id,
        date: addLocalDays(today, daysAhead),
      }),
    ),
  );
}
