import type { Query } from 'firebase/firestore';

import type { RecordOf, TableName } from '@/src/domain/sync/records';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { listenToServerQuery } from '../../firestore/listenToServerQuery';
import { listenWithRetry } from '../../firestore/listenWithRetry';
import type { SubscriptionContext } from './context';
import { getTable, updateTable } from './updateTable';

interface MirrorOptions<Name extends TableName> {
  tableName: Name;
  /** Called again after an error, so that time bounds are current. */
  buildQuery: () => Query<RecordOf<Name>>;
  /** Selects the cached records that are removed when the result lacks them. Defaults to all. */
  isInScope?: (record: RecordOf<Name>) => boolean;
  /** Protects a cached record from a snapshot that was read before the phone's own last write. */
  isCachedNewer?: (cached: RecordOf<Name>, received: RecordOf<Name>) => boolean;
  onSynced?: () => void;
}

/** Keeps a cached table equal to the result of a query. */
export function mirrorQuery<Name extends TableName>(
  { store }: SubscriptionContext,
  { tableName, buildQuery, isInScope = () => true, isCachedNewer, onSynced }: MirrorOptions<Name>,
): Unsubscribe {
  function applyResult(records: RecordOf<Name>[]): void {
    const table = getTable(store, tableName);
    const receivedIds = new Set(records.map((record) => record.id));
    const removedIds = Object.values(table)
      .filter((record) => isInScope(record) && !receivedIds.has(record.id))
      .map((record) => record.id);
    const currentRecords = records.filter((record) => {
      const cached = table[record.id];
      return !(cached && isCachedNewer?.(cached, record));
    });

    updateTable(store, tableName, currentRecords, removedIds);
    onSynced?.();
  }

  return listenWithRetry((onError) => listenToServerQuery(buildQuery(), applyResult, onError));
}
