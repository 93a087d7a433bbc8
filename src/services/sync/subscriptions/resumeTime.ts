import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';

/** Concurrent writes can commit in another order than that of their server timestamps. */
const OVERLAP_MINUTES = 1;
/** A new listener costs reads, so a query is not replaced for fewer records than this. */
const MIN_EXCLUDED_COUNT = 10;

/**
 * Returns a later start time for a feed's query, whose result has the timestamps `recordTimes`.
 * Returns null if that would exclude too few records to be worth a new listener.
 */
export function getResumeTime(recordTimes: Date[]): Date | null {
  const resumeTime = subMinutes(max(recordTimes), OVERLAP_MINUTES);
  const excludedCount = recordTimes.filter((time) => time < resumeTime).length;
  return excludedCount >= MIN_EXCLUDED_COUNT ? resumeTime : null;
}
