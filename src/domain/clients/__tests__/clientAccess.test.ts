import { addHours } from 'date-fns';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { VisitStatus } from '../../visits/visit';
import { clientAccessSchema, getAccessInterval, isAccessValid } from '../clientAccess';

const now = new Date('2027-01-12T10:00Z');

function addDaysToNow(dayCount: number): Date {
  return addHours(now, dayCount * 24);
}

function buildVisitOnDay(dayOffset: number, status: VisitStatus = 'scheduled') {
  return { status, scheduledStart: addDaysToNow(dayOffset) };
}

describe('getAccessInterval', () => {
  it('runs from 14 days before a visit to 7 days after it', () => {
    const interval = getAccessInterval([buildVisitOnDay(0)], now);

    expect(interval).toMatchObject({ validFrom: addDaysToNow(-14), validUntil: addDaysToNow(7) });
  });

  it('joins the intervals of visits up to 21 days apart', () => {
    const interval = getAccessInterval([buildVisitOnDay(21), buildVisitOnDay(0)], now);

    expect(interval?.validUntil).toEqual(addDaysToNow(28));
  });

  it('ends at a gap between intervals', () => {
    const interval = getAccessInterval([buildVisitOnDay(0), buildVisitOnDay(22)], now);

    expect(interval).toMatchObject({ validUntil: addDaysToNow(7), hasLaterInterval: true });
  });

  it('grants nothing for a cancelled visit', () => {
    expect(getAccessInterval([buildVisitOnDay(0, 'cancelled')], now)).toBeNull();
  });

  it('is valid exactly when a visit is in the last 7 or the next 14 days', async () => {
    await fc.assert(
      fc.property(fc.array(fc.integer({ min: -30, max: 40 }), { maxLength: 5 }), (dayOffsets) => {
        const interval = getAccessInterval(
          dayOffsets.map((offset) => buildVisitOnDay(offset)),
          now,
        );

        const hasVisitInWindow = dayOffsets.some((offset) => offset > -7 && offset <= 14);
        expect(interval !== null && isAccessValid(interval, now)).toBe(hasVisitInWindow);
      }),
      { seed: 1 },
    );
  });

  it('gives the same result for a granted interval as for the visits that it covers', async () => {
    const visitsArbitrary = fc.array(
      fc.integer({ min: -6, max: 90 }).map((offset) => buildVisitOnDay(offset)),
      { minLength: 1, maxLength: 4 },
    );

    await fc.assert(
      fc.property(visitsArbitrary, visitsArbitrary, (storedVisits, addedVisits) => {
        const grantedInterval = getAccessInterval(storedVisits, now);
        fc.pre(grantedInterval?.hasLaterInterval === false);

        const interval = getAccessInterval(addedVisits, now, grantedInterval);

        expect(interval).toEqual(getAccessInterval([...storedVisits, ...addedVisits], now));
      }),
      { seed: 1 },
    );
  });
});

describe('clientAccessSchema', () => {
  it('assumes a later interval for a record of release 1.0.0', () => {
    const record = {
      id: 'client',
      orgId: 'org',
      staffId: 'carer',
      validFrom: now,
      validUntil: addDaysToNow(7),
    };

    expect(clientAccessSchema.parse(record)).toEqual({ ...record, hasLaterInterval: true });
  });
});
