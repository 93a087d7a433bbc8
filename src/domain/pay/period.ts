import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math/range';
import * as z from 'zod';

import { END_DATE_MESSAGE, localDateSchema, type LocalDate } from '../schema/fields';
import { addLocalDays, formatLocalDate, getWeekStart } from '../time/zonedTime';

const MAX_PERIOD_DAY_COUNT = 366;
const DAYS_PER_WEEK = 7;
const MAX_BAR_COUNT = 7;

/** Both dates are inclusive. */
export interface Period {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type PeriodUnit = 'week' | 'month' | 'custom';

export const periodSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: END_DATE_MESSAGE,
  })
  .refine((period) => getDayCount(period) <= MAX_PERIOD_DAY_COUNT, {
    path: ['endDate'],
    error: 'Choose a year or less',
  });

export function getDayCount({ startDate, endDate }: Period): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

function createPeriod(startDate: LocalDate, dayCount: number): Period {
  return { startDate, endDate: addLocalDays(startDate, dayCount - 1) };
}

export function getWeekPeriod(date: LocalDate): Period {
  return createPeriod(getWeekStart(date), DAYS_PER_WEEK);
}

function getMonthPeriod(date: LocalDate): Period {
  return createPeriod(formatLocalDate(date, 'yyyy-MM-01'), getDaysInMonth(parseISO(date)));
}

/** Moves the start of `period` back to the earliest of `dates`, if that is before it. */
export function extendPeriodStart(period: Period, dates: readonly LocalDate[]): Period {
  const startDate = dates.reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    period.startDate,
  );
  return { ...period, startDate };
}

export function isInPeriod(date: LocalDate, { startDate, endDate }: Period): boolean {
  return startDate <= date && date <= endDate;
}

export function isSamePeriod(left: Period, right: Period): boolean {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

export function getPeriodUnit(period: Period): PeriodUnit {
  if (isSamePeriod(period, getWeekPeriod(period.startDate))) return 'week';
  return isSamePeriod(period, getMonthPeriod(period.startDate)) ? 'month' : 'custom';
}

/** Returns the week or month that contains `today`, followed by the ones before it. */
export function listRecentPeriods(
  unit: 'week' | 'month',
  today: LocalDate,
  periodCount: number,
): Period[] {
  const getPeriod = unit === 'week' ? getWeekPeriod : getMonthPeriod;
  const periods: Period[] = [];
  let date = today;
  while (periods.length < periodCount) {
    const period = getPeriod(date);
    periods.push(period);
    date = addLocalDays(period.startDate, -1);
  }
  return periods;
}

/** Splits `period` into at most `MAX_BAR_COUNT` parts of one day, or of a whole number of weeks. */
export function splitPeriodForChart(period: Period): Period[] {
  const dayCount = getDayCount(period);
  const weeksPerBar = Math.ceil(dayCount / DAYS_PER_WEEK / MAX_BAR_COUNT);
  const daysPerBar = dayCount <= MAX_BAR_COUNT ? 1 : weeksPerBar * DAYS_PER_WEEK;
  return range(0, dayCount, daysPerBar).map((dayOffset) =>
    createPeriod(
      addLocalDays(period.startDate, dayOffset),
      Math.min(daysPerBar, dayCount - dayOffset),
    ),
  );
}

/** "4 Jan", "4–10 Jan" or "28 Dec–3 Jan". */
export function formatPeriod({ startDate, endDate }: Period): string {
  const end = formatLocalDate(endDate, 'd MMM');
  if (startDate === endDate) return end;

  const isWithinMonth = endDate <= getMonthPeriod(startDate).endDate;
  return `${formatLocalDate(startDate, isWithinMonth ? 'd' : 'd MMM')}–${end}`;
}

/** "4–10 Jan 2027" or "28 Dec 2026–3 Jan 2027". */
export function formatPeriodWithYear(period: Period): string {
  const { startDate, endDate } = period;
  const endYear = formatLocalDate(endDate, 'yyyy');
  if (formatLocalDate(startDate, 'yyyy') === endYear) return `${formatPeriod(period)} ${endYear}`;
  return `${formatLocalDate(startDate, 'd MMM yyyy')}–${formatLocalDate(endDate, 'd MMM yyyy')}`;
}
