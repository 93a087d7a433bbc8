import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { compact } from 'es-toolkit/array/compact';

import type { Client } from '../clients/client';
import { formatAddress, splitAddress } from '../clients/formatClient';
import { isInsideGeofence } from '../clients/geofence';
import { getDistanceMeters, type Coordinates } from '../geo/coordinates';
import { formatStraightLineDistance } from '../geo/direction';
import type { Position } from '../geo/positionFix';
import { preventLineBreaks } from '../text/format';
import { formatDuration, formatRelativeDateTime } from '../time/format';

/** Describes `position` by the address of `client`, or by coordinates that can be read out. */
export function formatLocation(position: Coordinates, client: Client | undefined): string {
  if (!client) return formatCoordinates(position);
  if (isInsideGeofence(position, client)) return formatAddress(client.address);

  const meters = getDistanceMeters(position, client);
  return `${formatStraightLineDistance(meters)} from ${splitAddress(client.address).street}`;
}

/** "53.82680, -1.50310", which is precise to about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "Position 1 min old · battery 18%". */
export function formatPhoneStatus(
  position: Position | null,
  batteryPercent: number | null,
  now: Date,
  timeZone: string,
): string {
  return compact([
    position ? formatPositionAge(position, now, timeZone) : 'No position sent',
    batteryPercent !== null && preventLineBreaks(`battery ${batteryPercent}%`),
  ]).join(' · ');
}

function formatPositionAge(position: Position, now: Date, timeZone: string): string {
  const minutes = differenceInMinutes(now, position.at);
  if (minutes < 1) return 'Position just now';
  if (minutes < 60) return `Position ${formatDuration(minutes)} old`;
  return `Position: ${formatRelativeDateTime(position.at, now, timeZone)}`;
}
