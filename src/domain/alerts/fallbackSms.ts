import { compact } from 'es-toolkit/array/compact';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { Client } from '../clients/client';
import type { Position } from '../geo/positionFix';
import type { Profile } from '../staff/profile';
import { toLocalTime } from '../time/zonedTime';
import type { Alert } from './alert';
import { hasLeftAddress } from './sosVisit';

interface SenderLocation {
  /** The client that the alert names. */
  client: Client | undefined;
  /** The tracker's position. An SOS waits for no fix, so its own can be null or older. */
  lastPosition: Position | null;
}

/**
 * Returns the text message for the on-call phone. SMS is unencrypted, so it holds no client name or
 * health detail, and only an SOS includes the address and the newest position.
 */
export function formatFallbackSms(
  alert: Alert,
  { staff, organisation }: Profile,
  { client, lastPosition }: SenderLocation,
): string {
  const { category, createdAt, position } = alert;
  const time = toLocalTime(createdAt, organisation.timeZone);
  if (category !== 'sos') {
    return `This is ${staff.displayName}. I raised an alert in Homeround at ${time}. Please call me.`;
  }
  const newestPosition = maxBy(compact([position, lastPosition]), ({ at }) => at.getTime());
  return compact([
    `SOS from ${staff.displayName} at ${time}. I need help.`,
    client && !hasLeftAddress(alert, client, lastPosition) && `I am at ${client.address}.`,
    newestPosition && formatMapLink(newestPosition, organisation.timeZone),
  ]).join(' ');
}

function formatMapLink({ lat, lng, at }: Position, timeZone: string): string {
  const url = `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
  return `My location at ${toLocalTime(at, timeZone)}: ${url}`;
}
