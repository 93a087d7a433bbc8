import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import type { Visit } from '../visits/visit';
import { getVisitStatus } from '../visits/visitStatus';

export type BoardTab = 'in_progress' | 'late' | 'missed' | 'completed';
export type UnfinishedVisits = Record<Exclude<BoardTab, 'completed'>, Visit[]>;

export const BOARD_REFRESH_INTERVAL_MS = 1000;

/** Returns the next quarter of an hour. No visit that starts after it can be late or missed yet. */
export function getDueVisitsCutoff(now: Date): Date {
  return roundToNearestMinutes(now, { nearestTo: 15, roundingMethod: 'ceil' });
}

/**
 * Groups `visits` by their status at `now`, in their given order. A missed visit counts on the day
 * on which it should have ended.
 */
export function groupUnfinishedVisits(
  visits: readonly Visit[],
  dayStart: Date,
  now: Date,
): UnfinishedVisits {
  const groups: UnfinishedVisits = { in_progress: [], late: [], missed: [] };
  for (const visit of visits) {
    const status = getVisitStatus(visit, now);
    if (status === 'in_progress' || status === 'late') groups[status].push(visit);
    if (status === 'missed' && visit.scheduledEnd >= dayStart) groups.missed.push(visit);
  }
  return groups;
}
