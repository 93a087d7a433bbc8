import { orderBy as sortRecords } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { limit, orderBy, query, where, type Query } from 'firebase/firestore';

import type { RecordOf, TableName } from '@/src/domain/sync/records';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { listenToServerQuery } from '../../firestore/listenToServerQuery';
import { listenWithRetry } from '../../firestore/listenWithRetry';
import type { SubscriptionContext } from './context';
import { getResumeTime } from './resumeTime';
import { getTable, updateTable } from './updateTable';

interface FeedOptions<Name extends TableName> {
  tableName: Name;
  source: Query<RecordOf<Name>>;
  /** A field that holds a server timestamp of the record's last write. */
  timeField: keyof RecordOf<Name> & string;
  maxCount: number;
  /** Selects the cached records that belong to `source`. Defaults to all. */
  isInScope?: (record: RecordOf<Name>) => boolean;
}

/**
 * Caches the newest `maxCount` records of a collection whose documents are not deleted. It asks
 * only for records newer than the cached ones, so a launch with a warm cache reads almost nothing.
 */
export function followFeed<Name extends TableName>(
  { store, isCacheIntact }: SubscriptionContext,
  { tableName, source, timeField, maxCount, isInScope = () => true }: FeedOptions<Name>,
): Unsubscribe {
  /** Omits the phone's own records until they have their server timestamp. */
  function mergeNewestFirst(received: RecordOf<Name>[]): RecordOf<Name>[] {
    const cached = Object.values(getTable(store, tableName)).filter(
      (record) => isInScope(record) && record[timeField] !== null,
    );
    const records = uniqBy([...received, ...cached], (record) => record.id);
    return sortRecords(records, [timeField], ['desc']);
  }

  function getRecordTime(record: RecordOf<Name>): Date {
    return record[timeField] as Date;
  }

  function buildQuery(startTime: Date): Query<RecordOf<Name>> {
    return query(
      source,
      where(timeField, '>', startTime),
      orderBy(timeField, 'desc'),
      limit(maxCount),
    );
  }

  function applyResult(records: RecordOf<Name>[]): void {
    const surplus = mergeNewestFirst(records).slice(maxCount);
    updateTable(
      store,
      tableName,
      records,
      surplus.map((record) => record.id),
    );
  }

  return listenWithRetry((onError) => {
    const [newestCached] = isCacheIntact ? mergeNewestFirst([]) : [];
    const startTime = newestCached ? getRecordTime(newestCached) : new Date(0);
    let unsubscribe = listenToServerQuery(buildQuery(startTime), handleResult, onError);

    function handleResult(records: RecordOf<Name>[]): void {
      if (records.length === 0) return;
      // On every change, the SDK visits each document of each open query, so results are kept small.
      const resumeTime = getResumeTime(records.map(getRecordTime));
      if (resumeTime) {
        unsubscribe();
        unsubscribe = listenToServerQuery(buildQuery(resumeTime), handleResult, onError);
      }
      // Last, because a subscriber of the store can stop this feed.
      applyResult(records);
    }

    return () => {
      unsubscribe();
    };
  });
}
