import { compact } from 'es-toolkit/array/compact';

import type { Profile } from '../staff/profile';
import { toLocalTime } from '../time/zonedTime';
import type { Alert } from './alert';

/**
 * Returns the text message for the on-call phone. SMS is unencrypted, so it holds no client name or
 * health detail, and only an SOS includes `address` and the position.
 */
export function formatFallbackSms(
  { category, createdAt, position }: Alert,
  { staff, organisation }: Profile,
  address: string | undefined,
): string {
  const time = toLocalTime(createdAt, organisation.timeZone);
  if (category !== 'sos') {
    return `This is ${staff.displayName}. I raised an alert in Homeround at ${time}. Please call me.`;
  }
  return compact([
    `SOS from ${staff.displayName} at ${time}. I need help.`,
    address && `I am at ${address}.`,
    position && `https://maps.google.com/?q=${position.lat.toFixed(5)},${position.lng.toFixed(5)}`,
  ]).join(' ');
}
