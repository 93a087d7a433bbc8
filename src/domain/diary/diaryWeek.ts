import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Availability } from '../availability/availability';
import { ACCESS_DAYS_AHEAD, ACCESS_DAYS_BACK } from '../clients/clientAccess';
import { overlapsRange } from '../rota/clashes';
import type { LocalDate } from '../schema/fields';
import { addLocalDays, getDayRange, getWeekDates } from '../time/zonedTime';
import { getPlannedMinutes, type Visit } from '../visits/visit';

/** Excludes cancelled visits. An overnight visit counts in full on the day that it starts. */
export interface VisitTotals {
  visitCount: number;
  plannedMinutes: number;
}

export interface DiaryDay extends VisitTotals {
  date: LocalDate;
  /** Unless the day is `inside` the access window, some or all of its visits are not cached. */
  windowPosition: 'before' | 'inside' | 'after';
  /** In time order, including a visit that continues from the previous day. */
  visits: Visit[];
  entries: Availability[];
}

export interface DiaryWeek extends VisitTotals {
  /** Monday to Sunday. */
  days: DiaryDay[];
}

interface DiarySource {
  visits: readonly Visit[];
  entries: readonly Availability[];
  today: LocalDate;
  timeZone: string;
}

/** Returns the week that contains `date`. */
export function buildDiaryWeek(date: LocalDate, source: DiarySource): DiaryWeek {
  const days = getWeekDates(date).map((dayDate) => buildDiaryDay(dayDate, source));
  return {
    days,
    visitCount: sumBy(days, (day) => day.visitCount),
    plannedMinutes: sumBy(days, (day) => day.plannedMinutes),
  };
}

/** Returns the first day on which all of `date` is inside the access window. */
export function getFirstVisibleDate(date: LocalDate): LocalDate {
  return addLocalDays(date, 1 - ACCESS_DAYS_AHEAD);
}

function buildDiaryDay(
  date: LocalDate,
  { visits, entries, today, timeZone }: DiarySource,
): DiaryDay {
  const dayRange = getDayRange(date, timeZone);
  const dayVisits = visits.filter((visit) => overlapsRange(visit, dayRange));
  const dayEntries = entries.filter((entry) => entry.date === date);
  const countedVisits = dayVisits.filter(
    (visit) => visit.status !== 'cancelled' && visit.scheduledStart >= dayRange.start,
  );

  return {
    date,
    windowPosition: getWindowPosition(date, today),
    visits: sortBy(dayVisits, ['scheduledStart']),
    entries: sortBy(dayEntries, ['start']),
    visitCount: countedVisits.length,
    plannedMinutes: sumBy(countedVisits, getPlannedMinutes),
  };
}

function getWindowPosition(date: LocalDate, today: LocalDate): DiaryDay['windowPosition'] {
  if (date < today) return addLocalDays(date, ACCESS_DAYS_BACK) <= today ? 'before' : 'inside';
  return getFirstVisibleDate(date) > today ? 'after' : 'inside';
}
