/**
 * Fails if a query that ran on the emulator needs an index that firestore.indexes.json lacks.
 * The emulator enforces no indexes, so `npm test` runs this last.
 */
import { retry } from 'es-toolkit';

import { EMULATOR_HOST, EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '@/dev/emulators';

import indexFile from '../firestore.indexes.json';
import { findMissingIndexes, indexFileSchema, indexUsageSchema } from './indexes/compareIndexes';
import { reportFailure } from './reportFailure';

const PROJECT_PATH = `projects/${EMULATOR_PROJECT_ID}`;
const USAGE_URL = `http://${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1/${PROJECT_PATH}:indexUsage?database=${PROJECT_PATH}/databases/(default)`;

async function checkIndexes(): Promise<void> {
  // The request can fail in the seconds after the browser tests close their connections.
  const response = await retry(() => fetch(USAGE_URL), { retries: 20, delay: 3000 });
  const neededIndexes = indexUsageSchema.parse(await response.json());
  if (neededIndexes.length === 0)
    throw new Error('The emulator has run no queries. Run the tests first.');

  const missingIndexes = findMissingIndexes(neededIndexes, indexFileSchema.parse(indexFile));
  if (missingIndexes.length > 0) {
    const lines = missingIndexes.map((index) => JSON.stringify(index));
    throw new Error(`Add these indexes to firestore.indexes.json:\n${lines.join(',\n')}`);
  }
  console.log(
    `firestore.indexes.json has all ${neededIndexes.length} indexes that the queries needed.`,
  );
}

checkIndexes().catch(reportFailure);
