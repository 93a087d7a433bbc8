import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';
import { sumBy } from 'es-toolkit/math/sumBy';

import { METERS_PER_MILE, TRAVEL_MODE_LABELS } from '../geo/travel';
import { formatCount } from '../text/format';
import { buildSpreadsheetCsv, formatFileName, type CsvRow, type ExportFile } from './exportFile';
import { countVisits, ROW_KIND_LABELS, sortRows, type PayrollRow } from './exportRows';
import { formatDecimalPounds } from './money';
import type { ExportNames, PayExport } from './payExport';
import { sumQuantities, type Quantities } from './timesheetEntry';

interface PayrollContent {
  rows: PayrollRow[];
  names: ExportNames;
  reasonsByAdjustmentId: Record<string, string>;
}

interface Amounts {
  wagesPence: number;
  totalPence: number;
}

const QUANTITY_COLUMNS = ['Care minutes', 'Travel minutes', 'Miles'];
const AMOUNT_COLUMNS = ['Wages', 'Mileage pay', 'Total pay'];
const VISIT_COLUMNS = [
  'Carer',
  'Date',
  'Type',
  'Client',
  'Arrived',
  'Left',
  'Travel mode',
  ...QUANTITY_COLUMNS,
  'Care rate',
  'Travel rate',
  'Mileage rate',
  ...AMOUNT_COLUMNS,
  'Reason',
];
const CARER_COLUMNS = [
  'Carer',
  'Visits',
  ...QUANTITY_COLUMNS,
  ...AMOUNT_COLUMNS,
  'Lines without a rate',
];

/** A large month has half a million amounts, but only a few thousand different ones. */
const formatPounds = memoize(formatDecimalPounds);

export function listPayrollFiles(
  payExport: Pick<PayExport, 'id' | 'period'>,
  content: PayrollContent,
): ExportFile[] {
  return [
    {
      name: formatFileName('payroll-by-carer', payExport),
      title: 'Totals by carer',
      description: formatCount(content.names.staff.length, 'carer'),
      buildText: () => buildSpreadsheetCsv([CARER_COLUMNS, ...buildCarerRows(content)]),
    },
    {
      name: formatFileName('payroll-by-visit', payExport),
      title: 'Every visit',
      description: formatCount(content.rows.length, 'line'),
      buildText: () => buildSpreadsheetCsv([VISIT_COLUMNS, ...buildVisitRows(content)]),
    },
  ];
}

export function countUnpricedRows(rows: readonly PayrollRow[]): number {
  return rows.filter((row) => !row.pay).length;
}

function groupByCarer({ rows, names }: PayrollContent): { name: string; rows: PayrollRow[] }[] {
  const rowsByStaffId = groupBy(rows, (row) => row.staffId);
  return names.staff.map(({ id, name }) => ({ name, rows: rowsByStaffId[id] ?? [] }));
}

function buildCarerRows(content: PayrollContent): CsvRow[] {
  return groupByCarer(content).map(({ name, rows }) => [
    name,
    countVisits(rows),
    ...buildQuantityCells(sumQuantities(rows)),
    ...buildAmountCells(sumAmounts(rows)),
    countUnpricedRows(rows),
  ]);
}

function buildVisitRows(content: PayrollContent): CsvRow[] {
  const clientNames = new Map<string | null, string>(
    content.names.clients.map(({ id, name }) => [id, name]),
  );
  return groupByCarer(content).flatMap(({ name, rows }) =>
    sortRows(rows).map((row) => [
      name,
      row.date,
      ROW_KIND_LABELS[row.kind],
      clientNames.get(row.clientId) ?? '',
      row.arrivalTime,
      row.departureTime,
      TRAVEL_MODE_LABELS[row.travelMode],
      ...buildQuantityCells(row),
      ...buildRateCells(row),
      ...buildAmountCells(row.pay),
      content.reasonsByAdjustmentId[row.id] ?? '',
    ]),
  );
}

function buildQuantityCells({ workedMinutes, travelMinutes, travelMeters }: Quantities): CsvRow {
  return [workedMinutes, travelMinutes, (travelMeters / METERS_PER_MILE).toFixed(2)];
}

function buildRateCells({ pay }: PayrollRow): CsvRow {
  if (!pay) return ['', '', ''];
  return [pay.carePencePerHour, pay.travelPencePerHour, pay.pencePerMile].map(formatPounds);
}

function buildAmountCells(amounts: Amounts | null): CsvRow {
  if (!amounts) return ['', '', ''];
  const { wagesPence, totalPence } = amounts;
  return [wagesPence, totalPence - wagesPence, totalPence].map(formatPounds);
}

/** Returns null if none of `rows` has a rate. */
export function sumAmounts(rows: readonly PayrollRow[]): Amounts | null {
  const amounts = compact(rows.map((row) => row.pay));
  if (amounts.length === 0) return null;
  return {
    wagesPence: sumBy(amounts, (pay) => pay.wagesPence),
    totalPence: sumBy(amounts, (pay) => pay.totalPence),
  };
}
