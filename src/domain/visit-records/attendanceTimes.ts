import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import type { TimeRange } from '../time/zonedTime';
import { getPlannedMinutes, type Visit } from '../visits/visit';

/** These limits catch a wrong date, which would otherwise be paid and invoiced. */
const MAX_ARRIVAL_DELAY_HOURS = 24;
const MAX_OVERRUN_HOURS = 12;

/** Returns why a manager may not enter `arrivedAt` for `visit`, or null if it is valid. */
export function getArrivalError(visit: Visit, arrivedAt: Date): string | null {
  const isNearPlan =
    arrivedAt >= visit.dayStart &&
    arrivedAt < addHours(visit.scheduledStart, MAX_ARRIVAL_DELAY_HOURS);
  return isNearPlan ? null : 'The arrival must be on the day of the visit';
}

/** Returns why a manager may not enter `attendance.end` for `visit`, or null if it is valid. */
export function getDepartureError(visit: Visit, attendance: TimeRange, now: Date): string | null {
  if (attendance.end <= attendance.start) return 'The leaving time must be after the arrival';
  if (attendance.end > now) return 'The leaving time can’t be in the future';
  if (attendance.end > addHours(getExpectedDeparture(visit, attendance.start), MAX_OVERRUN_HOURS)) {
    return `That is over ${MAX_OVERRUN_HOURS} hours longer than planned`;
  }
  return null;
}

/** Returns when `visit` ends if it begins at `arrivedAt` and takes its planned length. */
export function getExpectedDeparture(visit: Visit, arrivedAt: Date): Date {
  return addMinutes(arrivedAt, getPlannedMinutes(visit));
}
