import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import Papa from 'papaparse';

import {
  parseHeaderRow,
  parsePostcodeRow,
  type ColumnIndexes,
  type PostcodeRow,
} from './postcodeRow';

/** Title rows may precede the header row. */
const MAX_HEADER_ROW_NUMBER = 10;
const MISSING_HEADER_MESSAGE =
  'expected UTF-8 CSV with a header row of postcode, lat and lng (or pcds, lat and long)';

function openTextStream(filePath: string): Readable {
  const fileStream = createReadStream(filePath);
  if (!/\.gz$/i.test(filePath)) return fileStream.setEncoding('utf8');

  const gunzip = createGunzip();
  fileStream.on('error', (error) => gunzip.destroy(error));
  return fileStream.pipe(gunzip).setEncoding('utf8');
}

/**
 * Streams a `.csv` or `.csv.gz` file and calls `onRow` for each data row. If a row is invalid or
 * `onRow` throws, it rejects with the file path and the row number.
 */
export function readPostcodeFile(
  filePath: string,
  onRow: (row: PostcodeRow) => void,
): Promise<void> {
  let columns: ColumnIndexes | null = null;
  let headerCellCount = 0;
  let rowNumber = 0;

  function handleCells(cells: string[]): void {
    rowNumber += 1;
    if (cells.every((cell) => cell.trim() === '')) return;

    if (columns === null) {
      if (rowNumber > MAX_HEADER_ROW_NUMBER) throw new Error(MISSING_HEADER_MESSAGE);
      columns = parseHeaderRow(cells);
      headerCellCount = cells.length;
    } else if (cells.length === headerCellCount) {
      onRow(parsePostcodeRow(cells, columns));
    } else {
      throw new Error(`expected ${headerCellCount} columns, received ${cells.length}`);
    }
  }

  const stream = openTextStream(filePath);
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(stream, {
      // Concatenated files can mix LF and CRLF. Cells are trimmed, which removes the CR.
      newline: '\n',
      chunk: ({ data }) => data.forEach(handleCells),
      complete() {
        if (columns === null) reject(new Error(`${filePath}: ${MISSING_HEADER_MESSAGE}`));
        else resolve();
      },
      error(error) {
        stream.destroy();
        reject(new Error(`${filePath}, row ${rowNumber}: ${error.message}`));
      },
    });
  });
}
