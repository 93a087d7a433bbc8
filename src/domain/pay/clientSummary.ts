import { sumBy } from 'es-toolkit/math/sumBy';

import type { Client } from '../clients/client';
import { calculateChargePence, getChargedMinutes } from './amounts';
import { isInPeriod, type Period } from './period';
import type { ChargeRate } from './rates';
import { sumAdjustments } from './timesheetAdjustment';
import { hasWork, type TimesheetEntry, type Totals } from './timesheetEntry';

/** The totals of a client's chargeable timesheet lines under each of their rates. */
export interface ClientTotals {
  client: Client;
  ratePeriods: { period: Period; rate: ChargeRate | undefined; lineTotals: Totals }[];
}

export interface ClientSummary {
  client: Client;
  visitCount: number;
  /** Planned minutes stand in for the visits that have no rate. */
  chargedMinutes: number;
  /** Null if any visit has no rate. */
  amountPence: number | null;
}

/**
 * Rounds the same groups of entries as the lines of an invoice do, so the two amounts agree.
 * Ignores those of `adjustments` that are not chargeable to `client`.
 */
export function buildClientSummary(
  { client, ratePeriods }: ClientTotals,
  adjustments: readonly TimesheetEntry[],
): ClientSummary {
  const chargeableAdjustments = adjustments.filter(
    ({ clientId, isChargeable }) => clientId === client.id && isChargeable,
  );
  const invoiceLines = ratePeriods.flatMap(({ period, rate, lineTotals }) => {
    const periodAdjustments = chargeableAdjustments.filter(({ date }) => isInPeriod(date, period));
    return [lineTotals, sumAdjustments(periodAdjustments)].filter(hasWork).map((totals) => ({
      rate,
      visitCount: totals.visitCount,
      minutes: getChargedMinutes(totals, rate?.basis ?? 'planned'),
    }));
  });
  const amountPence = sumBy(invoiceLines, ({ minutes, rate }) =>
    calculateChargePence(minutes, rate?.pencePerHour ?? 0),
  );
  return {
    client,
    visitCount: sumBy(invoiceLines, (line) => line.visitCount),
    chargedMinutes: sumBy(invoiceLines, (line) => line.minutes),
    amountPence: invoiceLines.every((line) => line.rate) ? amountPence : null,
  };
}
