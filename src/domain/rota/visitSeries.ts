import { millisecondsInWeek } from 'date-fns/constants';
import { intersection } from 'es-toolkit/array/intersection';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import {
  defaultToNull,
  END_DATE_MESSAGE,
  idSchema,
  localDateSchema,
  type LocalDate,
} from '../schema/fields';
import { revisionedSchema } from '../schema/revision';
import { addLocalDays, getIsoWeekday, getWeekStart } from '../time/zonedTime';
import { newIdSchema, visitDetailsSchema } from './visitDetails';

const GENERATION_HORIZON_DAYS = 28;

export const recurrenceSchema = z.object({
  /** 1 for Monday to 7 for Sunday, in ascending order. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1, 'Choose at least one day')
    .transform((weekdays) => uniq(weekdays).sort((left, right) => left - right)),
  /** 1 is weekly and 2 is fortnightly, counted from the week of the first occurrence. */
  intervalWeeks: z.literal([1, 2]),
  /** Inclusive. Null repeats without end. */
  endDate: localDateSchema.nullable(),
});
export type Recurrence = z.infer<typeof recurrenceSchema>;

/** The fields of a series that a manager enters or imports. */
export const seriesDetailsSchema = visitDetailsSchema
  .safeExtend({ id: newIdSchema, startDate: localDateSchema, ...recurrenceSchema.shape })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: END_DATE_MESSAGE,
  });
export type SeriesDetails = z.infer<typeof seriesDetailsSchema>;

const visitSeriesSchema = revisionedSchema.extend({
  ...seriesDetailsSchema.shape,
  /** The series of the other carer, if the visits need two. */
  pairedSeriesId: defaultToNull(idSchema),
  /** Occurrences that have no visit, because the paired series needed no second carer on them. */
  excludedDates: z.array(localDateSchema).default([]),
  /** The first date whose visit has not been generated. Null once the last one has been. */
  nextGenerationDate: localDateSchema.nullable(),
});
export type VisitSeries = z.infer<typeof visitSeriesSchema>;

export const VISIT_SERIES = defineCollection('visitSeries', visitSeriesSchema);

/** The id is deterministic, so generating a date twice cannot create two visits. */
export function getSeriesVisitId(seriesId: string, date: LocalDate): string {
  return `${seriesId}_${date}`;
}

/** Returns the last date for which visits are generated on `today`. */
export function getHorizonDate(today: LocalDate): LocalDate {
  return addLocalDays(today, GENERATION_HORIZON_DAYS);
}

export function hasSeriesEnded(series: VisitSeries, today: LocalDate): boolean {
  return series.endDate !== null && series.endDate < today;
}

/** Returns `series` without its occurrences from `date`, which must be within the horizon. */
export function endSeriesBefore(series: VisitSeries, date: LocalDate): VisitSeries {
  const endDate = hasSeriesEnded(series, date) ? series.endDate : addLocalDays(date, -1);
  return { ...series, endDate, nextGenerationDate: null };
}

/** Returns `series` with `recurrence` from its occurrence on `date` onwards. */
export function changeRecurrence<Series extends SeriesDetails>(
  series: Series,
  recurrence: Recurrence,
  date: LocalDate,
): Series {
  const keepsFortnightlyDay =
    series.intervalWeeks === 2 &&
    recurrence.intervalWeeks === 2 &&
    intersection(series.weekdays, recurrence.weekdays).length > 0;
  // Counting from the week after `date` would move the kept days to the alternate weeks.
  const startDate =
    keepsFortnightlyDay && !hasWeekdayFrom(recurrence, date)
      ? addLocalDays(getWeekStart(date), 14)
      : date;
  return { ...series, ...recurrence, startDate };
}

function hasWeekdayFrom({ weekdays }: Recurrence, date: LocalDate): boolean {
  return Math.max(...weekdays) >= getIsoWeekday(date);
}

/** Returns the dates from `fromDate` to `untilDate`, inclusive, on which `series` has a visit. */
export function getOccurrenceDates(
  series: Recurrence & { startDate: LocalDate },
  fromDate: LocalDate,
  untilDate: LocalDate,
): LocalDate[] {
  const { startDate, endDate, weekdays, intervalWeeks } = series;
  const occursInStartWeek = hasWeekdayFrom(series, startDate);
  const firstMonday = addLocalDays(getWeekStart(startDate), occursInStartWeek ? 0 : 7);
  const getWeekIndex = (date: LocalDate) =>
    Math.floor((Date.parse(date) - Date.parse(firstMonday)) / millisecondsInWeek);

  return range(Math.max(0, getWeekIndex(fromDate)), getWeekIndex(untilDate) + 1)
    .filter((weekIndex) => weekIndex % intervalWeeks === 0)
    .flatMap((weekIndex) =>
      weekdays.map((weekday) => addLocalDays(firstMonday, weekIndex * 7 + weekday - 1)),
    )
    .filter((date) => date >= startDate && (endDate === null || date <= endDate))
    .filter((date) => date >= fromDate && date <= untilDate);
}

export function isOccurrenceDate(series: VisitSeries, date: LocalDate): boolean {
  return getOccurrenceDates(series, date, date).length > 0;
}
