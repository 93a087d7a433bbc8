import { subHours } from 'date-fns/subHours';
import { compact } from 'es-toolkit/array/compact';
import { getDocsFromServer, limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { AVAILABILITY, type Availability } from '@/src/domain/availability/availability';
import type { Client } from '@/src/domain/clients/client';
import { MAX_VISIT_HOURS } from '@/src/domain/rota/visitDetails';
import { VISIT_SERIES, type VisitSeries } from '@/src/domain/rota/visitSeries';
import type { LocalDate } from '@/src/domain/schema/fields';
import type { Staff } from '@/src/domain/staff/staff';
import {
  addLocalDays,
  getDayRange,
  getWeekDates,
  type TimeRange,
} from '@/src/domain/time/zonedTime';
import { VISITS, visitStatusSchema, type Visit } from '@/src/domain/visits/visit';

import { countDocuments } from '../countDocuments';
import type { Database } from '../database';
import { buildClientListQuery, buildStaffListQuery } from './admin';

/** Over three times the day's visits of a 200-carer agency. */
const MAX_ROTA_RECORD_COUNT = 10_000;
const MAX_SERIES_PER_CLIENT = 500;
const PAST_VISITS_PER_CLIENT = 50;

const UNCANCELLED_STATUSES = visitStatusSchema.exclude(['cancelled']).options;

/** The visits that overlap a range, for one carer if `carerId` is given. */
export function buildRotaVisitsQuery(
  database: Database,
  { start, end }: TimeRange,
  carerId?: string,
): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    ...compact([carerId && where('carerId', '==', carerId)]),
    where('scheduledStart', '>=', subHours(start, MAX_VISIT_HOURS)),
    where('scheduledStart', '<', end),
    where('scheduledEnd', '>', start),
    orderBy('scheduledStart'),
    orderBy('scheduledEnd'),
    limit(MAX_ROTA_RECORD_COUNT),
  );
}

/** The entries of `date` and the next day, for one staff member if `staffId` is given. */
export function buildRotaAvailabilityQuery(
  database: Database,
  date: LocalDate,
  staffId?: string,
): Query<Availability> {
  return query(
    database.getCollection(AVAILABILITY),
    ...compact([staffId && where('staffId', '==', staffId)]),
    where('date', 'in', [date, addLocalDays(date, 1)]),
    limit(MAX_ROTA_RECORD_COUNT),
  );
}

export function buildRotaStaffQuery(database: Database): Query<Staff> {
  return query(buildStaffListQuery(database, 'active'), limit(MAX_ROTA_RECORD_COUNT));
}

export function buildRotaClientsQuery(database: Database): Query<Client> {
  return query(buildClientListQuery(database, 'active'), limit(MAX_ROTA_RECORD_COUNT));
}

export function buildClientSeriesQuery(database: Database, clientId: string): Query<VisitSeries> {
  return query(
    database.getCollection(VISIT_SERIES),
    where('clientId', '==', clientId),
    limit(MAX_SERIES_PER_CLIENT),
  );
}

/** The first visit still to come that has the current times, carer and tasks of `series`. */
export function buildNextSeriesVisitQuery(database: Database, series: VisitSeries): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    where('seriesId', '==', series.id),
    where('status', '==', 'scheduled'),
    where('isEditedIndividually', '==', false),
    where('seriesDate', '>=', series.startDate),
    orderBy('seriesDate'),
    limit(1),
  );
}

/** The client's visits that await their start, earliest first. The caller must page it. */
export function buildPlannedVisitsQuery(database: Database, clientId: string): Query<Visit> {
  return query(
    database.getCollection(VISITS),
    where('clientId', '==', clientId),
    where('status', 'in', ['scheduled', 'late']),
    orderBy('scheduledStart'),
  );
}

/** Returns the latest completed visits of each client. */
export async function fetchPastVisits(
  database: Database,
  clientIds: readonly string[],
): Promise<Visit[]> {
  const snapshots = await Promise.all(
    clientIds.map((clientId) =>
      getDocsFromServer(
        query(
          database.getCollection(VISITS),
          where('clientId', '==', clientId),
          where('status', '==', 'completed'),
          orderBy('scheduledStart', 'desc'),
          limit(PAST_VISITS_PER_CLIENT),
        ),
      ),
    ),
  );
  return snapshots.flatMap((snapshot) => snapshot.docs.map((document) => document.data()));
}

/** Counts the uncancelled visits on each day of the week that contains `date`. */
export async function fetchWeekVisitCounts(
  database: Database,
  date: LocalDate,
  timeZone: string,
): Promise<Record<LocalDate, number>> {
  const counts = await Promise.all(
    getWeekDates(date).map(async (weekDate) => {
      const { start, end } = getDayRange(weekDate, timeZone);
      const visitCount = await countDocuments(
        query(
          database.getCollection(VISITS),
          where('status', 'in', UNCANCELLED_STATUSES),
          where('scheduledStart', '>=', start),
          where('scheduledStart', '<', end),
        ),
      );
      return [weekDate, visitCount] as const;
    }),
  );
  return Object.fromEntries(counts);
}
