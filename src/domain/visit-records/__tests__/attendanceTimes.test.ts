import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { getArrivalError, getDepartureError } from '../attendanceTimes';

const visit = buildVisit({ scheduledStart: new Date('2027-01-12T23:30Z') });
const NOW = new Date('2027-01-14T09:00Z');

describe('getArrivalError', () => {
  it('accepts an arrival after midnight for a late-evening visit', () => {
    expect(getArrivalError(visit, new Date('2027-01-13T00:20Z'))).toBeNull();
  });

  it.each(['2027-01-11T23:30Z', '2027-01-13T23:30Z'])('rejects the wrong date %s', (arrivedAt) => {
    expect(getArrivalError(visit, new Date(arrivedAt))).toMatch(/on the day of the visit/);
  });
});

describe('getDepartureError', () => {
  it.each([
    ['2027-01-13T00:15Z', null],
    ['2027-01-12T23:30Z', 'The leaving time must be after the arrival'],
    ['2027-01-14T00:15Z', 'That is over 12 hours longer than planned'],
    ['2027-01-14T09:01Z', 'The leaving time can’t be in the future'],
  ])('for a departure at %s returns %s', (departedAt, expected) => {
    const attendance = { start: visit.scheduledStart, end: new Date(departedAt) };

    expect(getDepartureError(visit, attendance, NOW)).toBe(expected);
  });
});
