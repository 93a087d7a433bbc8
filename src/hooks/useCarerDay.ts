import { compact } from 'es-toolkit/array/compact';

import { useSession } from '@/src/context/SessionContext';
import { buildRotaDay, type CarerDay, type RotaDay } from '@/src/domain/rota/rotaDay';
import type { LocalDate } from '@/src/domain/schema/fields';
import { STAFF } from '@/src/domain/staff/staff';
import { addLocalDays, getDayRange } from '@/src/domain/time/zonedTime';
import {
  buildRotaAvailabilityQuery,
  buildRotaVisitsQuery,
} from '@/src/services/firestore/queries/rota';

import type { QueryState } from './queryState';
import { useClientsById } from './useClientsById';
import { useLiveDocument } from './useLiveDocument';
import { useLiveQuery } from './useLiveQuery';
import { useNow } from './useNow';
import { useProfile } from './useProfile';

interface CarerDayState {
  /** A rota that holds only this carer. */
  rotaDay: RotaDay | undefined;
  /** Stays undefined if the staff member does not exist. */
  carerDay: CarerDay | undefined;
  /** If false, `rotaDay` still lacks its client names, travel times and travel clashes. */
  hasClients: boolean;
  queries: QueryState<unknown>[];
}

/** Listens to one carer's part of the rota for `date`, and to the next day for overnight clashes. */
export function useCarerDay(staffId: string, date: LocalDate): CarerDayState {
  const { database } = useSession();
  const { organisation } = useProfile();
  const now = useNow(60_000);
  const { start } = getDayRange(date, organisation.timeZone);
  const { end } = getDayRange(addLocalDays(date, 1), organisation.timeZone);

  const staff = useLiveDocument(STAFF, staffId);
  const availability = useLiveQuery(buildRotaAvailabilityQuery(database, date, staffId));
  const visits = useLiveQuery(buildRotaVisitsQuery(database, { start, end }, staffId));
  const clients = useClientsById(visits.data?.map((visit) => visit.clientId) ?? []);

  const queries = [staff, availability, visits, clients];
  if (staff.data === undefined || !availability.data || !visits.data) {
    return { rotaDay: undefined, carerDay: undefined, hasClients: false, queries };
  }
  const records = {
    date,
    organisation,
    staff: compact([staff.data]),
    visits: visits.data,
    availability: availability.data,
    clientsById: clients.data ?? {},
  };
  const rotaDay = buildRotaDay(records, now);
  return {
    rotaDay,
    carerDay: rotaDay.carerDays[0],
    hasClients: clients.data !== undefined,
    queries,
  };
}
