import { addHours, subHours } from 'date-fns';
import { getDocs } from 'firebase/firestore';
import { afterAll, describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { signInAs } from '@/dev/fixtures/signedInUser';
import { createDatabase } from '@/src/services/firestore/database';
import { buildDueVisitsQuery } from '@/src/services/firestore/queries/liveBoard';
import {
  buildVisitRecordsQuery,
  type VisitFilter,
} from '@/src/services/firestore/queries/visitRecords';

const now = new Date();
const agency = await createAgency();
await agency.addVisits([
  { id: 'future', clientId: 'ivy', carerId: 'amy', scheduledStart: addHours(now, 1) },
  { id: 'ivy-amy', clientId: 'ivy', carerId: 'amy', scheduledStart: subHours(now, 1) },
  { id: 'ivy-tom', clientId: 'ivy', carerId: 'tom', scheduledStart: subHours(now, 2) },
  { id: 'joan-amy', clientId: 'joan', carerId: 'amy', scheduledStart: subHours(now, 24.5) },
]);
const manager = await signInAs(agency.manager);
const database = createDatabase(manager.firestore, agency.organisation.id);
afterAll(() => manager.close());

describe('buildVisitRecordsQuery', () => {
  it.each<[string, Partial<VisitFilter>, string[]]>([
    ['end', {}, ['ivy-amy', 'ivy-tom', 'joan-amy']],
    ['clientId', { clientId: 'joan' }, ['joan-amy']],
    ['carerId', { carerId: 'amy' }, ['ivy-amy', 'joan-amy']],
    ['clientId and carerId', { clientId: 'ivy', carerId: 'amy' }, ['ivy-amy']],
    ['start', { start: subHours(now, 24) }, ['ivy-amy', 'ivy-tom']],
  ])('filters by %s, latest first', async (_name, filter, expectedIds) => {
    const query = buildVisitRecordsQuery(database, {
      clientId: null,
      carerId: null,
      start: null,
      end: now,
      ...filter,
    });

    const { docs } = await getDocs(query);

    expect(docs.map((document) => document.id)).toEqual(expectedIds);
  });
});

describe('buildDueVisitsQuery', () => {
  it('includes a visit from the first hour of a preceding 25-hour day', async () => {
    const dayStart = now;

    const { docs } = await getDocs(buildDueVisitsQuery(database, dayStart, now));

    expect(docs.map((document) => document.id)).toContain('joan-amy');
  });
});
