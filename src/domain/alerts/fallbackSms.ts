import { compact } from 'es-toolkit/array/compact';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { Position } from '../geo/positionFix';
import type { Profile } from '../staff/profile';
import { toLocalTime } from '../time/zonedTime';
import type { Alert } from './alert';

interface SenderLocation {
  address: string | undefined;
  /** The tracker's position. An SOS waits for no fix, so its own can be null or older. */
  lastPosition: Position | null;
}

/**
 * Returns the text message for the on-call phone. SMS is unencrypted, so it holds no client name or
 * health detail, and only an SOS includes `address` and the newest position.
 */
export function formatFallbackSms(
  { category, createdAt, position }: Alert,
  { staff, organisation }: Profile,
  { address, lastPosition }: SenderLocation,
): string {
  const time = toLocalTime(createdAt, organisation.timeZone);
  if (category !== 'sos') {
    return `This is ${staff.displayName}. I raised an alert in Homeround at ${time}. Please call me.`;
  }
  const newestPosition = maxBy(compact([position, lastPosition]), ({ at }) => at.getTime());
  return compact([
    `SOS from ${staff.displayName} at ${time}. I need help.`,
    address && `I am at ${address}.`,
    newestPosition && formatMapLink(newestPosition, organisation.timeZone),
  ]).join(' ');
}

function formatMapLink({ lat, lng, at }: Position, timeZone: string): string {
  const url = `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
  return `My location at ${toLocalTime(at, timeZone)}: ${url}`;
}
