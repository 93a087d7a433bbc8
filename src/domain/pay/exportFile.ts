import { memoize } from 'es-toolkit/function/memoize';
import Papa from 'papaparse';

import type { Period } from './period';

/** Without it, Excel does not read a CSV file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern escapes negative amounts, and misses a formula with a line break. */
const FORMULA_PATTERN = /^(?!-[\d.]+$)[=+\-@\t\r]/;

export type CsvRow = (string | number)[];

export interface ExportFile {
  name: string;
  title: string;
  description: string;
  /** A function, so that only the file that is shared is built. */
  buildText: () => string;
}

/** Prefixes an apostrophe to each cell that a spreadsheet would evaluate. */
export function buildCsv(rows: CsvRow[]): string {
  // Most cells of a large file repeat, so each distinct value is escaped once.
  const escapeCell = memoize((cell: CsvRow[number]) =>
    Papa.unparse([[cell]], { escapeFormulae: FORMULA_PATTERN }),
  );
  return rows.map((row) => row.map(escapeCell).join(',')).join('\r\n');
}

export function buildSpreadsheetCsv(rows: CsvRow[]): string {
  return BYTE_ORDER_MARK + buildCsv(rows);
}

/** The start of `id` distinguishes two exports of one period. */
export function formatFileName(
  prefix: string,
  { id, period }: { id: string; period: Period },
): string {
  return `${prefix}-${period.startDate}-to-${period.endDate}-${id.slice(0, 4)}.csv`;
}
