import { partition } from 'es-toolkit/array/partition';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { Mutex } from 'es-toolkit/promise/mutex';

import type { Clock } from '@/src/platform/clock';

import { runExclusive } from '../runExclusive';
import type { EncryptedStore, Row } from '../storage/encryptedStore';
import { METADATA_KEY, toCacheRows, type CacheMetadata, type CacheRow } from './cacheRows';
import type { SyncStore } from './syncStore';

export interface CacheWriter {
  /** Stores what has changed. Rows that do not fit are tried again on the next flush. */
  flush(): Promise<void>;
  /** Removes the evictable rows and runs `write` before the cache can use the freed space. */
  evictAndRun(write: () => Promise<void>): Promise<void>;
  /** Writes each of `keys` again from the state, or removes it if the state has no such record. */
  replaceRows(keys: readonly string[]): Promise<void>;
  /** Resolves once no write is in progress. Nothing is written afterwards. */
  stop(): Promise<void>;
}

/** Keeps storage equal to the server state in `store`. `storedRows` is what storage holds now. */
export function startCacheWriter(
  store: SyncStore,
  storage: EncryptedStore,
  clock: Clock,
  storedRows: readonly Row<unknown>[],
): CacheWriter {
  const storedValues = new Map(storedRows.map((row) => [row.key, row.value]));
  const mutex = new Mutex();
  let isDirty = true;
  let isStopped = false;

  function getCurrentRows(): CacheRow[] {
    const { serverRecords, profile, lastSyncedAt, clockOffsetMs } = store.getState();
    const metadata: CacheMetadata = { profile, lastSyncedAt, clockOffsetMs };
    return [
      { key: METADATA_KEY, value: metadata, isEvictable: false },
      ...toCacheRows(serverRecords, clock.getNow()),
    ];
  }

  async function removeRows(keys: readonly string[]): Promise<void> {
    await storage.removeRows(keys);
    for (const key of keys) storedValues.delete(key);
  }

  async function writeRows(rows: readonly CacheRow[]): Promise<void> {
    const changedRows = rows.filter((row) => !isEqual(storedValues.get(row.key), row.value));
    await storage.writeRows(changedRows);
    for (const row of changedRows) storedValues.set(row.key, row.value);
  }

  async function evictAndRun(write: () => Promise<void>): Promise<void> {
    const evictableRows = getCurrentRows().filter((row) => row.isEvictable);
    await removeRows(evictableRows.map((row) => row.key));
    isDirty = true;
    await write();
  }

  async function writeChanges(): Promise<void> {
    if (!isDirty || isStopped) return;
    isDirty = false;

    const rows = getCurrentRows();
    const currentKeys = new Set(rows.map((row) => row.key));

    const [evictableRows, essentialRows] = partition(rows, (row) => row.isEvictable);
    try {
      await removeRows([...storedValues.keys()].filter((key) => !currentKeys.has(key)));
      await writeRows(essentialRows).catch(() => evictAndRun(() => writeRows(essentialRows)));
      await writeRows(evictableRows);
    } catch {
      isDirty = true;
    }
  }

  function flush(): Promise<void> {
    return runExclusive(mutex, writeChanges);
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const cachedFields = ['serverRecords', 'profile', 'lastSyncedAt', 'clockOffsetMs'] as const;
    if (cachedFields.every((field) => state[field] === previous[field])) return;
    isDirty = true;
    void flush();
  });

  return {
    flush,
    evictAndRun: (write) => runExclusive(mutex, () => evictAndRun(write)),
    replaceRows(keys) {
      for (const key of keys) storedValues.set(key, null);
      isDirty = true;
      return flush();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      return flush();
    },
  };
}
