import { differenceInHours } from 'date-fns/differenceInHours';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import * as z from 'zod';

import { instantSchema } from '@/src/domain/schema/fields';
import { profileSchema } from '@/src/domain/staff/profile';
import { createEmptyRecords, TABLE_NAMES, TABLE_SCHEMAS } from '@/src/domain/sync/records';
import type { Records, TableName } from '@/src/domain/sync/records';

import type { EncryptedStore, Row } from '../storage/encryptedStore';

export const CACHE_KEY_PREFIX = 'cache/';
export const METADATA_KEY = `${CACHE_KEY_PREFIX}metadata`;

/** Tables that a carer can work a day without. */
const EVICTABLE_TABLES: readonly TableName[] = [
  'assessments',
  'handoverNotes',
  'messages',
  'notifications',
  'observationLogs',
];
const ESSENTIAL_VISIT_HOURS = 24;

const cacheMetadataSchema = z.object({
  profile: profileSchema,
  lastSyncedAt: instantSchema.nullable(),
  clockOffsetMs: z.int(),
});
export type CacheMetadata = z.infer<typeof cacheMetadataSchema>;

export interface CachedRecords {
  records: Records;
  /** The rows that hold `records`, as they are stored. */
  rows: Row<unknown>[];
  /** Keys of the rows that failed to decrypt or parse. The other rows are still usable. */
  unreadableKeys: string[];
}

export interface CacheRow extends Row<unknown> {
  isEvictable: boolean;
}

export async function readCacheMetadata(storage: EncryptedStore): Promise<CacheMetadata | null> {
  const { rows } = await storage.readRows(METADATA_KEY, cacheMetadataSchema);
  return rows[0]?.value ?? null;
}

export async function readCachedRecords(storage: EncryptedStore): Promise<CachedRecords> {
  const result: CachedRecords = { records: createEmptyRecords(), rows: [], unreadableKeys: [] };
  await Promise.all(
    TABLE_NAMES.map(async (tableName) => {
      const recordSchema: z.ZodType<{ id: string }> = TABLE_SCHEMAS[tableName];
      const { rows, unreadableKeys } = await storage.readRows(
        getRowKey(tableName, ''),
        z.union([recordSchema, z.array(recordSchema)]),
      );
      const records = rows.flatMap((row) => row.value);
      Object.assign(
        result.records[tableName],
        keyBy(records, (record) => record.id),
      );
      result.rows.push(...rows);
      result.unreadableKeys.push(...unreadableKeys);
    }),
  );
  return result;
}

/**
 * Returns a row for each record, except that a client's logs share one. Logs are three quarters of
 * the records, and each row costs a launch one native decryption call.
 */
export function toCacheRows(records: Records, now: Date): CacheRow[] {
  const valuesByTable = {
    ...records,
    observationLogs: groupBy(Object.values(records.observationLogs), (log) => log.clientId),
  };

  function isDistantVisit(id: string): boolean {
    const visit = records.visits[id];
    if (!visit || visit.status === 'in_progress') return false;
    return Math.abs(differenceInHours(visit.scheduledStart, now)) > ESSENTIAL_VISIT_HOURS;
  }

  return TABLE_NAMES.flatMap((tableName) =>
    Object.entries<unknown>(valuesByTable[tableName]).map(([id, value]) => ({
      key: getRowKey(tableName, id),
      value,
      isEvictable:
        tableName === 'visits' ? isDistantVisit(id) : EVICTABLE_TABLES.includes(tableName),
    })),
  );
}

function getRowKey(tableName: TableName, id: string): string {
  return `${CACHE_KEY_PREFIX}${tableName}/${id}`;
}
