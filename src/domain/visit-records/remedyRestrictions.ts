import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { min } from 'date-fns/min';

import type { Alert } from '../alerts/alert';
import { formatMeters } from '../geo/formatDistance';
import { MAX_FIX_ACCURACY_METERS } from '../visits/startRestriction';
import type { Visit } from '../visits/visit';
import {
  getVisitStatus,
  VISIT_CANCELLED_MESSAGE,
  VISIT_STARTED_MESSAGE,
} from '../visits/visitStatus';

// Each function returns why a remedy is unavailable, in a manager's words, or null if it is available.

/** An older position may be from the journey to the client. */
const MAX_PIN_POSITION_AGE_MINUTES = 2;

export function getPinMoveRestriction({
  category,
  position,
  createdAt,
  receivedAt,
}: Alert): string | null {
  if (category !== 'cannot_start') return 'This alert is not about starting a visit';
  if (!position) return 'The carer’s phone sent no position';
  if (position.accuracyM > MAX_FIX_ACCURACY_METERS) {
    return `The carer’s position is only accurate to ${formatMeters(position.accuracyM)}`;
  }
  // `position.at` is in server time, whereas `createdAt` is ahead of it if the device clock is fast.
  const raisedAt = min([createdAt, receivedAt ?? createdAt]);
  if (differenceInMinutes(raisedAt, position.at) > MAX_PIN_POSITION_AGE_MINUTES) {
    return 'The carer’s position was out of date';
  }
  return null;
}

export function getRebookRestriction(visit: Visit, now: Date): string | null {
  // From `dayEnd`, an overnight visit cannot be started although it is not yet missed.
  const canStart = getVisitStatus(visit, now) !== 'missed' && now < visit.dayEnd;
  return getOutcomeRestriction(visit) ?? (canStart ? 'This visit can still be started' : null);
}

export function getAttendanceRestriction(visit: Visit, now: Date): string | null {
  const isOnLaterDay = now < visit.dayStart;
  return getOutcomeRestriction(visit) ?? (isOnLaterDay ? 'This visit is on a later day' : null);
}

function getOutcomeRestriction({ status, rebookedAsVisitId }: Visit): string | null {
  if (status === 'cancelled') return VISIT_CANCELLED_MESSAGE;
  if (status === 'in_progress') return VISIT_STARTED_MESSAGE;
  if (status === 'completed') return 'This visit has already been completed';
  return rebookedAsVisitId ? 'This visit has already been rebooked' : null;
}
