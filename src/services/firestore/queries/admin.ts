import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { CLIENTS, type Client } from '@/src/domain/clients/client';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { STAFF, type Staff } from '@/src/domain/staff/staff';
import { toSearchTerm } from '@/src/domain/text/search';
import { VISITS } from '@/src/domain/visits/visit';

import { countDocuments } from '../countDocuments';
import type { Database } from '../database';

const CLIENT_FILTERS = {
  all: [],
  active: [where('archived', '==', false)],
  needs_pin: [where('archived', '==', false), where('pinPrecision', '==', 'town')],
  archived: [where('archived', '==', true)],
};
export type ClientFilter = keyof typeof CLIENT_FILTERS;

const STAFF_FILTERS = {
  active: [where('active', '==', true)],
  invited: [where('active', '==', true), where('joinedAt', '==', null)],
  deactivated: [where('active', '==', false)],
};
export type StaffFilter = keyof typeof STAFF_FILTERS;

/** Selects the visits of one client or one carer. */
export interface VisitOwner {
  field: 'clientId' | 'carerId';
  id: string;
}

export interface VisitCounts {
  upcomingCount: number;
  inProgressCount: number;
}

export function buildClientListQuery(
  database: Database,
  filter: ClientFilter,
  searchText = '',
): Query<Client> {
  return searchByName(
    query(database.getCollection(CLIENTS), ...CLIENT_FILTERS[filter]),
    searchText,
  );
}

export function buildStaffListQuery(
  database: Database,
  filter: StaffFilter,
  searchText = '',
): Query<Staff> {
  return searchByName(query(database.getCollection(STAFF), ...STAFF_FILTERS[filter]), searchText);
}

/** Returns a query whose result is empty only if `collection` is empty. */
export function buildExistenceQuery<Entity>(
  database: Database,
  collection: CollectionDefinition<Entity>,
): Query<Entity> {
  return query(database.getCollection(collection), limit(1));
}

export async function countOpenVisits(
  database: Database,
  { field, id }: VisitOwner,
  now: Date,
): Promise<VisitCounts> {
  const visits = query(database.getCollection(VISITS), where(field, '==', id));
  const [upcomingCount, inProgressCount] = await Promise.all([
    countDocuments(
      query(visits, where('status', 'in', ['scheduled', 'late']), where('scheduledEnd', '>=', now)),
    ),
    countDocuments(query(visits, where('status', '==', 'in_progress'))),
  ]);
  return { upcomingCount, inProgressCount };
}

function searchByName<Entity>(source: Query<Entity>, searchText: string): Query<Entity> {
  const searchTerm = toSearchTerm(searchText);
  const constraints = searchTerm ? [where('searchTerms', 'array-contains', searchTerm)] : [];
  return query(source, ...constraints, orderBy('sortName'));
}
