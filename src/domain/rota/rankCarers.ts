import { countBy } from 'es-toolkit/array/countBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Visit } from '../visits/visit';
import {
  findAdjacentVisits,
  findClashes,
  getTravelMinutes,
  type Clash,
  type ClientLocations,
} from './clashes';
import type { CarerDay, RotaDay, RotaStaff } from './rotaDay';

/** How likely a carer with no clash is to accept a visit, most likely first. */
const AVAILABILITY_LEVELS = ['available', 'working', 'unknown', 'outside_hours'] as const;
export type AvailabilityLevel = (typeof AVAILABILITY_LEVELS)[number];

/** A staff member, and the reasons for their rank for one visit. */
export interface Candidate {
  staff: RotaStaff;
  /** Empty if they are free. */
  clashes: Clash[];
  availabilityLevel: AvailabilityLevel;
  pastVisitCount: number;
  /** The travel that the visit adds to their day. Null if they have no other visit. */
  addedTravelMinutes: number | null;
  /** True if the visit that is planned to end at `freeFrom` is still in progress. */
  isInVisit: boolean;
  freeFrom: Date | null;
  freeUntil: Date | null;
}

/**
 * Returns the active staff other than the visit's own carer, best first: free before clashing,
 * signed in before only invited, then by availability, carers before managers, most past visits to
 * the client, and least added travel. `pastVisits` are recent completed visits to any client.
 */
export function rankCarers(
  visit: Visit,
  { carerDays, clientsById }: Pick<RotaDay, 'carerDays' | 'clientsById'>,
  pastVisits: readonly Visit[],
): Candidate[] {
  const pastVisitCounts = countBy(
    pastVisits.filter((pastVisit) => pastVisit.clientId === visit.clientId),
    (pastVisit) => pastVisit.carerId ?? '',
  );
  const candidates = carerDays
    .filter(({ staff }) => staff.active && staff.id !== visit.carerId)
    .map((carerDay) => ({
      ...assessCarer(visit, carerDay, clientsById),
      pastVisitCount: pastVisitCounts[carerDay.staff.id] ?? 0,
    }));

  return sortBy(candidates, [
    (candidate) => !isFree(candidate),
    (candidate) => candidate.staff.joinedAt === null,
    (candidate) => AVAILABILITY_LEVELS.indexOf(candidate.availabilityLevel),
    (candidate) => candidate.staff.role === 'manager',
    (candidate) => -candidate.pastVisitCount,
    (candidate) => candidate.addedTravelMinutes ?? 0,
  ]);
}

export function isFree(candidate: Candidate): boolean {
  return candidate.clashes.length === 0;
}

function assessCarer(
  visit: Visit,
  carerDay: CarerDay,
  clientLocations: ClientLocations,
): Omit<Candidate, 'pastVisitCount'> {
  const { previousVisit, nextVisit } = findAdjacentVisits(visit, carerDay.visits);
  const getMinutes = (origin?: Visit, destination?: Visit) =>
    getTravelMinutes(origin, destination, carerDay.travelSettings, clientLocations);
  const detourMinutes =
    getMinutes(previousVisit, visit) +
    getMinutes(visit, nextVisit) -
    getMinutes(previousVisit, nextVisit);

  return {
    staff: carerDay.staff,
    clashes: findClashes(visit, carerDay, clientLocations),
    availabilityLevel: getAvailabilityLevel(visit, carerDay),
    addedTravelMinutes: previousVisit || nextVisit ? Math.max(0, detourMinutes) : null,
    isInVisit: previousVisit?.status === 'in_progress',
    freeFrom: previousVisit?.scheduledEnd ?? null,
    freeUntil: nextVisit?.scheduledStart ?? null,
  };
}

function getAvailabilityLevel(visit: Visit, carerDay: CarerDay): AvailabilityLevel {
  const isWithinOfferedHours = carerDay.availableRanges.some(
    ({ start, end }) => start <= visit.scheduledStart && visit.scheduledEnd <= end,
  );
  if (isWithinOfferedHours) return 'available';
  if (carerDay.dayAvailability.some((entry) => entry.kind === 'available')) return 'outside_hours';
  return carerDay.dayVisits.length > 0 ? 'working' : 'unknown';
}
