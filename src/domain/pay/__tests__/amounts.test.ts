import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildLine, buildPayRate } from '@/dev/fixtures/payBuilders';

import { calculatePay } from '../amounts';

describe('calculatePay', () => {
  it('rounds half a penny up', () => {
    const pay = calculatePay(
      buildLine({ workedMinutes: 45 }),
      buildPayRate({ carePencePerHour: 1250 }),
    );

    expect(pay.totalPence).toBe(938);
  });

  it('rounds the total once, not each of 20.4p care, 20.4p travel and 0.42p mileage', () => {
    const line = buildLine({ workedMinutes: 1, travelMinutes: 1, travelMeters: 15 });

    const pay = calculatePay(
      line,
      buildPayRate({ carePencePerHour: 1224, travelPencePerHour: 1224, carPencePerMile: 45 }),
    );

    expect(pay.totalPence).toBe(41);
  });

  it.each([
    ['car', 450],
    ['bicycle', 200],
    ['walking', 0],
  ] as const)('pays 10 miles by %s as %i pence', (travelMode, expectedPence) => {
    const line = buildLine({ workedMinutes: 0, travelMeters: 16_093, travelMode });

    const pay = calculatePay(line, buildPayRate({ carPencePerMile: 45, bicyclePencePerMile: 20 }));

    expect(pay.totalPence).toBe(expectedPence);
  });

  it('exactly reverses a payment with an equal deduction', async () => {
    const quantitiesArbitrary = fc.record({
      workedMinutes: fc.nat(600),
      travelMinutes: fc.nat(60),
      travelMeters: fc.constantFrom(0, 2891),
    });
    const property = fc.property(quantitiesArbitrary, (quantities) => {
      const payment = calculatePay(buildLine(quantities), buildPayRate());
      const deduction = calculatePay(
        buildLine(mapValues(quantities, (value) => -value)),
        buildPayRate(),
      );

      expect(payment.totalPence + deduction.totalPence).toBe(0);
    });

    await fc.assert(property, { seed: 1 });
  });
});
