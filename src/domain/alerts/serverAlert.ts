import { formatShortDay, formatTimeRange } from '../time/format';
import { toLocalDate } from '../time/zonedTime';
import { getElapsedMinutes, getPlannedMinutes, type Visit } from '../visits/visit';
import { alertSchema, type Alert } from './alert';

export const OVERDUE_THRESHOLD_MINUTES = 30;

/** Returns whether `visit` is still in progress 30 minutes beyond its planned length. */
export function isCarerOverdue(visit: Visit, now: Date): boolean {
  return (
    visit.status === 'in_progress' &&
    getElapsedMinutes(visit, now) >= getPlannedMinutes(visit) + OVERDUE_THRESHOLD_MINUTES
  );
}

/** The id is derived from `category` and `visit`, so a visit has at most one such alert. */
export function createServerAlert(
  category: 'visit_missed' | 'carer_overdue',
  visit: Visit,
  now: Date,
  timeZone: string,
): Alert {
  const day = formatShortDay(toLocalDate(visit.scheduledStart, timeZone));
  const times = formatTimeRange(visit.scheduledStart, visit.scheduledEnd, timeZone);
  return alertSchema.parse({
    id: `${category}-${visit.id}`,
    category,
    visitId: visit.id,
    clientId: visit.clientId,
    carerId: visit.carerId,
    raisedBy: null,
    description: `Planned for ${day}, ${times}.`,
    cannotStartReason: null,
    position: null,
    batteryPercent: null,
    status: 'open',
    createdAt: now,
    receivedAt: now,
  });
}
