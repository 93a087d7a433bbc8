import {
  toInvoiceRow,
  toPayrollRow,
  type ExportedEntry,
  type InvoiceRow,
  type PayrollRow,
} from '@/src/domain/pay/exportRows';
import type { ExportKind } from '@/src/domain/pay/payExport';
import { CHARGE_RATES, findRate, MAX_RATE_COUNT, PAY_RATES } from '@/src/domain/pay/rates';
import { formatDateWithYear } from '@/src/domain/time/format';

import type { OrgContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { getEntities } from '../shared/snapshots';

/** Applies the rate of each entry's date. A payroll row may have no rate; an invoice row must. */
export async function priceEntries(
  { database, organisation: { timeZone } }: OrgContext,
  kind: ExportKind,
  entries: readonly ExportedEntry[],
): Promise<PayrollRow[] | InvoiceRow[]> {
  if (kind === 'payroll') {
    const payRates = getEntities(
      await database.getCollection(PAY_RATES).limit(MAX_RATE_COUNT).get(),
    );
    return entries.map((entry) =>
      toPayrollRow(entry, findRate(payRates, entry.staffId, entry.date), timeZone),
    );
  }

  const chargeRates = getEntities(
    await database.getCollection(CHARGE_RATES).limit(MAX_RATE_COUNT).get(),
  );
  const invoiceRows = entries.map((entry) => {
    const rate = findRate(chargeRates, entry.clientId, entry.date);
    if (!rate) {
      throw createRefusal('failed-precondition', `No charge rate applies to entry ${entry.id}`, {
        userMessage: `A visit on ${formatDateWithYear(entry.date)} has no hourly charge. Set one for all clients from that day, then try again.`,
      });
    }
    return toInvoiceRow(entry, rate, timeZone);
  });
  return invoiceRows.filter((row) => row.chargedMinutes !== 0);
}
