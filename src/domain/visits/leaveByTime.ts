import { subMinutes } from 'date-fns/subMinutes';

import { formatInTimeZone, toLocalTime } from '../time/zonedTime';
import { isOnVisitDay, type Visit } from './visit';
import { getVisitStatus, isAwaitingStart } from './visitStatus';

/** Returns "09:56", "Sun 09:56" for another day, "Now", or null if no arrival is expected. */
export function formatLeaveByTime(
  visit: Visit,
  travelSeconds: number,
  now: Date,
  timeZone: string,
): string | null {
  if (!isAwaitingStart(getVisitStatus(visit, now))) return null;

  const leaveBy = subMinutes(visit.scheduledStart, Math.round(travelSeconds / 60));
  if (leaveBy <= now) return 'Now';
  return isOnVisitDay(visit, now)
    ? toLocalTime(leaveBy, timeZone)
    : formatInTimeZone(leaveBy, timeZone, 'EEE HH:mm');
}
