import { maxBy, minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { estimateTravel, type TravelSettings } from '../geo/travel';
import type { TimeRange } from '../time/zonedTime';
import { getRoundedMinutes, type Visit } from '../visits/visit';

/** The part of a visit that can clash. The visit need not be saved or assigned yet. */
export type PlannedVisit = Pick<Visit, 'id' | 'clientId' | 'scheduledStart' | 'scheduledEnd'>;

export type ClientLocations = Readonly<Record<string, Coordinates>>;

/** What occupies one carer's time. */
export interface Commitments {
  /** Excludes cancelled visits. */
  visits: readonly Visit[];
  unavailableRanges: readonly TimeRange[];
  travelSettings: TravelSettings;
}

export type Clash =
  | { kind: 'unavailable'; range: TimeRange }
  | { kind: 'overlap'; otherVisit: Visit }
  | {
      kind: 'travel';
      direction: 'from' | 'to';
      otherVisit: Visit;
      travelMinutes: number;
      gapMinutes: number;
    };

export function overlapsRange(visit: PlannedVisit, { start, end }: TimeRange): boolean {
  return (
    visit.scheduledStart.getTime() < end.getTime() && visit.scheduledEnd.getTime() > start.getTime()
  );
}

/** Returns why the carer cannot attend `visit`, most serious reason first. */
export function findClashes(
  visit: PlannedVisit,
  commitments: Commitments,
  clientLocations: ClientLocations,
): Clash[] {
  return [
    ...findTimeClashes(visit, commitments),
    ...findTravelClashes(visit, commitments, clientLocations),
  ];
}

export function findTimeClashes(
  visit: PlannedVisit,
  { visits, unavailableRanges }: Omit<Commitments, 'travelSettings'>,
): Clash[] {
  const ranges = unavailableRanges.filter((range) => overlapsRange(visit, range));
  const visitRange = { start: visit.scheduledStart, end: visit.scheduledEnd };
  const otherVisits = visits.filter(
    (otherVisit) => overlapsRange(otherVisit, visitRange) && otherVisit.id !== visit.id,
  );
  return [
    ...ranges.map((range): Clash => ({ kind: 'unavailable', range })),
    ...otherVisits.map((otherVisit): Clash => ({ kind: 'overlap', otherVisit })),
  ];
}

function findTravelClashes(
  visit: PlannedVisit,
  { visits, travelSettings }: Commitments,
  clientLocations: ClientLocations,
): Clash[] {
  const { previousVisit, nextVisit } = findAdjacentVisits(visit, visits);

  function checkJourney(direction: 'from' | 'to', otherVisit: Visit | undefined): Clash[] {
    if (!otherVisit) return [];
    const [origin, destination] = direction === 'from' ? [otherVisit, visit] : [visit, otherVisit];
    const travelMinutes = getTravelMinutes(origin, destination, travelSettings, clientLocations);
    const gapMinutes = getRoundedMinutes(origin.scheduledEnd, destination.scheduledStart);
    if (travelMinutes <= gapMinutes) return [];
    return [{ kind: 'travel', direction, otherVisit, travelMinutes, gapMinutes }];
  }

  return [...checkJourney('from', previousVisit), ...checkJourney('to', nextVisit)];
}

/** Returns the last of `visits` to end before `visit`, and the first to start after it. */
export function findAdjacentVisits(
  visit: PlannedVisit,
  visits: readonly Visit[],
): { previousVisit: Visit | undefined; nextVisit: Visit | undefined } {
  const getStart = (other: PlannedVisit) => other.scheduledStart.getTime();
  const getEnd = (other: PlannedVisit) => other.scheduledEnd.getTime();
  const otherVisits = visits.filter((other) => other.id !== visit.id);
  const earlierVisits = otherVisits.filter((other) => getEnd(other) <= getStart(visit));
  const laterVisits = otherVisits.filter((other) => getStart(other) >= getEnd(visit));
  return { previousVisit: maxBy(earlierVisits, getEnd), nextVisit: minBy(laterVisits, getStart) };
}

/** Returns 0 if either visit is undefined or its client's location is unknown. */
export function getTravelMinutes(
  origin: PlannedVisit | undefined,
  destination: PlannedVisit | undefined,
  travelSettings: TravelSettings,
  clientLocations: ClientLocations,
): number {
  const from = origin && clientLocations[origin.clientId];
  const to = destination && clientLocations[destination.clientId];
  return from && to ? Math.round(estimateTravel(from, to, travelSettings).seconds / 60) : 0;
}
