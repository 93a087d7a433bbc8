import { overlapsRange } from '../rota/clashes';
import type { Visit } from '../visits/visit';
import { getVisitStatus, isAwaitingStart } from '../visits/visitStatus';
import { getAvailabilityRange, type Availability } from './availability';

/**
 * Returns the `visits` that are still to start at a time that their carer marked as unavailable.
 * An absence does not count, because the manager who marks it already knows.
 */
export function findConflictingVisits(
  entries: readonly Availability[],
  visits: readonly Visit[],
  { now, timeZone }: { now: Date; timeZone: string },
): Visit[] {
  const ranges = entries
    .filter(isOwnUnavailability)
    .map((entry) => getAvailabilityRange(entry, timeZone));
  return visits.filter(
    (visit) =>
      ranges.some((range) => overlapsRange(visit, range)) &&
      isAwaitingStart(getVisitStatus(visit, now)),
  );
}

export function isOwnUnavailability({ kind, markedBy }: Availability): boolean {
  return kind === 'unavailable' && markedBy === null;
}
