import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatDuration, formatTimeOrDay } from '../time/format';

/** "Now" or "4 min" within the hour, and after that the time or the day. */
export function formatAlertAge(createdAt: Date, now: Date, timeZone: string): string {
  const minutes = differenceInMinutes(now, createdAt);
  if (minutes < 1) return 'Now';
  return minutes < 60 ? formatDuration(minutes) : formatTimeOrDay(createdAt, now, timeZone);
}
