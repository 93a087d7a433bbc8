import { describe, expect, it } from 'vitest';

import { buildClient } from '@/dev/fixtures/builders';
import { buildChargeRate, buildLine, SAMPLE_WEEK } from '@/dev/fixtures/payBuilders';

import { buildClientSummary } from '../clientSummary';

describe('buildClientSummary', () => {
  const client = buildClient();
  const rate = buildChargeRate({ pencePerHour: 3000, basis: 'actual' });
  const lineTotals = {
    visitCount: 1,
    plannedMinutes: 60,
    workedMinutes: 60,
    travelMinutes: 0,
    travelMeters: 0,
  };
  const totals = { client, ratePeriods: [{ period: SAMPLE_WEEK, rate, lineTotals }] };
  const adjustment = buildLine({
    clientId: client.id,
    date: SAMPLE_WEEK.endDate,
    workedMinutes: 10,
  });

  it('charges for an adjustment without counting it as a visit', () => {
    const summary = buildClientSummary(totals, [adjustment]);

    expect(summary).toMatchObject({ visitCount: 1, chargedMinutes: 70, amountPence: 3500 });
  });

  it.each([{ isChargeable: false }, { clientId: 'other' }, { date: '2020-01-01' }])(
    'ignores an adjustment with %j',
    (overrides) => {
      const summary = buildClientSummary(totals, [{ ...adjustment, ...overrides }]);

      expect(summary.amountPence).toBe(3000);
    },
  );
});
