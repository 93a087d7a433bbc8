import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import { isUnresolvedSos, type Alert } from '../alerts/alert';
import { isOnVisitDay, type Visit } from '../visits/visit';
import { findVisitInProgress } from '../visits/visitStatus';

export const SHIFT_END_DELAY_MINUTES = 30;
/** Keeps the last position visible if the phone stops reporting during a visit or an SOS. */
export const OPEN_ENDED_VISIBILITY_HOURS = 12;

/** A period in which the position is shared and SOS is offered: a shift, a visit or both. */
export interface Duty {
  visitId: string | null;
  /** The automatic end of the shift. Null while a visit in progress or an SOS prevents it. */
  endsAt: Date | null;
}

export interface DutySources {
  shiftStartedAt: Date | null;
  visits: readonly Visit[];
  alerts: readonly Alert[];
}

/** Returns null if no visit is in progress and the shift is not started or has expired at `now`. */
export function getDuty({ shiftStartedAt, visits, alerts }: DutySources, now: Date): Duty | null {
  const visitInProgress = findVisitInProgress(visits);
  if (visitInProgress) return { visitId: visitInProgress.id, endsAt: null };
  if (!shiftStartedAt) return null;
  if (hasOngoingSos(alerts, shiftStartedAt)) return { visitId: null, endsAt: null };

  const endsAt = getShiftEnd(shiftStartedAt, visits);
  return now < endsAt ? { visitId: null, endsAt } : null;
}

/** Returns the time after which managers no longer see a position that was recorded at `now`. */
export function getPositionExpiry(duty: Duty, now: Date): Date {
  return duty.endsAt ?? addHours(now, OPEN_ENDED_VISIBILITY_HOURS);
}

export function isUnacknowledgedSos({ category, status }: Alert): boolean {
  return category === 'sos' && status === 'open';
}

/** Ignores an SOS that was acknowledged before `shiftStartedAt` and never resolved. */
export function hasOngoingSos(alerts: readonly Alert[], shiftStartedAt: Date): boolean {
  return alerts.some(
    (alert) => isUnresolvedSos(alert) && (!alert.ackAt || alert.ackAt >= shiftStartedAt),
  );
}

function getShiftEnd(shiftStartedAt: Date, visits: readonly Visit[]): Date {
  const visitEnds = visits
    .filter((visit) => visit.status !== 'cancelled' && isOnVisitDay(visit, shiftStartedAt))
    .map((visit) => visit.departedAt ?? visit.scheduledEnd);
  return addMinutes(max([shiftStartedAt, ...visitEnds]), SHIFT_END_DELAY_MINUTES);
}
