import type { Coordinates } from '../geo/coordinates';
import { estimateTravel, type TravelEstimate, type TravelSettings } from '../geo/travel';
import type { Visit } from './visit';

/** Returns, by visit id, the journey from the client before it. `visits` must be in time order. */
export function estimateTravelLegs(
  visits: readonly Visit[],
  clientsById: Record<string, Coordinates>,
  settings: TravelSettings,
): Map<string, TravelEstimate> {
  const legs = new Map<string, TravelEstimate>();
  let origin: Coordinates | undefined;
  for (const visit of visits) {
    const destination = clientsById[visit.clientId];
    if (origin && destination) legs.set(visit.id, estimateTravel(origin, destination, settings));
    origin = destination;
  }
  return legs;
}
