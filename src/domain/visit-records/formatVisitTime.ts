import { formatRelativeDay, formatTimeRange } from '../time/format';
import { toLocalDate } from '../time/zonedTime';
import type { Visit } from '../visits/visit';

/** "Today" or "Sun 10 Jan". */
export function formatVisitDay(visit: Visit, now: Date, timeZone: string): string {
  return formatRelativeDay(toLocalDate(visit.scheduledStart, timeZone), toLocalDate(now, timeZone));
}

/** "Today, 10:00–10:45". */
export function formatVisitTime(visit: Visit, now: Date, timeZone: string): string {
  const timeRange = formatTimeRange(visit.scheduledStart, visit.scheduledEnd, timeZone);
  return `${formatVisitDay(visit, now, timeZone)}, ${timeRange}`;
}
