import { keyBy } from 'es-toolkit/array/keyBy';
import * as z from 'zod';

import { instantSchema } from '@/src/domain/schema/fields';
import { profileSchema } from '@/src/domain/staff/profile';
import { createEmptyRecords, TABLE_NAMES, TABLE_SCHEMAS } from '@/src/domain/sync/records';
import type { Records, TableName } from '@/src/domain/sync/records';

import type { EncryptedStore } from '../storage/encryptedStore';

export const CACHE_KEY_PREFIX = 'cache/';
export const METADATA_KEY = `${CACHE_KEY_PREFIX}metadata`;

const cacheMetadataSchema = z.object({
  profile: profileSchema,
  lastSyncedAt: instantSchema.nullable(),
  clockOffsetMs: z.int(),
});
export type CacheMetadata = z.infer<typeof cacheMetadataSchema>;

export interface CachedRecords {
  records: Records;
  /** Keys of the rows that failed to decrypt or parse. The other rows are still usable. */
  unreadableKeys: string[];
}

export function getRecordKey(tableName: TableName, id: string): string {
  return `${CACHE_KEY_PREFIX}${tableName}/${id}`;
}

export async function readCacheMetadata(storage: EncryptedStore): Promise<CacheMetadata | null> {
  const { rows } = await storage.readRows(METADATA_KEY, cacheMetadataSchema);
  return rows[0]?.value ?? null;
}

export async function readCachedRecords(storage: EncryptedStore): Promise<CachedRecords> {
  const result: CachedRecords = { records: createEmptyRecords(), unreadableKeys: [] };
  await Promise.all(
    TABLE_NAMES.map(async (tableName) => {
      const { rows, unreadableKeys } = await storage.readRows<{ id: string }>(
        getRecordKey(tableName, ''),
        TABLE_SCHEMAS[tableName],
      );
      const records = rows.map((row) => row.value);
      Object.assign(
        result.records[tableName],
        keyBy(records, (record) => record.id),
      );
      result.unreadableKeys.push(...unreadableKeys);
    }),
  );
  return result;
}
