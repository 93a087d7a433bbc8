import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';

import type { Visit } from '../../visits/visit';
import type { Availability } from '../availability';
import { findConflictingVisits } from '../conflicts';

/** By default, the entry covers all of 12 January and the visit is from 10:00 to 10:45 that day. */
function hasConflict(
  entryOverrides: Partial<Availability>,
  visitOverrides: Partial<Visit> = {},
): boolean {
  const entry = buildAvailability({
    staffId: 'carer',
    date: '2027-01-12',
    kind: 'unavailable',
    ...entryOverrides,
  });
  const visit = buildVisit({ scheduledStart: new Date('2027-01-12T10:00Z'), ...visitOverrides });
  const now = new Date('2027-01-11T12:00Z');
  return findConflictingVisits([entry], [visit], { now, timeZone: 'Europe/London' }).length > 0;
}

describe('findConflictingVisits', () => {
  it('includes a visit that the entry partly covers', () => {
    expect(hasConflict({ start: '10:30', end: '12:00' })).toBe(true);
  });

  it('excludes a visit that ends when the entry starts', () => {
    expect(hasConflict({ start: '10:45', end: '12:00' })).toBe(false);
  });

  it('includes an overnight visit from the previous day', () => {
    const overnight = {
      scheduledStart: new Date('2027-01-11T22:00Z'),
      scheduledEnd: new Date('2027-01-12T07:00Z'),
    };

    expect(hasConflict({}, overnight)).toBe(true);
  });

  it.each([
    { date: '2027-03-28', visitStart: '2027-03-28T08:00Z' },
    { date: '2027-10-31', visitStart: '2027-10-31T09:00Z' },
  ])('compares local times on the clock change of $date', ({ date, visitStart }) => {
    expect(
      hasConflict({ date, start: '09:00', end: '09:30' }, { scheduledStart: new Date(visitStart) }),
    ).toBe(true);
  });

  it.each(['cancelled', 'in_progress', 'completed'] as const)(
    'excludes a visit that is %s',
    (status) => {
      expect(hasConflict({}, { status })).toBe(false);
    },
  );

  it('ignores an available entry', () => {
    expect(hasConflict({ kind: 'available' })).toBe(false);
  });

  it('ignores an absence that a manager marked', () => {
    expect(hasConflict({ markedBy: 'priya' })).toBe(false);
  });
});
