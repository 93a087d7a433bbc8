import { addDays, subDays } from 'date-fns';
import { getDocs } from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { createDatabase } from '@/src/services/firestore/database';
import {
  buildClientListQuery,
  buildStaffListQuery,
  countOpenVisits,
  type ClientFilter,
  type StaffFilter,
} from '@/src/services/firestore/queries/admin';

import { signInForFile } from './support/signIn';

const agency = await createAgency();
const manager = await signInForFile(agency.manager);
const database = createDatabase(manager.firestore, agency.organisation.id);

describe('countOpenVisits', () => {
  it.each(['clientId', 'carerId'] as const)('counts only open visits by %s', async (field) => {
    const [client, carer] = await Promise.all([agency.addClient(), agency.addStaff()]);
    const ids = { clientId: client.id, carerId: carer.id };
    const now = new Date();
    await agency.addVisits([
      { ...ids, scheduledStart: subDays(now, 1), status: 'missed' },
      { ...ids, status: 'in_progress' },
      { ...ids, status: 'late' },
      { ...ids, scheduledStart: addDays(now, 1) },
      { ...ids, scheduledStart: addDays(now, 2), status: 'cancelled' },
    ]);

    const counts = await countOpenVisits(database, { field, id: ids[field] }, now);

    expect(counts).toEqual({ upcomingCount: 2, inProgressCount: 1 });
  });
});

describe('buildClientListQuery', () => {
  beforeAll(async () => {
    await agency.addClient({ name: 'Cora Brontë' });
    await agency.addClient({ name: 'Anne Brontë', pinPrecision: 'town' });
    await agency.addClient({ name: 'Beth Brontë', pinPrecision: 'town', archived: true });
  });

  async function listNames(filter: ClientFilter, searchText: string): Promise<string[]> {
    const snapshot = await getDocs(buildClientListQuery(database, filter, searchText));
    return snapshot.docs.map((document) => document.data().name);
  }

  describe.each<[ClientFilter, string[]]>([
    ['all', ['Anne Brontë', 'Beth Brontë', 'Cora Brontë']],
    ['active', ['Anne Brontë', 'Cora Brontë']],
    ['needs_pin', ['Anne Brontë']],
    ['archived', ['Beth Brontë']],
  ])('with the %s filter', (filter, expectedNames) => {
    it('finds a surname without case or accents', async () => {
      expect(await listNames(filter, ' BRONTE')).toEqual(expectedNames);
    });

    it('lists the clients without a search', async () => {
      expect(await listNames(filter, '')).toEqual(expect.arrayContaining(expectedNames));
    });
  });
});

describe('buildStaffListQuery', () => {
  beforeAll(async () => {
    await agency.addStaff({ displayName: 'Grace Moyo', joinedAt: new Date() });
    await agency.addStaff({ displayName: 'Chloe Moyo' });
    await agency.addStaff({ displayName: 'Nina Moyo', active: false });
  });

  async function listNames(filter: StaffFilter, searchText: string): Promise<string[]> {
    const snapshot = await getDocs(buildStaffListQuery(database, filter, searchText));
    return snapshot.docs.map((document) => document.data().displayName);
  }

  describe.each<[StaffFilter, string[]]>([
    ['active', ['Chloe Moyo', 'Grace Moyo']],
    ['invited', ['Chloe Moyo']],
    ['deactivated', ['Nina Moyo']],
  ])('with the %s filter', (filter, expectedNames) => {
    it('finds the start of a surname', async () => {
      expect(await listNames(filter, 'moy')).toEqual(expectedNames);
    });

    it('lists the staff without a search', async () => {
      expect(await listNames(filter, '')).toEqual(expect.arrayContaining(expectedNames));
    });
  });
});
