import { range } from 'es-toolkit';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { buildChargeRate, buildLine, buildPayRate, SAMPLE_WEEK } from '@/dev/fixtures/payBuilders';

import type { ExportFile } from '../exportFile';
import { toInvoiceRow, toPayrollRow, type InvoiceRow, type PayrollRow } from '../exportRows';
import { listInvoiceFiles } from '../invoiceFiles';
import { buildInvoices } from '../invoices';
import { DEFAULT_INVOICE_SETTINGS } from '../invoiceSettings';
import type { NamedPerson } from '../payExport';
import { listPayrollFiles } from '../payrollFiles';

const TIME_ZONE = 'Europe/London';
const REQUEST = {
  id: 'export',
  period: SAMPLE_WEEK,
  invoiceDate: '2024-10-28',
  settings: DEFAULT_INVOICE_SETTINGS,
};

function parseFile(file: ExportFile | undefined): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(file?.buildText() ?? '', {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  }).data;
}

function buildPayrollFiles(row: PayrollRow, name = 'Amy Khan'): ExportFile[] {
  const names = { staff: [{ id: 'carer', name }], clients: [{ id: 'client', name }] };
  return listPayrollFiles(REQUEST, {
    rows: [row],
    names,
    reasonsByAdjustmentId: { [row.id]: name },
  });
}

function buildInvoiceFiles(rows: InvoiceRow[], clients: NamedPerson[]): ExportFile[] {
  return listInvoiceFiles(REQUEST, buildInvoices(rows, clients, REQUEST.settings));
}

describe.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['=SUM(A1)\n+1', "'=SUM(A1)\n+1"],
  ['+44 113', "'+44 113"],
  ['-2+3', "'-2+3"],
  ['@home', "'@home"],
  ["O'Neill, Zoë", "O'Neill, Zoë"],
  ['Margaret "Peggy"\nEllis', 'Margaret "Peggy"\nEllis'],
])('the text %j', (text, expectedCell) => {
  it('is one text cell in the payroll files', () => {
    const files = buildPayrollFiles(toPayrollRow(buildLine(), buildPayRate(), TIME_ZONE), text);

    expect(files.map(parseFile)).toMatchObject([
      [{ Carer: expectedCell }],
      [{ Carer: expectedCell, Client: expectedCell, Reason: expectedCell }],
    ]);
  });

  it('is one text cell in the invoice files', () => {
    const files = buildInvoiceFiles(
      [toInvoiceRow(buildLine(), buildChargeRate(), TIME_ZONE)],
      [{ id: 'client', name: text }],
    );

    expect(files.map(parseFile)).toMatchObject([
      [{ '*ContactName': expectedCell }],
      [{ Client: expectedCell }],
    ]);
  });
});

describe('listPayrollFiles', () => {
  it('keeps a negative amount numeric', () => {
    const row = toPayrollRow(
      buildLine({ workedMinutes: -60 }),
      buildPayRate({ carePencePerHour: 1250 }),
      TIME_ZONE,
    );

    const [carerFile] = buildPayrollFiles(row);

    expect(parseFile(carerFile)).toMatchObject([{ 'Care minutes': '-60', 'Total pay': '-12.50' }]);
  });

  it('gives minutes but no amount for a line without a rate', () => {
    const [carerFile] = buildPayrollFiles(toPayrollRow(buildLine(), undefined, TIME_ZONE));

    expect(parseFile(carerFile)).toMatchObject([
      { 'Care minutes': '45', 'Total pay': '', 'Lines without a rate': '1' },
    ]);
  });
});

describe('listInvoiceFiles', () => {
  it('starts a new Xero file before an invoice that would pass 500 lines', () => {
    const rates = ['2024-10-21', '2024-10-22', '2024-10-23'].map((effectiveFrom) =>
      buildChargeRate({ effectiveFrom }),
    );
    const clients = range(170).map((index) => ({ id: `client-${index}`, name: `Client ${index}` }));
    const rows = clients.flatMap(({ id }) =>
      rates.map((rate) => toInvoiceRow(buildLine({ clientId: id }), rate, TIME_ZONE)),
    );

    const [firstFile, secondFile] = buildInvoiceFiles(rows, clients);

    expect([parseFile(firstFile).length, parseFile(secondFile).length]).toEqual([166 * 3, 4 * 3]);
  });
});
