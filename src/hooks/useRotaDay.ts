import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { keyBy } from 'es-toolkit/array/keyBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { buildRotaDay, type RotaDay, type RotaStaff } from '@/src/domain/rota/rotaDay';
import { isEditable } from '@/src/domain/rota/visitEdits';
import type { LocalDate } from '@/src/domain/schema/fields';
import { getDayRange } from '@/src/domain/time/zonedTime';
import {
  buildRotaAvailabilityQuery,
  buildRotaClientsQuery,
  buildRotaStaffQuery,
  buildRotaVisitsQuery,
} from '@/src/services/firestore/queries/rota';

import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';
import { useNow } from './useNow';
import { useProfile } from './useProfile';
import { useRecords } from './useRecords';
import { useStableValue } from './useStableValue';

interface RotaDayState {
  rotaDay: RotaDay | undefined;
  /** If false, `rotaDay` still lacks its travel clashes or its clashes with the next day. */
  hasAllClashes: boolean;
  /** For a `QueryPlaceholder` while `rotaDay` is undefined. */
  queries: QueryState<unknown>[];
}

/** Listens to the whole agency's rota for `date`. Screens that show the same date share the reads. */
export function useRotaDay(date: LocalDate): RotaDayState {
  const { database } = useSession();
  const { organisation } = useProfile();
  const now = useNow(60_000);
  const isFocused = useIsFocused();
  const dayRange = getDayRange(date, organisation.timeZone);

  const formerStaff = useRecords('staffDirectory', (entry) => !entry.active);
  const staff = useLiveQuery(buildRotaStaffQuery(database));
  const availability = useLiveQuery(buildRotaAvailabilityQuery(database, date));
  const visits = useLiveQuery(buildRotaVisitsQuery(database, dayRange));

  // The clients load after the visits, so as not to delay them, and only for a visit that can clash.
  // The listener then stays open, so that another `date` does not read them again.
  const [areClientsNeeded, setAreClientsNeeded] = useState(false);
  if (!areClientsNeeded && visits.data?.some((visit) => isEditable(visit, now))) {
    setAreClientsNeeded(true);
  }
  const clients = useLiveQuery(areClientsNeeded ? buildRotaClientsQuery(database) : null);

  // An overnight visit can clash with the next day's visits, or with the journey to one.
  const lastEnd = max([dayRange.start, ...(visits.data ?? []).map((visit) => visit.scheduledEnd)]);
  const overnightRange = { start: dayRange.end, end: addHours(lastEnd, 1) };
  const isOvernight = overnightRange.end > overnightRange.start;
  const nextVisits = useLiveQuery(
    isOvernight ? buildRotaVisitsQuery(database, overnightRange) : null,
  );

  const latestRecords = useMemo(() => {
    if (!staff.data || !availability.data || !visits.data) return null;

    const activeClients = areClientsNeeded ? clients.data : [];
    const nextDayVisits = isOvernight ? nextVisits.data : [];
    // Former staff only have past visits, for which these fields are not used.
    const otherStaff = formerStaff.map((entry): RotaStaff => ({
      ...entry,
      joinedAt: null,
      travelMode: 'car',
    }));
    return {
      date,
      organisation,
      staff: unionBy<RotaStaff, string>(staff.data, otherStaff, ({ id }) => id),
      visits: unionBy(visits.data, nextDayVisits ?? [], ({ id }) => id),
      availability: availability.data,
      clientsById: keyBy(activeClients ?? [], ({ id }) => id),
      isComplete: activeClients !== undefined && nextDayVisits !== undefined,
    };
  }, [
    areClientsNeeded,
    availability.data,
    clients.data,
    date,
    formerStaff,
    isOvernight,
    nextVisits.data,
    organisation,
    staff.data,
    visits.data,
  ]);

  // Every check-in and task result changes a visit, so a hidden screen does not rebuild its rota.
  const records = useStableValue(latestRecords, (left, right) => left === right || !isFocused);
  const rotaDay = useMemo(() => (records ? buildRotaDay(records, now) : undefined), [now, records]);

  return {
    rotaDay,
    hasAllClashes: records?.isComplete ?? false,
    queries: [staff, clients, availability, visits, nextVisits],
  };
}
