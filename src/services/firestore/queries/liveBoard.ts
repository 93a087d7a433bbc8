import { subHours } from 'date-fns/subHours';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { MAX_VISIT_HOURS } from '@/src/domain/rota/visitDetails';
import { LATEST_POSITIONS, type LatestPosition } from '@/src/domain/tracking/locationPing';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { countDocuments } from '../countDocuments';
import type { Database } from '../database';

/** Five times the staff of a large agency. */
const MAX_RESULT_COUNT = 1000;

export function buildVisitsInProgressQuery(database: Database): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    where('status', '==', 'in_progress'),
    limit(MAX_RESULT_COUNT),
  );
}

/** The unstarted visits that are due by `dueBy`, including those that run overnight into the day. */
export function buildDueVisitsQuery(database: Database, dayStart: Date, dueBy: Date): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    where('status', 'in', ['scheduled', 'late']),
    where('scheduledStart', '>=', subHours(dayStart, MAX_VISIT_HOURS)),
    where('scheduledStart', '<=', dueBy),
    orderBy('scheduledStart'),
    limit(MAX_RESULT_COUNT),
  );
}

export function buildMissedVisitsQuery(database: Database, dayStart: Date): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    where('status', '==', 'missed'),
    where('scheduledEnd', '>=', dayStart),
    orderBy('scheduledEnd', 'desc'),
    limit(MAX_RESULT_COUNT),
  );
}

/** Unbounded, so the caller must page it. */
export function buildCompletedVisitsQuery(database: Database, dayStart: Date): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    where('departedAt', '>=', dayStart),
    orderBy('departedAt', 'desc'),
  );
}

export async function countCompletedVisits(database: Database, dayStart: Date): Promise<number> {
  return countDocuments(buildCompletedVisitsQuery(database, dayStart));
}

export function buildShiftPositionsQuery(
  database: Database,
  dayStart: Date,
): Query<LatestPosition> {
  return query(
    database.getCollection(LATEST_POSITIONS),
    where('shiftEndsAt', '>', dayStart),
    limit(MAX_RESULT_COUNT),
  );
}
