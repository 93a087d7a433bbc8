import { formatCount } from '../text/format';
import { addLocalDays, formatLocalDate } from '../time/zonedTime';
import { buildCsv, buildSpreadsheetCsv, formatFileName, type ExportFile } from './exportFile';
import { ROW_KIND_LABELS } from './exportRows';
import type { Invoice } from './invoices';
import { formatDecimalPounds } from './money';
import type { InvoiceRequest } from './payExport';
import { CHARGE_BASIS_LABELS } from './rates';

const MAX_XERO_LINE_COUNT = 500;

/** The columns of Xero's sales invoice template. An asterisk marks a required one. */
const XERO_COLUMNS = [
  '*ContactName',
  'EmailAddress',
  'POAddressLine1',
  'POAddressLine2',
  'POAddressLine3',
  'POAddressLine4',
  'POCity',
  'PORegion',
  'POPostalCode',
  'POCountry',
  '*InvoiceNumber',
  'Reference',
  '*InvoiceDate',
  '*DueDate',
  'Total',
  'InventoryItemCode',
  '*Description',
  '*Quantity',
  '*UnitAmount',
  'Discount',
  '*AccountCode',
  '*TaxType',
  'TaxAmount',
  'TrackingName1',
  'TrackingOption1',
  'TrackingName2',
  'TrackingOption2',
  'Currency',
  'BrandingTheme',
] as const;
type XeroRecord = Partial<Record<(typeof XERO_COLUMNS)[number], string>>;

const STATEMENT_COLUMNS = [
  'Invoice',
  'Client',
  'Date',
  'Type',
  'Arrived',
  'Left',
  'Charged on',
  'Minutes charged',
  'Hourly charge',
];

export function listInvoiceFiles(
  request: InvoiceRequest,
  invoices: readonly Invoice[],
): ExportFile[] {
  const batches = splitIntoBatches(invoices);
  const xeroFiles = batches.map((batch, index) => ({
    name: formatFileName(
      batches.length > 1 ? `xero-invoices-part-${index + 1}` : 'xero-invoices',
      request,
    ),
    title: batches.length > 1 ? `Xero import ${index + 1} of ${batches.length}` : 'Xero import',
    description: formatCount(batch.length, 'invoice'),
    buildText: () => buildXeroCsv(request, batch),
  }));
  const statementFile = {
    name: formatFileName('invoiced-visits', request),
    title: 'Every visit',
    description: 'What each invoice covers',
    buildText: () => buildStatementCsv(invoices),
  };
  return [...xeroFiles, statementFile];
}

/** Never splits an invoice, because Xero needs each imported number to be unused. */
function splitIntoBatches(invoices: readonly Invoice[]): Invoice[][] {
  const batches: Invoice[][] = [];
  let lineCount = 0;
  for (const invoice of invoices) {
    const batch = batches[batches.length - 1];
    if (batch && lineCount + invoice.lines.length <= MAX_XERO_LINE_COUNT) {
      batch.push(invoice);
      lineCount += invoice.lines.length;
    } else {
      batches.push([invoice]);
      lineCount = invoice.lines.length;
    }
  }
  return batches;
}

function buildXeroCsv(
  { invoiceDate, settings }: InvoiceRequest,
  invoices: readonly Invoice[],
): string {
  const dueDate = addLocalDays(invoiceDate, settings.paymentTermDays);
  const records = invoices.flatMap((invoice) =>
    invoice.lines.map((line): XeroRecord => ({
      '*ContactName': invoice.clientName,
      '*InvoiceNumber': invoice.number,
      '*InvoiceDate': formatLocalDate(invoiceDate, 'dd/MM/yyyy'),
      '*DueDate': formatLocalDate(dueDate, 'dd/MM/yyyy'),
      '*Description': line.description,
      // Xero multiplies these two. Most durations have no exact decimal value in hours.
      '*Quantity': '1',
      '*UnitAmount': formatDecimalPounds(line.amountPence),
      '*AccountCode': settings.accountCode,
      '*TaxType': settings.taxType,
    })),
  );
  return buildCsv([
    [...XERO_COLUMNS],
    ...records.map((record) => XERO_COLUMNS.map((column) => record[column] ?? '')),
  ]);
}

function buildStatementCsv(invoices: readonly Invoice[]): string {
  const csvRows = invoices.flatMap(({ number, clientName, rows }) =>
    rows.map((row) => [
      number,
      clientName,
      row.date,
      ROW_KIND_LABELS[row.kind],
      row.arrivalTime,
      row.departureTime,
      CHARGE_BASIS_LABELS[row.basis],
      row.chargedMinutes,
      formatDecimalPounds(row.pencePerHour),
    ]),
  );
  return buildSpreadsheetCsv([STATEMENT_COLUMNS, ...csvRows]);
}
