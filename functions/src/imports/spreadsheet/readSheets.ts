import { millisecondsInMinute } from 'date-fns/constants';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';

import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '@/src/domain/imports/importFile';

import { createFileRefusal } from './fileRefusal';

const CSV_DELIMITERS = [',', ';', '\t', '|'];
const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
/** Excel stores a time without a date on day zero of its calendar, which is in 1899 or 1904. */
const LATEST_EXCEL_EPOCH_YEAR = 1904;

export interface SpreadsheetFile {
  name: string;
  bytes: Uint8Array;
}

export interface Sheet {
  /** Null for CSV. */
  name: string | null;
  /** Includes empty rows, so that an index gives the row number. */
  rows: string[][];
  /** The index of the first CSV row with an unbalanced quotation mark. */
  malformedRowIndex?: number;
}

/**
 * Returns each worksheet of a workbook, or one reading of a CSV file per delimiter. The headings
 * then select among them, because a title row defeats Papa Parse's delimiter detection.
 */
export async function readSheets({ name, bytes }: SpreadsheetFile): Promise<Sheet[]> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw createFileRefusal(`The file has ${bytes.length} bytes`, FILE_TOO_LARGE_MESSAGE);
  }
  if (WORKBOOK_NAME_PATTERN.test(name)) return readWorkbook(bytes);

  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  return CSV_DELIMITERS.map((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    return { name: null, rows: data, malformedRowIndex: errors[0]?.row };
  });
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileRefusal(
      'The file is not valid UTF-8',
      'This file isn’t saved as UTF-8 text, so names with accents would come out wrong. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx).',
    );
  }
}

async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const worksheets = await readXlsxFile(new Uint8Array(bytes).buffer);
    return worksheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) =>
        row.map((value) => (value instanceof Date ? formatDateCell(value) : String(value ?? ''))),
      ),
    }));
  } catch {
    throw createFileRefusal(
      'The file is not a valid .xlsx workbook',
      'This workbook can’t be opened. It may be in another format, damaged or locked. Save it as an Excel workbook (.xlsx) without a password.',
    );
  }
}

/** Returns `HH:mm`, `YYYY-MM-DD` or both. The UTC fields of `value` hold the wall-clock time. */
function formatDateCell(value: Date): string {
  // A time is stored as a fraction of a day, so 08:20 can arrive as 08:19:59.999.
  const minuteCount = Math.round(value.getTime() / millisecondsInMinute);
  const isoText = new Date(minuteCount * millisecondsInMinute).toISOString();
  const date = isoText.slice(0, 10);
  const time = isoText.slice(11, 16);

  if (value.getUTCFullYear() <= LATEST_EXCEL_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}
