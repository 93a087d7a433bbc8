import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { LocalDate } from '../schema/fields';
import { addLocalDays, formatLocalDate, toLocalDate, toLocalTime } from './zonedTime';

/** "45 min", "2 h" or "1 h 15 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "10:00–10:45". */
export function formatTimeRange(start: Date, end: Date, timeZone: string): string {
  return `${toLocalTime(start, timeZone)}–${toLocalTime(end, timeZone)}`;
}

/** "Tuesday 12 January". */
export function formatLongDay(date: LocalDate): string {
  return formatLocalDate(date, 'EEEE d MMMM');
}

/** "6 Jan 2027". */
export function formatDateWithYear(date: LocalDate): string {
  return formatLocalDate(date, 'd MMM yyyy');
}

/** "Sun 10 Jan". */
export function formatShortDay(date: LocalDate): string {
  return formatLocalDate(date, 'EEE d MMM');
}

/** "Today", "Tomorrow", "Yesterday" or "Sun 10 Jan". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  if (date === addLocalDays(today, 1)) return 'Tomorrow';
  if (date === addLocalDays(today, -1)) return 'Yesterday';
  return formatShortDay(date);
}

/** "Yesterday 17:40" or "Sun 10 Jan 10:20". */
export function formatRelativeDateTime(instant: Date, now: Date, timeZone: string): string {
  const day = formatRelativeDay(toLocalDate(instant, timeZone), toLocalDate(now, timeZone));
  return `${day} ${toLocalTime(instant, timeZone)}`;
}

/** "09:41" on the day of `now`, and otherwise "Yesterday" or "Sun 10 Jan". */
export function formatTimeOrDay(instant: Date, now: Date, timeZone: string): string {
  const date = toLocalDate(instant, timeZone);
  const today = toLocalDate(now, timeZone);
  return date === today ? toLocalTime(instant, timeZone) : formatRelativeDay(date, today);
}

/** "Just now" or "14 min ago". */
export function formatAge(instant: Date, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  return minutes < 1 ? 'Just now' : `${formatDuration(minutes)} ago`;
}
