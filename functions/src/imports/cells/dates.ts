import { formatISO, isValid, parse } from 'date-fns';
import * as z from 'zod';

import type { LocalDate } from '@/src/domain/schema/fields';

import { createFileRefusal } from '../spreadsheet/fileRefusal';
import type { TableRow } from '../spreadsheet/readTable';
import { createCellSchema } from './cellSchema';

const MIN_YEAR = 1900;
const DATE_FORMATS = [
  ...['d M', 'd MMMM', 'MMMM d'].flatMap((format) => [`${format} yyyy`, `${format} yy`]),
  'yyyy M d',
  'yyyyMMdd',
];
const MONTH_FIRST_FORMATS = ['M d yyyy', 'M d yy'];
/** 10339 is ambiguous: Excel's number for 21 April 1928, or 01/03/39 without its slashes. */
const SERIAL_DATE_PATTERN = /^\d{5}$/;
const SERIAL_DATE_MESSAGE =
  'This date was saved as a number. Format the column as Date and save the file again';

/** Reduces "Mon, 25th Sept. 1939 00:00" to "25 sep 1939". */
function toDateWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[t ]\d{1,2}:\d{2}.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(?<=\d)(st|nd|rd|th)( of)?/, '')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./–-]+/g, ' ')
    .trim();
}

function parseDate(text: string, formats: string[], referenceDate: Date): LocalDate | undefined {
  const words = toDateWords(text);
  // date-fns accepts fewer digits than a format has, so it would read 200345 as 5 April 2003.
  if (/^\d{0,7}$/.test(words)) return undefined;

  for (const format of formats) {
    const date = parse(words, format, referenceDate);
    if (isValid(date) && date.getFullYear() >= MIN_YEAR) {
      return formatISO(date, { representation: 'date' });
    }
  }
  return undefined;
}

/** An empty cell gives null. A two-digit year is read as within 50 years of `referenceDate`. */
export function createDateCellSchema(referenceDate: Date) {
  const dateSchema = createCellSchema(
    (text) => (text === '' ? null : parseDate(text, DATE_FORMATS, referenceDate)),
    `Enter a real date with the day first, such as 25/03/${referenceDate.getFullYear()}`,
  );
  return z
    .string()
    .refine((text) => !SERIAL_DATE_PATTERN.test(text), SERIAL_DATE_MESSAGE)
    .pipe(dateSchema);
}

/** Throws if a date is valid only with the month first, because 03/04 in that file is ambiguous. */
export function assertDayFirstDates<Key extends string>(
  rows: readonly TableRow<Key>[],
  key: Key,
): void {
  // The century has no effect on the order of the day and the month.
  const referenceDate = new Date(0);
  const monthFirstRow = rows.find(
    ({ cells }) =>
      !parseDate(cells[key], DATE_FORMATS, referenceDate) &&
      parseDate(cells[key], MONTH_FIRST_FORMATS, referenceDate),
  );
  if (!monthFirstRow) return;

  const { rowNumber, cells } = monthFirstRow;
  throw createFileRefusal(
    `${key} in row ${rowNumber} has the month first`,
    `Row ${rowNumber} has the date ${cells[key]}, with the month first, so other dates could be misread. Write every date as day/month/year.`,
  );
}
