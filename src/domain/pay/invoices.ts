import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { formatCount } from '../text/format';
import { formatDuration } from '../time/format';
import { calculateChargePence } from './amounts';
import { sortRows, type InvoiceRow } from './exportRows';
import { formatInvoiceNumber, type InvoiceSettings } from './invoiceSettings';
import { formatDecimalPounds } from './money';
import type { NamedPerson } from './payExport';
import { formatPeriodWithYear } from './period';

interface InvoiceLine {
  description: string;
  amountPence: number;
}

export interface Invoice {
  number: string;
  clientName: string;
  rows: InvoiceRow[];
  /** One line for the visits at each rate, and one for the adjustments at each rate. */
  lines: InvoiceLine[];
}

/** Returns one invoice for each of `clients`, numbered in their order. */
export function buildInvoices(
  rows: readonly InvoiceRow[],
  clients: readonly NamedPerson[],
  settings: InvoiceSettings,
): Invoice[] {
  const rowsByClientId = groupBy(rows, (row) => row.clientId ?? '');
  return clients.map((client, index) => {
    const clientRows = sortRows(rowsByClientId[client.id] ?? []);
    const rowsByLine = groupBy(clientRows, (row) => `${row.kind} ${row.rateId}`);
    return {
      number: formatInvoiceNumber(settings, index),
      clientName: client.name,
      rows: clientRows,
      lines: Object.values(rowsByLine).map(toInvoiceLine),
    };
  });
}

export function sumInvoicePence(invoices: readonly Invoice[]): number {
  return sumBy(
    invoices.flatMap((invoice) => invoice.lines),
    (line) => line.amountPence,
  );
}

/** `rows` are in date order, and share their kind and rate. */
function toInvoiceLine(rows: InvoiceRow[]): InvoiceLine {
  const [firstRow] = rows;
  const lastRow = rows[rows.length - 1];
  if (!firstRow || !lastRow) throw new RangeError('rows must not be empty');

  const { kind, basis, pencePerHour } = firstRow;
  const minutes = sumBy(rows, (row) => row.chargedMinutes);
  // The description is ASCII, so it survives whichever encoding the importer assumes.
  const dates = formatPeriodWithYear({ startDate: firstRow.date, endDate: lastRow.date }).replace(
    '–',
    ' to ',
  );
  const duration = `${minutes < 0 ? 'less ' : ''}${formatDuration(Math.abs(minutes))}`;
  return {
    description: `Home care ${dates}: ${formatCount(rows.length, kind)}, ${duration} ${basis} time at ${formatDecimalPounds(pencePerHour)} an hour`,
    amountPence: calculateChargePence(minutes, pencePerHour),
  };
}
