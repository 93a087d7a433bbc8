import { useShallow } from 'zustand/react/shallow';

import type { RecordOf, Table, TableName } from '@/src/domain/sync/records';

import { useSyncState } from './useSyncState';

// These hooks read the phone's cache with pending actions applied, so they work offline.

export function useTable<Name extends TableName>(tableName: Name): Table<RecordOf<Name>> {
  return useSyncState(useShallow((state) => state.records[tableName]));
}

/** Returns the records that pass `predicate`, in no particular order. */
export function useRecords<Name extends TableName>(
  tableName: Name,
  predicate: (record: RecordOf<Name>) => boolean = () => true,
): RecordOf<Name>[] {
  return useSyncState(
    useShallow((state) =>
      Object.values<RecordOf<Name>>(state.records[tableName]).filter(predicate),
    ),
  );
}

export function useRecord<Name extends TableName>(
  tableName: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useSyncState((state) => (id ? state.records[tableName][id] : undefined));
}
