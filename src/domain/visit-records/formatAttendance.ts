import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import type { Client } from '../clients/client';
import { getDistanceMeters } from '../geo/coordinates';
import { formatMeters } from '../geo/formatDistance';
import { isClockWrong } from '../sync/clockOffset';
import { preventLineBreaks } from '../text/format';
import { formatDuration } from '../time/format';
import type { Visit } from '../visits/visit';

const MIN_REPORTED_SYNC_DELAY_MINUTES = 5;

/** "Arrived on time", "4 min early" or "20 min late". */
export function formatPunctuality(scheduledStart: Date, arrivedAt: Date): string {
  const minutes = differenceInMinutes(arrivedAt, scheduledStart, { roundingMethod: 'floor' });
  if (minutes === 0) return 'Arrived on time';
  return `${formatDuration(Math.abs(minutes))} ${minutes < 0 ? 'early' : 'late'}`;
}

/** "12 m from the pin", measured to the current pin. Null if `visit` has no arrival position. */
export function formatArrivalDistance(
  { arriveLat, arriveLng }: Visit,
  client: Client,
): string | null {
  if (arriveLat === null || arriveLng === null) return null;
  return `${formatMeters(getDistanceMeters({ lat: arriveLat, lng: arriveLng }, client))} from the pin`;
}

/** Explains why the server could not confirm the device times of `visit`. Null if it could. */
export function formatTimingCaveat(visit: Visit): string | null {
  const wrongOffsetMs = [visit.arrivalClockOffsetMs ?? 0, visit.departureClockOffsetMs ?? 0].find(
    isClockWrong,
  );
  if (wrongOffsetMs !== undefined) {
    const offset = formatDuration(millisecondsToMinutes(Math.abs(wrongOffsetMs)));
    return `These times come from a phone whose clock was ${preventLineBreaks(offset)} ${wrongOffsetMs > 0 ? 'slow' : 'fast'}.`;
  }

  const delayMinutes = Math.max(
    getDelayMinutes(visit.arrivedAt, visit.arrivalReceivedAt),
    getDelayMinutes(visit.departedAt, visit.departureReceivedAt),
  );
  return delayMinutes < MIN_REPORTED_SYNC_DELAY_MINUTES
    ? null
    : `Recorded without signal, and received ${preventLineBreaks(formatDuration(delayMinutes))} later.`;
}

function getDelayMinutes(recordedAt: Date | null, receivedAt: Date | null): number {
  return recordedAt && receivedAt ? differenceInMinutes(receivedAt, recordedAt) : 0;
}
