import { range } from 'es-toolkit/math/range';
import { round } from 'es-toolkit/math/round';
import { sum } from 'es-toolkit/math/sum';

import type { LocalDate } from '../schema/fields';
import { addLocalDays, formatInTimeZone, formatLocalDate, getDayRange } from '../time/zonedTime';
import type { Reading } from './logEntries';
import { formatLogValue, type LogType, type MeasurementType } from './observationLog';

const DAY_COUNT = 7;
const MAX_READING_COUNT = 7;
const MIN_LINE_POINT_COUNT = 2;

export interface LogTrend {
  type: MeasurementType;
  period: string;
  summary: string;
  /** Oldest first. */
  points: { label: string; value: number }[];
}

interface TrendDay {
  label: string;
  startMs: number;
  endMs: number;
}

interface TrendOptions {
  days: readonly TrendDay[];
  timeZone: string;
  /** True if older readings may exist, so that the day of the oldest one may be incomplete. */
  isTruncated: boolean;
}

/** Returns the start of the earliest day that a daily trend covers. */
export function getTrendStart(today: LocalDate, timeZone: string): Date {
  return getDayRange(addLocalDays(today, 1 - DAY_COUNT), timeZone).start;
}

/** Returns the days that a daily trend covers. Time zone conversion is slow, so memoise the result. */
export function getTrendDays(today: LocalDate, timeZone: string): TrendDay[] {
  return range(1 - DAY_COUNT, 1).map((dayOffset) => {
    const date = addLocalDays(today, dayOffset);
    const { start, end } = getDayRange(date, timeZone);
    return { label: formatLocalDate(date, 'EEE'), startMs: start.getTime(), endMs: end.getTime() };
  });
}

/** Returns null if there is too little to chart. `readings` must be newest first. */
export function buildLogTrend(
  type: LogType,
  readings: readonly Reading[],
  options: TrendOptions,
): LogTrend | null {
  switch (type) {
    case 'fluid':
      return buildFluidTrend(readings, options);
    case 'pain':
      return buildPainTrend(readings, options);
    case 'weight':
    case 'temperature':
      return buildReadingTrend(type, readings, options);
    case 'note':
      return null;
  }
}

function buildFluidTrend(readings: readonly Reading[], options: TrendOptions): LogTrend | null {
  const points = groupByDay(readings, options).map(({ label, values }) => ({
    label,
    value: sum(values),
  }));
  if (points.every(({ value }) => value === 0)) return null;

  const summary = `${formatLogValue('fluid', points.at(-1)?.value ?? 0)} today`;
  return { type: 'fluid', period: formatTrendPeriod(points.length), summary, points };
}

function buildPainTrend(readings: readonly Reading[], options: TrendOptions): LogTrend | null {
  const days = groupByDay(readings, options);
  // A day without a score has no point, because 0 means "no pain".
  const points = days
    .filter(({ values }) => values.length > 0)
    .map(({ label, values }) => ({ label, value: Math.max(...values) }));
  if (points.length < MIN_LINE_POINT_COUNT) return null;

  return {
    type: 'pain',
    period: formatTrendPeriod(days.length),
    summary: 'Highest each day',
    points,
  };
}

/** Charts single readings, because a daily maximum would hide a low one. */
function buildReadingTrend(
  type: 'weight' | 'temperature',
  readings: readonly Reading[],
  { timeZone }: TrendOptions,
): LogTrend | null {
  const points = readings
    .slice(0, MAX_READING_COUNT)
    .reverse()
    .map(({ value, recordedAt }) => ({
      label: formatInTimeZone(recordedAt, timeZone, 'd MMM'),
      value,
    }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length < MIN_LINE_POINT_COUNT) return null;

  const summary =
    type === 'weight'
      ? formatWeightChange(round(last.value - first.value, 2))
      : `Latest ${formatLogValue(type, last.value)}`;
  return { type, period: `Last ${points.length} readings`, summary, points };
}

/** Returns the values of today and of each earlier day that `readings` covers in full. */
function groupByDay(readings: readonly Reading[], { days, isTruncated }: TrendOptions) {
  const truncatedAt = isTruncated ? readings.at(-1)?.recordedAt : undefined;
  const today = days.at(-1);

  return days
    .filter((day) => day === today || !truncatedAt || day.startMs > truncatedAt.getTime())
    .map(({ label, startMs, endMs }) => ({
      label,
      values: readings
        .filter(({ recordedAt }) => startMs <= recordedAt.getTime() && recordedAt.getTime() < endMs)
        .map(({ value }) => value),
    }));
}

function formatTrendPeriod(dayCount: number): string {
  return dayCount === 1 ? 'Today' : `Last ${dayCount} days`;
}

function formatWeightChange(changeKg: number): string {
  if (changeKg === 0) return 'No change';
  return `${changeKg > 0 ? 'Up' : 'Down'} ${formatLogValue('weight', Math.abs(changeKg))}`;
}
