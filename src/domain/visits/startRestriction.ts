import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';

import type { Client } from '../clients/client';
import { isInsideGeofence } from '../clients/geofence';
import { getDistanceMeters } from '../geo/coordinates';
import { formatMeters } from '../geo/formatDistance';
import type { LocationPermission, PositionFix } from '../geo/positionFix';
import { isOnVisitDay, type Visit } from './visit';
import {
  getVisitStatus,
  hasStarted,
  VISIT_CANCELLED_MESSAGE,
  VISIT_STARTED_MESSAGE,
} from './visitStatus';

export const MAX_FIX_ACCURACY_METERS = 100;
const MAX_FIX_AGE_SECONDS = 60;
const EARLY_START_THRESHOLD_MINUTES = 30;

/** The reason why "Start visit" is disabled. `cause` selects the remedy that the screen offers. */
export interface StartRestriction {
  cause: 'status' | 'day' | 'other_visit' | 'permission' | 'position';
  message: string;
}

export interface StartConditions {
  visit: Visit;
  client: Client;
  hasOtherVisitInProgress: boolean;
  permission: LocationPermission;
  fix: PositionFix | null;
  now: Date;
}

export const NO_FIX_MESSAGE = 'Finding your location…';

export const PERMISSION_MESSAGES: Record<Exclude<LocationPermission, 'granted'>, string> = {
  undetermined: 'Allow location to start this visit',
  approximate: 'Precise location is switched off',
  denied: 'Location is switched off',
  disabled: 'Location is switched off',
};

/** Returns null if the visit can be started. */
export function getStartRestriction(conditions: StartConditions): StartRestriction | null {
  const { visit, hasOtherVisitInProgress, permission, now } = conditions;
  const status = getVisitStatus(visit, now);

  if (status === 'cancelled') return { cause: 'status', message: VISIT_CANCELLED_MESSAGE };
  if (hasStarted(status)) return { cause: 'status', message: VISIT_STARTED_MESSAGE };
  if (!isOnVisitDay(visit, now)) return { cause: 'day', message: "Not today's visit" };
  if (status === 'missed') return { cause: 'status', message: 'This visit was missed' };
  if (hasOtherVisitInProgress) {
    return { cause: 'other_visit', message: 'End your current visit first' };
  }
  if (permission !== 'granted') {
    return { cause: 'permission', message: PERMISSION_MESSAGES[permission] };
  }

  const message = getPositionMessage(conditions);
  return message ? { cause: 'position', message } : null;
}

function getPositionMessage({ client, fix, now }: StartConditions): string | null {
  if (!fix) return NO_FIX_MESSAGE;
  if (fix.isMocked) return 'Another app is changing your location. Switch it off to start.';
  if (fix.at < subSeconds(now, MAX_FIX_AGE_SECONDS)) {
    return 'Your location is out of date. Waiting for a new one…';
  }
  if (fix.accuracyM > MAX_FIX_ACCURACY_METERS) {
    const accuracy = formatMeters(Math.ceil(fix.accuracyM));
    return `Your location is only accurate to ${accuracy} (limit ${formatMeters(MAX_FIX_ACCURACY_METERS)}). Try outdoors.`;
  }

  if (isInsideGeofence(fix, client)) return null;
  // Rounding 150.2 down would display a distance equal to the limit.
  const displayedMeters = Math.max(getDistanceMeters(fix, client), client.geofenceMeters + 1);
  return `You are ${formatMeters(displayedMeters)} away (limit ${formatMeters(client.geofenceMeters)})`;
}

/** An early start needs confirmation, because a client can have several visits in a day. */
export function isEarlyStart(visit: Visit, now: Date): boolean {
  return now < subMinutes(visit.scheduledStart, EARLY_START_THRESHOLD_MINUTES);
}
