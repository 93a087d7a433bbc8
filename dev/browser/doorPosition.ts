import { pick } from 'es-toolkit/object/pick';

import type { Coordinates } from '@/src/domain/geo/coordinates';
import { getDayRange, toLocalDate } from '@/src/domain/time/zonedTime';
import { buildTodaySchedule } from '@/src/domain/visits/todaySchedule';
import type { Visit } from '@/src/domain/visits/visit';
import type { SyncState } from '@/src/services/sync/syncStore';

import { CENTRAL_LEEDS } from '../fakes/fakeLocation';

function findOpenOrNextVisit(
  { records, profile }: SyncState,
  url: string,
  now: Date,
): Visit | undefined {
  const visits = Object.values(records.visits);
  const openVisit = visits.find(({ id }) => url.split(/[/?=&]/).includes(id));
  if (openVisit) return openVisit;

  const { timeZone } = profile.organisation;
  const schedule = buildTodaySchedule(
    visits,
    getDayRange(toLocalDate(now, timeZone), timeZone),
    now,
  );
  return schedule.currentVisit ?? schedule.nextDayVisit;
}

/** Returns the position of the client whose visit `url` names, or else of the next client. */
export function getDoorPosition(state: SyncState | null, url: string, now: Date): Coordinates {
  if (!state) return CENTRAL_LEEDS;
  const visit = findOpenOrNextVisit(state, url, now);
  const client = visit && state.records.clients[visit.clientId];
  return client ? pick(client, ['lat', 'lng']) : CENTRAL_LEEDS;
}
