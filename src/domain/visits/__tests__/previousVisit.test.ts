import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { findPreviousVisit } from '../previousVisit';

const arrivedAt = new Date('2027-01-12T12:00Z');
const visit = buildVisit({ scheduledStart: arrivedAt });

function buildCompletedVisit(start: string, end: string) {
  return buildVisit({
    status: 'completed',
    scheduledStart: new Date(start),
    scheduledEnd: new Date(end),
  });
}

describe('findPreviousVisit', () => {
  it('returns the last visit attended that day', () => {
    const first = buildCompletedVisit('2027-01-12T08:00Z', '2027-01-12T09:00Z');
    const second = buildCompletedVisit('2027-01-12T10:00Z', '2027-01-12T11:00Z');

    expect(findPreviousVisit([second, first], visit, arrivedAt)).toBe(second);
  });

  it("ignores yesterday's last visit", () => {
    const yesterday = buildCompletedVisit('2027-01-11T20:00Z', '2027-01-11T21:00Z');

    expect(findPreviousVisit([yesterday], visit, arrivedAt)).toBeUndefined();
  });

  it('returns an overnight visit that ended that morning', () => {
    const overnight = buildCompletedVisit('2027-01-11T22:00Z', '2027-01-12T07:00Z');

    expect(findPreviousVisit([overnight], visit, arrivedAt)).toBe(overnight);
  });

  it('ignores a missed visit', () => {
    const missed = buildVisit({ status: 'missed', scheduledStart: new Date('2027-01-12T10:00Z') });

    expect(findPreviousVisit([missed], visit, arrivedAt)).toBeUndefined();
  });
});
