import { describe, expect, it } from 'vitest';

import {
  formatPeriod,
  formatPeriodWithYear,
  getDayCount,
  getPeriodUnit,
  listRecentPeriods,
  periodSchema,
  splitPeriodForChart,
} from '../period';

describe('periodSchema', () => {
  it.each([
    ['ends before it starts', '2027-01-03'],
    ['is longer than a year', '2028-01-05'],
    ['has no end', undefined],
  ])('refuses a period that %s', (_, endDate) => {
    expect(periodSchema.safeParse({ startDate: '2027-01-04', endDate }).success).toBe(false);
  });
});

describe('listRecentPeriods', () => {
  it('lists whole months, latest first', () => {
    expect(listRecentPeriods('month', '2028-03-31', 2)).toEqual([
      { startDate: '2028-03-01', endDate: '2028-03-31' },
      { startDate: '2028-02-01', endDate: '2028-02-29' },
    ]);
  });
});

describe('formatPeriodWithYear', () => {
  it.each([
    ['2027-01-04', '4–10 Jan 2027'],
    ['2026-01-11', '11 Jan 2026–10 Jan 2027'],
  ])('formats the period from %s as %s', (startDate, expectedText) => {
    expect(formatPeriodWithYear({ startDate, endDate: '2027-01-10' })).toBe(expectedText);
  });
});

describe.each([
  {
    startDate: '2027-01-04',
    endDate: '2027-01-10',
    unit: 'week',
    text: '4–10 Jan',
    barDayCounts: [1, 1, 1, 1, 1, 1, 1],
  },
  {
    startDate: '2027-01-01',
    endDate: '2027-01-31',
    unit: 'month',
    text: '1–31 Jan',
    barDayCounts: [7, 7, 7, 7, 3],
  },
  {
    startDate: '2026-12-01',
    endDate: '2027-01-29',
    unit: 'custom',
    text: '1 Dec–29 Jan',
    barDayCounts: [14, 14, 14, 14, 4],
  },
  {
    startDate: '2027-01-04',
    endDate: '2027-01-04',
    unit: 'custom',
    text: '4 Jan',
    barDayCounts: [1],
  },
])('the period from $startDate to $endDate', ({ unit, text, barDayCounts, ...period }) => {
  it(`has the unit ${unit}`, () => {
    expect(getPeriodUnit(period)).toBe(unit);
  });

  it(`is formatted as ${text}`, () => {
    expect(formatPeriod(period)).toBe(text);
  });

  it('is split into bars that cover it', () => {
    expect(splitPeriodForChart(period).map(getDayCount)).toEqual(barDayCounts);
  });
});
