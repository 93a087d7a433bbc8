import { differenceInHours } from 'date-fns';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDayRange, getWeekDates, toInstant, toLocalDate, toTimeRange } from '../zonedTime';

const LONDON = 'Europe/London';

describe('toInstant', () => {
  it.each([
    ['2027-03-27', '2027-03-27T10:00:00.000Z'],
    ['2027-03-28', '2027-03-28T09:00:00.000Z'],
    ['2027-10-30', '2027-10-30T09:00:00.000Z'],
    ['2027-10-31', '2027-10-31T10:00:00.000Z'],
  ])('converts 10:00 on %s in London to %s', (date, expected) => {
    expect(toInstant(date, '10:00', LONDON).toISOString()).toBe(expected);
  });

  it('moves a skipped time forward', () => {
    expect(toInstant('2027-03-28', '01:30', LONDON)).toEqual(new Date('2027-03-28T02:30+01:00'));
  });

  it('takes the first occurrence of a repeated time', () => {
    expect(toInstant('2027-10-31', '01:30', LONDON)).toEqual(new Date('2027-10-31T01:30+01:00'));
  });
});

describe('toTimeRange', () => {
  it('ends on the next day when endTime is before startTime', () => {
    const { end } = toTimeRange('2027-12-31', '22:00', '07:00', LONDON);

    expect(end).toEqual(new Date('2028-01-01T07:00Z'));
  });
});

describe('getDayRange', () => {
  it.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('gives %s a length of %i hours', (date, expectedHours) => {
    const { start, end } = getDayRange(date, LONDON);

    expect(differenceInHours(end, start)).toBe(expectedHours);
  });

  it('contains every instant of its local date', async () => {
    const instants = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2030-01-01'),
      noInvalidDate: true,
    });

    await fc.assert(
      fc.property(instants, fc.constantFrom(LONDON, 'Pacific/Auckland'), (instant, timeZone) => {
        const { start, end } = getDayRange(toLocalDate(instant, timeZone), timeZone);

        expect(start <= instant && instant < end).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('getWeekDates', () => {
  it('runs from Monday to Sunday across the end of a year', () => {
    const dates = getWeekDates('2027-01-03');

    expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
  });
});
