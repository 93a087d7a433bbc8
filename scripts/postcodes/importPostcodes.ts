import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { formatTableLine, getOutcodeFilePath } from '@/functions/src/geocoding/postcodeTable';
import type { Coordinates } from '@/src/domain/geo/coordinates';

import type { PostcodeRow } from './postcodeRow';
import { readPostcodeFile } from './readPostcodeFile';

/** The number of rows of each kind. Only `located` rows are imported. */
export type RowCounts = Record<PostcodeRow['kind'], number>;

/** Positions by outward code, then by postcode. */
type PostcodeTable = Map<string, Map<string, Coordinates>>;

async function listSourceFiles(sourcePath: string): Promise<string[]> {
  if (!(await stat(sourcePath)).isDirectory()) return [sourcePath];

  const fileNames = (await readdir(sourcePath)).filter((name) =>
    /^[^.].*\.csv(\.gz)?$/i.test(name),
  );
  if (fileNames.length === 0) throw new Error(`${sourcePath} contains no .csv or .csv.gz file`);
  return fileNames.map((name) => path.join(sourcePath, name));
}

function addPostcode(table: PostcodeTable, postcode: string, position: Coordinates): void {
  const outcode = postcode.slice(0, postcode.indexOf(' '));
  const positions = table.get(outcode) ?? new Map<string, Coordinates>();
  const existing = positions.get(postcode);
  if (existing && (existing.lat !== position.lat || existing.lng !== position.lng)) {
    throw new Error(`${postcode} is already listed with different coordinates`);
  }
  positions.set(postcode, position);
  table.set(outcode, positions);
}

async function writeTable(table: PostcodeTable, directory: string): Promise<void> {
  await mkdir(directory);
  for (const [outcode, positions] of table) {
    const lines = [...positions].map(([postcode, position]) => formatTableLine(postcode, position));
    await writeFile(getOutcodeFilePath(directory, outcode), lines.join('\n'));
  }
}

/** Writes `table` beside `tableDirectory`, and swaps it in only when it is complete. */
async function replaceTable(table: PostcodeTable, tableDirectory: string): Promise<void> {
  await mkdir(path.dirname(tableDirectory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${tableDirectory}-staging-`);
  try {
    const newDirectory = path.join(stagingDirectory, 'new');
    await writeTable(table, newDirectory);
    if (existsSync(tableDirectory))
      await rename(tableDirectory, path.join(stagingDirectory, 'old'));
    await rename(newDirectory, tableDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}

/**
 * Replaces the table in `tableDirectory` with the postcodes in `sourcePath`, a CSV file or a
 * directory of them. If any row is invalid, it rejects and leaves the existing table unchanged.
 */
export async function importPostcodes(
  sourcePath: string,
  tableDirectory: string,
): Promise<RowCounts> {
  const table: PostcodeTable = new Map();
  const rowCounts: RowCounts = { located: 0, terminated: 0, unlocated: 0 };

  for (const filePath of await listSourceFiles(sourcePath)) {
    await readPostcodeFile(filePath, (row) => {
      rowCounts[row.kind] += 1;
      if (row.kind === 'located') addPostcode(table, row.postcode, row.position);
    });
  }
  if (table.size === 0) throw new Error(`${sourcePath} has no current postcode with coordinates`);

  await replaceTable(table, tableDirectory);
  return rowCounts;
}
