import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
// Luxon works on Hermes' own Intl. The time zone package of date-fns needs 0.9 MB of polyfills.
import { DateTime } from 'luxon';

import type { LocalDate, LocalTime } from '../schema/fields';
import { getCachedZone } from './cachedZone';

/** Luxon has the month and weekday names of this locale built in, and asks Intl for any other. */
const FORMAT_OPTIONS = { locale: 'en-US' };

/** A half-open interval: `start` is included and `end` is not. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Formats `instant` in `timeZone` with a Luxon `pattern`. */
export function formatInTimeZone(instant: Date, timeZone: string, pattern: string): string {
  const zone = getCachedZone(timeZone);
  return DateTime.fromJSDate(instant, { zone }).toFormat(pattern, FORMAT_OPTIONS);
}

/** Formats `date` with a Luxon `pattern`. The device's time zone has no effect. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return DateTime.fromJSDate(new Date(date), { zone: 'UTC' }).toFormat(pattern, FORMAT_OPTIONS);
}

export function toLocalDate(instant: Date, timeZone: string): LocalDate {
  return toWallClockIso(instant, timeZone).slice(0, 10);
}

export function toLocalTime(instant: Date, timeZone: string): LocalTime {
  return toWallClockIso(instant, timeZone).slice(11, 16);
}

/**
 * Returns the first instant at which clocks in `timeZone` show `date` and `time`. A time that a
 * clock change skips moves forward with the clocks.
 */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Date {
  const zone = getCachedZone(timeZone);
  const candidates = DateTime.fromISO(`${date}T${time}`, { zone }).getPossibleOffsets();
  return min(candidates.map((candidate) => candidate.toJSDate()));
}

/** Returns the range from `startTime` on `date` to the next `endTime`, which may be on the next day. */
export function toTimeRange(
  date: LocalDate,
  startTime: LocalTime,
  endTime: LocalTime,
  timeZone: string,
): TimeRange {
  const endDate = endTime > startTime ? date : addLocalDays(date, 1);
  const start = toInstant(date, startTime, timeZone);
  const end = toInstant(endDate, endTime, timeZone);
  // A `startTime` in the hour that the clocks skip moves forward, and can reach or pass `end`.
  return { start, end: end > start ? end : addHours(end, 1) };
}

/** Returns midnight to midnight of `date`, which is 23 or 25 hours when the clocks change. */
export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return toTimeRange(date, '00:00', '00:00', timeZone);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return getISODay(parseISO(date));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addLocalDays(date, 1 - getIsoWeekday(date));
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: 7 }, (_, dayIndex) => addLocalDays(weekStart, dayIndex));
}

function toWallClockIso(instant: Date, timeZone: string): string {
  return addMinutes(instant, getCachedZone(timeZone).offset(instant.getTime())).toISOString();
}
