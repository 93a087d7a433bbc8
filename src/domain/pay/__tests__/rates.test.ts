import { describe, expect, it } from 'vitest';

import { buildChargeRate } from '@/dev/fixtures/payBuilders';

import { findRate, getRateStatus, splitPeriodByRate } from '../rates';

const firstDefault = buildChargeRate({ effectiveFrom: '2027-01-05' });
const ownRate = buildChargeRate({ effectiveFrom: '2027-01-07', personId: 'joan' });
const secondDefault = buildChargeRate({ effectiveFrom: '2027-01-09' });
const rates = [secondDefault, firstDefault, ownRate];

describe('findRate', () => {
  it.each([
    ['nothing before the first rate', 'joan', '2027-01-04', undefined],
    ['the default before a person’s own rate', 'joan', '2027-01-06', firstDefault],
    ['a person’s own rate over a later default', 'joan', '2027-01-10', ownRate],
    ['a new default on its first day', 'harold', '2027-01-09', secondDefault],
  ])('returns %s', (_, personId, date, expectedRate) => {
    expect(findRate(rates, personId, date)).toBe(expectedRate);
  });
});

describe('splitPeriodByRate', () => {
  it('splits only where the person’s rate changes', () => {
    const parts = splitPeriodByRate(rates, 'joan', {
      startDate: '2027-01-04',
      endDate: '2027-01-10',
    });

    expect(parts).toEqual([
      { period: { startDate: '2027-01-04', endDate: '2027-01-04' }, rate: undefined },
      { period: { startDate: '2027-01-05', endDate: '2027-01-06' }, rate: firstDefault },
      { period: { startDate: '2027-01-07', endDate: '2027-01-10' }, rate: ownRate },
    ]);
  });
});

describe('getRateStatus', () => {
  it.each([
    ['upcoming', '2027-01-04'],
    ['current', '2027-01-08'],
    ['replaced', '2027-01-09'],
  ])('returns %s on %s', (expectedStatus, today) => {
    expect(getRateStatus(firstDefault, rates, today)).toBe(expectedStatus);
  });
});
