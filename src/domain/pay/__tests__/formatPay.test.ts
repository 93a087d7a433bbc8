import { describe, expect, it } from 'vitest';

import { formatReviewTimes } from '../formatPay';

const ARRIVAL = new Date('2027-01-04T10:00Z');
const DEPARTURE = new Date('2027-01-04T10:45Z');

describe('formatReviewTimes', () => {
  it.each([
    { arrivedAt: ARRIVAL, departedAt: DEPARTURE, expected: '10:00–10:45' },
    { arrivedAt: ARRIVAL, departedAt: null, expected: 'Arrived 10:00' },
    { arrivedAt: null, departedAt: DEPARTURE, expected: 'Left 10:45' },
    { arrivedAt: null, departedAt: null, expected: null },
  ])('returns $expected', ({ expected, ...times }) => {
    expect(formatReviewTimes(times, 'Europe/London')).toBe(expected);
  });
});
