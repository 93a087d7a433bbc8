import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { isCarerOverdue } from '../serverAlert';

const LATE_ARRIVAL = {
  scheduledStart: new Date('2027-01-12T10:00Z'),
  scheduledEnd: new Date('2027-01-12T10:45Z'),
  arrivedAt: new Date('2027-01-12T10:20Z'),
};

describe('isCarerOverdue', () => {
  it.each([
    ['11:34', false],
    ['11:35', true],
  ])('at %s returns %s for a 45-minute visit that began at 10:20', (time, expected) => {
    const visit = buildVisit({ ...LATE_ARRIVAL, status: 'in_progress' });

    expect(isCarerOverdue(visit, new Date(`2027-01-12T${time}Z`))).toBe(expected);
  });

  it('returns false for a completed visit', () => {
    const visit = buildVisit({ ...LATE_ARRIVAL, status: 'completed' });

    expect(isCarerOverdue(visit, new Date('2027-01-12T15:00Z'))).toBe(false);
  });
});
