import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { RecordOf, Table, TableName } from '@/src/domain/sync/records';

import { updateRecords, type SyncStore } from '../syncStore';

export function getTable<Name extends TableName>(
  store: SyncStore,
  tableName: Name,
): Table<RecordOf<Name>> {
  return store.getState().serverRecords[tableName];
}

/** Adds or replaces `records` and removes `removedIds`. Unchanged records keep their identity. */
export function updateTable<Name extends TableName>(
  store: SyncStore,
  tableName: Name,
  records: readonly RecordOf<Name>[],
  removedIds: readonly string[] = [],
): void {
  const currentTable = getTable(store, tableName);
  const changedRecords = records.filter((record) => !isEqual(currentTable[record.id], record));
  if (changedRecords.length === 0 && removedIds.length === 0) return;

  const table = { ...currentTable };
  for (const record of changedRecords) table[record.id] = record;
  updateRecords(store, {
    serverRecords: { ...store.getState().serverRecords, [tableName]: omit(table, removedIds) },
  });
}
