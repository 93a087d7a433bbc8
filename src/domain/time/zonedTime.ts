import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays, addMinutes, format, formatISO, getISODay, parseISO } from 'date-fns';

import type { LocalDate, LocalTime } from '../schema/fields';

/** A half-open interval: `start` is included and `end` is not. */
export interface TimeRange {
  start: Date;
  end: Date;
}

/** Formats `instant` in `timeZone` with a date-fns `pattern`. */
export function formatInTimeZone(instant: Date, timeZone: string, pattern: string): string {
  return format(new TZDate(instant, timeZone), pattern);
}

/** Formats `date` with a date-fns `pattern`. The device's time zone has no effect. */
export function formatLocalDate(date: LocalDate, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function toLocalDate(instant: Date, timeZone: string): LocalDate {
  return toWallClockIso(instant, timeZone).slice(0, 10);
}

export function toLocalTime(instant: Date, timeZone: string): LocalTime {
  return toWallClockIso(instant, timeZone).slice(11, 16);
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time`. */
export function toInstant(date: LocalDate, time: LocalTime, timeZone: string): Date {
  const wallClock = new Date(`${date}T${time}:00Z`);
  const zonedDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

/** Returns the range from `startTime` on `date` to the next `endTime`, which may be on the next day. */
export function toTimeRange(
  date: LocalDate,
  startTime: LocalTime,
  endTime: LocalTime,
  timeZone: string,
): TimeRange {
  const endDate = endTime > startTime ? date : addLocalDays(date, 1);
  return {
    start: toInstant(date, startTime, timeZone),
    end: toInstant(endDate, endTime, timeZone),
  };
}

/** Returns midnight to midnight of `date`, which is 23 or 25 hours when the clocks change. */
export function getDayRange(date: LocalDate, timeZone: string): TimeRange {
  return toTimeRange(date, '00:00', '00:00', timeZone);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return formatISO(addDays(parseISO(date), dayCount), { representation: 'date' });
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

/** Makes one Intl call where a TZDate makes six. Intl is a slow polyfill on a phone. */
function toWallClockIso(instant: Date, timeZone: string): string {
  return addMinutes(instant, tzOffset(timeZone, instant)).toISOString();
}
