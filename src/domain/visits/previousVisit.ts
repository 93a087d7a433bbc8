import { maxBy } from 'es-toolkit/array/maxBy';

import type { Visit } from './visit';

/** Returns whether paid travel to `visit`, which began at `arrivedAt`, may start from `candidate`. */
export function isValidPreviousVisit(candidate: Visit, visit: Visit, arrivedAt: Date): boolean {
  return (
    candidate.id !== visit.id &&
    candidate.carerId === visit.carerId &&
    candidate.arrivedAt !== null &&
    candidate.arrivedAt < arrivedAt &&
    // An overnight visit counts on the day it ends.
    (candidate.departedAt ?? candidate.arrivedAt) >= visit.dayStart
  );
}

/** Returns the visit that the carer attended last before `visit`, on the same day. */
export function findPreviousVisit(
  visits: readonly Visit[],
  visit: Visit,
  arrivedAt: Date,
): Visit | undefined {
  const candidates = visits.filter((candidate) =>
    isValidPreviousVisit(candidate, visit, arrivedAt),
  );
  return maxBy(candidates, (candidate) => Number(candidate.arrivedAt));
}
