import { describe, expect, it } from 'vitest';

import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';

import { formatRecurrence } from '../formatSeries';
import { changeRecurrence, getOccurrenceDates, seriesDetailsSchema } from '../visitSeries';

const MONDAY = '2027-01-11';
const WEDNESDAY = '2027-01-13';

describe('changeRecurrence', () => {
  /** Returns the January dates of a fortnightly series that is changed to Mondays on `WEDNESDAY`. */
  function getDatesAfterChange(weekdays: number[]): string[] {
    const series = buildSeriesDetails({ startDate: MONDAY, weekdays, intervalWeeks: 2 });
    const changedSeries = changeRecurrence(series, { ...series, weekdays: [1] }, WEDNESDAY);
    return getOccurrenceDates(changedSeries, WEDNESDAY, '2027-01-31');
  }

  it('keeps a remaining fortnightly day in its weeks', () => {
    expect(getDatesAfterChange([1, 3])).toEqual(['2027-01-25']);
  });

  it('starts a replacement day at its next occurrence', () => {
    expect(getDatesAfterChange([3])).toEqual(['2027-01-18']);
  });
});

describe('getOccurrenceDates', () => {
  it('returns the chosen weekdays from startDate', () => {
    const series = buildSeriesDetails({ startDate: WEDNESDAY, weekdays: [1, 5] });

    const dates = getOccurrenceDates(series, MONDAY, '2027-01-24');

    expect(dates).toEqual(['2027-01-15', '2027-01-18', '2027-01-22']);
  });

  it('includes endDate', () => {
    const series = buildSeriesDetails({ startDate: MONDAY, endDate: '2027-01-12' });

    const dates = getOccurrenceDates(series, MONDAY, '2027-02-01');

    expect(dates).toEqual([MONDAY, '2027-01-12']);
  });

  it('keeps the weeks of a fortnightly series when fromDate is in a week off', () => {
    const series = buildSeriesDetails({ startDate: MONDAY, weekdays: [1], intervalWeeks: 2 });

    const dates = getOccurrenceDates(series, '2027-01-18', '2027-02-14');

    expect(dates).toEqual(['2027-01-25', '2027-02-08']);
  });

  it('starts a fortnightly series on the first chosen weekday after startDate', () => {
    const series = buildSeriesDetails({ startDate: WEDNESDAY, weekdays: [1], intervalWeeks: 2 });

    const dates = getOccurrenceDates(series, WEDNESDAY, '2027-02-07');

    expect(dates).toEqual(['2027-01-18', '2027-02-01']);
  });

  it('returns nothing for a range before startDate', () => {
    const series = buildSeriesDetails({ startDate: '2027-03-01' });

    expect(getOccurrenceDates(series, MONDAY, WEDNESDAY)).toEqual([]);
  });
});

describe('seriesDetailsSchema', () => {
  it('sorts weekdays and removes duplicates', () => {
    const series = seriesDetailsSchema.parse(buildSeriesDetails({ weekdays: [5, 1, 5] }));

    expect(series.weekdays).toEqual([1, 5]);
  });

  it.each([
    [{ weekdays: [] }, 'Choose at least one day'],
    [{ endDate: '2027-01-10' }, 'The last day can’t be before the first'],
    [{ endTime: '10:00' }, 'The end must differ from the start'],
    [{ tasks: [{ id: 'task', title: ' ' }] }, 'Describe the task'],
  ])('rejects %o', (overrides, expectedMessage) => {
    const result = seriesDetailsSchema.safeParse(buildSeriesDetails(overrides));

    expect(result.error?.issues[0]?.message).toBe(expectedMessage);
  });
});

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 1 as const, 'Every day'],
  [[1, 2, 3, 4, 5], 1 as const, 'Mon to Fri'],
  [[1, 4], 2 as const, 'Mon, Thu, every other week'],
])('formats weekdays %o every %i weeks as "%s"', (weekdays, intervalWeeks, expected) => {
  expect(formatRecurrence({ weekdays, intervalWeeks, endDate: null })).toBe(expected);
});
