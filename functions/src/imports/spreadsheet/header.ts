import { maxBy } from 'es-toolkit';

import { normaliseText } from '@/src/domain/text/search';

import { createFileRefusal } from './fileRefusal';
import type { Sheet } from './readSheets';

const MAX_HEADER_ROW_NUMBER = 30;

interface Column<Key extends string = string> {
  heading: string;
  /** Other headings, best first. If a file has several of them, only the best is read. */
  aliases: string[];
  isRequired?: boolean;
  /** A column that a file may have instead of this required one. */
  alternativeKey?: Key;
}
export type Columns<Key extends string> = Record<Key, Column<NoInfer<Key>>>;

export interface Header {
  sheet: Sheet;
  rowIndex: number;
  headings: string[];
  columnIndexesByKey: Map<string, number>;
}

export function defineColumns<Key extends string>(columns: Columns<Key>): Columns<Key> {
  return columns;
}

/** Returns "A" for index 0 and "AA" for index 26. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

/** Returns the row of `sheets` that names the most of `columns`. Throws if it is not usable. */
export function findHeader(sheets: readonly Sheet[], columns: Record<string, Column>): Header {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.slice(0, MAX_HEADER_ROW_NUMBER).map((cells, rowIndex) => ({
      sheet,
      rowIndex,
      headings: cells.map((cell) => cell.trim()),
      columnIndexesByKey: matchHeadings(cells, columns),
    })),
  );
  const completeHeaders = candidates.filter(
    (header) => getMissingHeadings(header, columns).length === 0,
  );
  const header = maxBy(
    completeHeaders.length > 0 ? completeHeaders : candidates,
    (candidate) => candidate.columnIndexesByKey.size,
  );
  if (!header) {
    throw createFileRefusal('The file has no rows', 'This file is empty. Choose another one.');
  }

  assertRequiredColumns(header, columns);
  assertUniqueHeadings(header);
  return header;
}

/** Gives "Tel. No.", "phone_number" and "Phone (optional)" the same key. */
function toHeadingKey(heading: string): string {
  return normaliseText(
    heading.replace(/\((optional|required|[dmyh/:-]+|mins?|minutes|s)\)|['’]s\b/gi, ''),
  )
    .replace(/telephone|\btel\b/, 'phone')
    .replace(/ no$/, 'number')
    .replaceAll(' ', '')
    .replace(/(?<=phone|mobile)number$/, '');
}

function matchHeadings(headings: string[], columns: Record<string, Column>): Map<string, number> {
  const headingKeys = headings.map(toHeadingKey);
  const columnIndexesByKey = new Map<string, number>();
  for (const [key, { heading, aliases }] of Object.entries(columns)) {
    const columnIndex = [heading, ...aliases]
      .map((alias) => headingKeys.indexOf(toHeadingKey(alias)))
      .find((index) => index >= 0);
    if (columnIndex !== undefined) columnIndexesByKey.set(key, columnIndex);
  }
  return columnIndexesByKey;
}

function getMissingHeadings(header: Header, columns: Record<string, Column>): string[] {
  const hasColumn = (key: string) => header.columnIndexesByKey.has(key);
  return Object.entries(columns)
    .filter(([, column]) => column.isRequired)
    .filter(([key, { alternativeKey = key }]) => !hasColumn(key) && !hasColumn(alternativeKey))
    .map(([, column]) => column.heading);
}

function assertRequiredColumns(header: Header, columns: Record<string, Column>): void {
  const missingHeadings = getMissingHeadings(header, columns).map((heading) => `“${heading}”`);
  if (missingHeadings.length === 0) return;

  const headingList = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(missingHeadings);
  throw createFileRefusal(
    `The header lacks ${missingHeadings.join()}`,
    `No column in this file is headed ${headingList}. Check that it’s the right file, then add or rename the headings.`,
  );
}

function assertUniqueHeadings({ headings, columnIndexesByKey }: Header): void {
  const headingKeys = headings.map(toHeadingKey);
  for (const [key, firstIndex] of columnIndexesByKey) {
    const heading = headings[firstIndex] ?? '';
    const lastIndex = headingKeys.lastIndexOf(toHeadingKey(heading));
    if (lastIndex !== firstIndex) {
      throw createFileRefusal(
        `Columns ${firstIndex} and ${lastIndex} both match ${key}`,
        `Columns ${getColumnLetter(firstIndex)} and ${getColumnLetter(lastIndex)} are both headed “${heading}”. Rename or remove one of them.`,
      );
    }
  }
}
