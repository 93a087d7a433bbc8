import type { Visit } from '../visits/visit';
import { getVisitStatus } from '../visits/visitStatus';

export type BoardTab = 'in_progress' | 'late' | 'missed' | 'completed';
export type UnfinishedVisits = Record<Exclude<BoardTab, 'completed'>, Visit[]>;

export const BOARD_REFRESH_INTERVAL_MS = 1000;
const CUTOFF_INTERVAL_MS = 15 * 60_000;

/** Returns the next quarter of an hour. No visit that starts after it can be late or missed yet. */
export function getDueVisitsCutoff(now: Date): Date {
  // date-fns rounds in local time, which is ambiguous in the hour after the clocks go back.
  return new Date(Math.ceil(now.getTime() / CUTOFF_INTERVAL_MS) * CUTOFF_INTERVAL_MS);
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
