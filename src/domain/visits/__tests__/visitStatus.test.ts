import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { getVisitStatus } from '../visitStatus';

const scheduledStart = new Date('2027-01-12T10:00Z');

describe('getVisitStatus', () => {
  it.each([
    ['scheduled', '10:14:59'],
    ['late', '10:15:00'],
    ['late', '10:45:00'],
    ['missed', '10:45:01'],
  ])('returns %s at %s for a visit from 10:00 to 10:45', (expected, time) => {
    const visit = buildVisit({ scheduledStart });

    const status = getVisitStatus(visit, new Date(`2027-01-12T${time}Z`));

    expect(status).toBe(expected);
  });

  it.each(['in_progress', 'completed', 'cancelled'] as const)(
    'keeps %s after scheduledEnd',
    (status) => {
      const visit = buildVisit({ scheduledStart, status });

      expect(getVisitStatus(visit, new Date('2027-01-12T12:00Z'))).toBe(status);
    },
  );
});
