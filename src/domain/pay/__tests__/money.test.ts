import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatMoney, mileagePenceSchema, ratePenceSchema } from '../money';

describe('ratePenceSchema', () => {
  it.each([
    ['12.5', 1250],
    ['£12.50', 1250],
    ['12,50', 1250],
    [' £ 12 ', 1200],
    ['12.', 1200],
    ['.45', 45],
    ['45p', 45],
    ['0', 0],
    [1250, 1250],
  ])('reads %j as %i pence', (input, expectedPence) => {
    expect(ratePenceSchema.parse(input)).toBe(expectedPence);
  });

  it.each(['', '£', 'ten', '-5', '1,250', '12.505', '1e2', '500.01', 12.5])(
    'refuses %j',
    (input) => {
      expect(ratePenceSchema.safeParse(input).success).toBe(false);
    },
  );

  it('reads back every formatted rate', async () => {
    const property = fc.property(fc.integer({ min: 0, max: 50_000 }), (pence) => {
      expect(ratePenceSchema.parse(formatMoney(pence))).toBe(pence);
    });

    await fc.assert(property, { seed: 1 });
  });
});

describe('mileagePenceSchema', () => {
  it('reads blank text as 0', () => {
    expect(mileagePenceSchema.parse(' ')).toBe(0);
  });

  it('explains how to type pence when given 45', () => {
    expect(mileagePenceSchema.safeParse('45').error?.issues[0]?.message).toContain('type 0.45');
  });
});

describe('formatMoney', () => {
  it.each([
    [123_450, '£1,234.50'],
    [-300, '-£3.00'],
  ])('formats %i pence as %s', (pence, expectedText) => {
    expect(formatMoney(pence)).toBe(expectedText);
  });
});
