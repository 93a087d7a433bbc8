import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import type { Reading } from '../logEntries';
import { buildLogTrend, getTrendDays } from '../logTrend';

/** A Tuesday in British Summer Time. */
const OPTIONS = {
  days: getTrendDays('2027-07-13', 'Europe/London'),
  timeZone: 'Europe/London',
  isTruncated: false,
};

function toReadings(valuesByJulyTime: Record<string, number>): Reading[] {
  return Object.entries(valuesByJulyTime).map(([time, value]) => ({
    value,
    recordedAt: new Date(`2027-07-${time}Z`),
  }));
}

describe('fluids', () => {
  const readings = toReadings({
    '13T09:00': 1000,
    '12T23:00': 200,
    '12T22:59': 150,
    '11T18:00': 50,
  });

  it('totals each day in the time zone of the organisation', () => {
    const trend = buildLogTrend('fluid', readings, OPTIONS);

    expect(trend?.points.map(({ value }) => value)).toEqual([0, 0, 0, 0, 50, 150, 1200]);
  });

  it("summarises today's total", () => {
    expect(buildLogTrend('fluid', readings, OPTIONS)?.summary).toBe('1,200 ml today');
  });

  it('omits the days that a truncated history may not cover in full', () => {
    const trend = buildLogTrend('fluid', readings, { ...OPTIONS, isTruncated: true });

    expect(trend?.points.map(({ label }) => label)).toEqual(['Mon', 'Tue']);
  });

  it('has no trend without a drink in 7 days', () => {
    expect(buildLogTrend('fluid', toReadings({ '06T22:59': 200 }), OPTIONS)).toBeNull();
  });
});

describe('pain', () => {
  it('charts the highest score of each day that has one', () => {
    const readings = toReadings({ '13T12:00': 2, '13T08:00': 6, '10T08:00': 0 });

    expect(buildLogTrend('pain', readings, OPTIONS)?.points).toEqual([
      { label: 'Sat', value: 0 },
      { label: 'Tue', value: 6 },
    ]);
  });
});

describe('weight and temperature', () => {
  it('charts the last seven readings, oldest first', () => {
    const readings = range(10).map((index) => ({
      value: 60 + index,
      recordedAt: new Date(Date.UTC(2027, 6, 13 - index)),
    }));

    const trend = buildLogTrend('weight', readings, OPTIONS);

    expect(trend?.points.map(({ value }) => value)).toEqual([66, 65, 64, 63, 62, 61, 60]);
  });

  it('summarises the change in weight', () => {
    const readings = toReadings({ '13T08:00': 58.4, '06T08:00': 60.2 });

    expect(buildLogTrend('weight', readings, OPTIONS)?.summary).toBe('Down 1.8 kg');
  });

  it('has no trend for one reading', () => {
    expect(buildLogTrend('temperature', toReadings({ '13T08:00': 37 }), OPTIONS)).toBeNull();
  });
});
