import { compact } from 'es-toolkit/array/compact';

import type { Coordinates } from '../geo/coordinates';
import { estimateTravel, type TravelSettings } from '../geo/travel';
import type { TimeRange } from '../time/zonedTime';
import { getRoundedMinutes, type Visit } from '../visits/visit';

/** The part of a visit that can clash. The visit need not be saved or assigned yet. */
export type PlannedVisit = Pick<Visit, 'id' | 'clientId' | 'scheduledStart' | 'scheduledEnd'>;

export type ClientLocations = Readonly<Record<string, Coordinates>>;

/** What occupies one carer's time. */
export interface Commitments {
  /** The uncancelled visits, in time order. */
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
  const { previousVisit, nextVisit } = findAdjacentVisits(visit, commitments.visits);
  const { travelSettings } = commitments;
  return compact([
    ...findTimeClashes(visit, commitments),
    previousVisit && findTravelClash(visit, 'from', previousVisit, travelSettings, clientLocations),
    nextVisit && findTravelClash(visit, 'to', nextVisit, travelSettings, clientLocations),
  ]);
}

export function findTimeClashes(
  visit: PlannedVisit,
  { visits, unavailableRanges }: Omit<Commitments, 'travelSettings'>,
): Clash[] {
  const ranges = unavailableRanges.filter((range) => overlapsRange(visit, range));
  const visitRange = { start: visit.scheduledStart, end: visit.scheduledEnd };
  const otherVisits = visits.filter(
    (otherVisit) =>
      overlapsRange(otherVisit, visitRange) &&
      otherVisit.id !== visit.id &&
      otherVisit.rebookedAsVisitId !== visit.id,
  );
  return [
    ...ranges.map((range): Clash => ({ kind: 'unavailable', range })),
    ...otherVisits.map((otherVisit): Clash => ({ kind: 'overlap', otherVisit })),
  ];
}

function findTravelClash(
  visit: PlannedVisit,
  direction: 'from' | 'to',
  otherVisit: Visit,
  travelSettings: TravelSettings,
  clientLocations: ClientLocations,
): Clash | null {
  const [origin, destination] = direction === 'from' ? [otherVisit, visit] : [visit, otherVisit];
  const travelMinutes = getTravelMinutes(origin, destination, travelSettings, clientLocations);
  const gapMinutes = getRoundedMinutes(origin.scheduledEnd, destination.scheduledStart);
  if (travelMinutes <= gapMinutes) return null;
  return { kind: 'travel', direction, otherVisit, travelMinutes, gapMinutes };
}

/** Returns the visits just before and just after `visit`. `visits` must be in time order. */
export function findAdjacentVisits(
  visit: PlannedVisit,
  visits: readonly Visit[],
): { previousVisit: Visit | undefined; nextVisit: Visit | undefined } {
  const startMs = visit.scheduledStart.getTime();
  const endMs = visit.scheduledEnd.getTime();
  return {
    previousVisit: visits.findLast(
      (other) => other.scheduledEnd.getTime() <= startMs && other.id !== visit.id,
    ),
    nextVisit: visits.find(
      (other) => other.scheduledStart.getTime() >= endMs && other.id !== visit.id,
    ),
  };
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
