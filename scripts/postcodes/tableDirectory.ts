import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { POSTCODE_TABLE_DIRECTORY } from '@/functions/src/geocoding/postcodeTable';

/** The directory that is uploaded with the functions. */
export const DEPLOYED_TABLE_DIRECTORY = path.resolve(
  __dirname,
  '../../functions',
  POSTCODE_TABLE_DIRECTORY,
);

/** Returns the number of outward codes in the table, or 0 if `tableDirectory` does not exist. */
export function countOutcodes(tableDirectory: string): number {
  if (!existsSync(tableDirectory)) return 0;
  return readdirSync(tableDirectory).filter((fileName) => fileName.endsWith('.csv')).length;
}
