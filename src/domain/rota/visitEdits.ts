import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getNextRevision } from '../schema/revision';
import type { VisitChange } from '../visits/rotaChange';
import type { Visit, VisitSchedule } from '../visits/visit';
import { getVisitStatus, isAwaitingStart } from '../visits/visitStatus';

export const PAUSED_FIELDS = {
  status: 'cancelled',
  cancellationReason: 'The client’s visits are paused',
  isPaused: true,
} satisfies Partial<Visit>;

export const RESUMED_FIELDS = {
  status: 'scheduled',
  cancellationReason: null,
  isPaused: false,
} satisfies Partial<Visit>;

export function getCancelledFields(cancellationReason: string | null): Partial<Visit> {
  return { status: 'cancelled', cancellationReason, isPaused: false };
}

/** Returns the fields that move `visit` to `schedule`. A new start time clears a late status. */
export function getMovedFields(visit: Visit, schedule: VisitSchedule): Partial<Visit> {
  if (isEqual(visit.scheduledStart, schedule.scheduledStart)) return schedule;
  return {
    ...schedule,
    previousScheduledStart: visit.scheduledStart,
    status: visit.status === 'late' ? 'scheduled' : visit.status,
  };
}

/** Returns whether `visit` already has the values of `fields`. */
export function hasFieldValues(visit: Visit, fields: Partial<Visit>): boolean {
  return isEqual(visit, { ...visit, ...fields });
}

/** Returns the change that writes `fields` to `visit` and raises its revision. */
export function createVisitEdit(
  visit: Visit,
  fields: Partial<Visit>,
  managerId: string | null,
): VisitChange {
  return { before: visit, after: { ...visit, ...fields, ...getNextRevision(visit, managerId) } };
}

/** Returns whether `visit` can still be moved or reassigned. */
export function isEditable(visit: Visit, now: Date): boolean {
  return isAwaitingStart(getVisitStatus(visit, now));
}

/** Returns whether `visit` is still to happen, or would be if its client were resumed. */
export function isUpcoming(visit: Visit, now: Date): boolean {
  return visit.isPaused ? visit.scheduledEnd > now : isEditable(visit, now);
}
