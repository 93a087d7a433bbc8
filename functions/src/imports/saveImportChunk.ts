import { uniqBy } from 'es-toolkit';

import { CLIENTS } from '@/src/domain/clients/client';
import { SAVE_IMPORT_CHUNK } from '@/src/domain/imports/importCallables';
import type { ImportRecord } from '@/src/domain/imports/importPreview';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { STAFF } from '@/src/domain/staff/staff';

import { createManagerCallable } from '../shared/callable';
import type { ManagerContext } from '../shared/context';
import {
  writeClientRecords,
  writeStaffRecords,
  writeVisitRecords,
  type RecordWriter,
} from './writeRecords';

export const saveImportChunk = createManagerCallable(SAVE_IMPORT_CHUNK, async (input, context) => {
  const records = uniqBy(input.records, (record) => record.details.id);
  const staff = records.filter((record) => record.kind === 'staff');
  const clients = records.filter((record) => record.kind === 'clients');
  const visits = records.filter((record) => record.kind === 'visits');
  return {
    savedIds: [
      ...(await saveRecords(context, STAFF, staff, writeStaffRecords)),
      ...(await saveRecords(context, CLIENTS, clients, writeClientRecords)),
      ...(await saveRecords(context, VISIT_SERIES, visits, writeVisitRecords)),
    ],
  };
});

/** Returns the ids of the `records` that exist afterwards. It never overwrites a document. */
async function saveRecords<Item extends ImportRecord>(
  context: ManagerContext,
  definition: CollectionDefinition<unknown>,
  records: readonly Item[],
  writeRecords: RecordWriter<Item>,
): Promise<string[]> {
  if (records.length === 0) return [];
  const collection = context.database.getCollection(definition);
  const references = records.map(({ details }) => collection.doc(details.id));

  return context.database.firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...references);
    const existingIds = snapshots.filter(({ exists }) => exists).map(({ id }) => id);
    const missingRecords = records.filter(({ details }) => !existingIds.includes(details.id));
    if (missingRecords.length === 0) return existingIds;

    const writtenRecords = await writeRecords(transaction, context, missingRecords);
    return [...existingIds, ...writtenRecords.map(({ details }) => details.id)];
  });
}
