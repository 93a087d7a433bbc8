import { compact, isEqual, mapValues } from 'es-toolkit';

import { MAX_ROW_COUNT } from '@/src/domain/imports/importFile';
import { formatCount } from '@/src/domain/text/format';

import { createFileRefusal } from './fileRefusal';
import { findHeader, getColumnLetter, type Columns, type Header } from './header';
import { readSheets, type Sheet, type SpreadsheetFile } from './readSheets';

const EMPTY_VALUE_PATTERN = /^([-–—]+|n\/a|null|none)$/i;

export interface TableRow<Key extends string> {
  rowNumber: number;
  /** The text of each column. It is empty if the file lacks the column. */
  cells: Record<Key, string>;
  /** A CSV value beyond the last heading, which shows that an unquoted delimiter split a cell. */
  surplusCell?: { column: string; text: string };
}

export interface Table<Key extends string> {
  rows: TableRow<Key>[];
  /** The name of each column in an error: "Column C · Mobile". */
  columnLabels: Record<Key, string>;
  notices: string[];
}

/** Returns the non-empty rows under the header of `file`. Throws a refusal if it cannot be read. */
export async function readTable<Key extends string>(
  file: SpreadsheetFile,
  columns: Columns<Key>,
): Promise<Table<Key>> {
  const sheets = await readSheets(file);
  const header = findHeader(sheets, columns);
  assertBalancedQuotes(header.sheet);

  const dataRows = header.sheet.rows
    .map((values, index) => ({ rowNumber: index + 1, values: values.map(cleanCellText) }))
    .slice(header.rowIndex + 1)
    .filter(({ values }) => values.some(Boolean) && !isEqual(values, header.headings));
  assertRowCount(dataRows.length);

  const columnIndexes = mapValues(columns, (_, key) => header.columnIndexesByKey.get(key));
  return {
    rows: dataRows.map(({ rowNumber, values }) => ({
      rowNumber,
      cells: mapValues(columnIndexes, (index) =>
        index === undefined ? '' : (values[index] ?? ''),
      ),
      surplusCell: findSurplusCell(values, header),
    })),
    columnLabels: mapValues(columnIndexes, (index, key) =>
      index === undefined
        ? `${columns[key].heading} column`
        : `Column ${getColumnLetter(index)} · ${header.headings[index] ?? ''}`,
    ),
    notices: compact([
      describeUnreadSheets(sheets, header),
      describeUnreadColumns(
        dataRows.map((row) => row.values),
        header,
      ),
    ]),
  };
}

/** Removes invisible characters, and the `'0113` and `="0113"` forms that keep a leading zero. */
function cleanCellText(text: string): string {
  const cleanText = text
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^'(?=[\d+])/, '')
    .replace(/^="(.*)"$/, '$1');
  return EMPTY_VALUE_PATTERN.test(cleanText) ? '' : cleanText;
}

function findSurplusCell(values: string[], { sheet, headings }: Header) {
  const lastIndex = values.findLastIndex(Boolean);
  if (sheet.name !== null || lastIndex < headings.length) return undefined;
  return { column: `Column ${getColumnLetter(lastIndex)}`, text: values[lastIndex] ?? '' };
}

function assertBalancedQuotes({ malformedRowIndex }: Sheet): void {
  if (malformedRowIndex === undefined) return;
  throw createFileRefusal(
    `The row at index ${malformedRowIndex} has an unbalanced quotation mark`,
    `Row ${malformedRowIndex + 1} has a stray quotation mark ("), so the rows after it can’t be told apart. Remove it and choose the file again.`,
  );
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw createFileRefusal(
      'The file has no data rows',
      'This file has headings but nothing under them. Fill it in, save it and choose it again.',
    );
  }
  if (rowCount > MAX_ROW_COUNT) {
    throw createFileRefusal(
      `rowCount must be at most ${MAX_ROW_COUNT}, received ${rowCount}`,
      `This file has ${formatCount(rowCount, 'row')}. Split it into files of up to ${formatCount(MAX_ROW_COUNT, 'row')}.`,
    );
  }
}

function describeUnreadSheets(sheets: readonly Sheet[], { sheet }: Header): string | null {
  const hasOtherData = sheets.some((other) => other !== sheet && other.rows.length > 0);
  return sheet.name !== null && hasOtherData ? `Only the sheet “${sheet.name}” was read.` : null;
}

function describeUnreadColumns(rows: readonly string[][], header: Header): string | null {
  const readIndexes = new Set(header.columnIndexesByKey.values());
  const unreadHeadings = header.headings
    .map((heading, index) => (heading ? `“${heading}”` : `column ${getColumnLetter(index)}`))
    .filter((_, index) => !readIndexes.has(index) && rows.some((values) => values[index]));
  if (unreadHeadings.length === 0) return null;
  return `Left out: ${unreadHeadings.join(', ')}. To import a column, give it a heading from the template.`;
}
