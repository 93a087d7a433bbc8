/**
 * The table is a directory with one file per outward code ("LS8.csv") of `postcode,lat,lng` lines,
 * so a lookup reads about 15 kB and nothing is loaded at cold start.
 */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { toOutcode } from 'postcode';

import type { Coordinates } from '@/src/domain/geo/coordinates';

/** Relative to the functions package, which is the working directory of a running function. */
export const POSTCODE_TABLE_DIRECTORY = 'data/postcodes';

export function getOutcodeFilePath(tableDirectory: string, outcode: string): string {
  return path.join(tableDirectory, `${outcode}.csv`);
}

export function formatTableLine(postcode: string, { lat, lng }: Coordinates): string {
  return `${postcode},${lat},${lng}`;
}

/** Returns the position of a normalised `postcode`, or null if it or the table does not exist. */
export function lookUpPostcode(postcode: string, tableDirectory: string): Coordinates | null {
  const outcode = toOutcode(postcode);
  if (outcode === null) return null;
  const filePath = getOutcodeFilePath(tableDirectory, outcode);
  if (!existsSync(filePath)) return null;

  const linePrefix = `${postcode},`;
  const matchingLine = readFileSync(filePath, 'utf8')
    .split('\n')
    .find((line) => line.startsWith(linePrefix));
  if (matchingLine === undefined) return null;

  const [, lat, lng] = matchingLine.split(',');
  return { lat: Number(lat), lng: Number(lng) };
}
