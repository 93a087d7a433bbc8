import * as z from 'zod';

import type { KeyValuePair } from '@/src/platform/keyValueStore';
import type { DeviceServices } from '@/src/platform/services';

/** Stored in every row. A release that changes a row's shape must migrate the older versions. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

export interface Row<Value> {
  key: string;
  value: Value;
}

export interface ReadResult<Value> {
  rows: Row<Value>[];
  /** Keys of the rows that failed to decrypt or parse. */
  unreadableKeys: string[];
}

/** One staff member's rows in the key-value store, each encrypted with that person's key. */
export interface EncryptedStore {
  readRows<Value>(keyPrefix: string, schema: z.ZodType<Value>): Promise<ReadResult<Value>>;
  writeRows(rows: readonly Row<unknown>[]): Promise<void>;
  removeRows(keys: readonly string[]): Promise<void>;
  removeByPrefix(keyPrefix: string): Promise<void>;
}

export type StorageServices = Pick<DeviceServices, 'crypto' | 'keyValueStore' | 'secureStore'>;

/** Rejects if the secure store cannot be read. A new key would make the stored queue unreadable. */
export async function openEncryptedStore(
  services: StorageServices,
  staffId: string,
): Promise<EncryptedStore> {
  const { crypto, keyValueStore } = services;
  const cipher = await crypto.createCipher(await loadEncryptionKey(services, staffId));
  const namespace = getNamespace(staffId);

  async function decryptValue<Value>(ciphertext: string, schema: z.ZodType<Value>) {
    const envelope = envelopeSchema.parse(JSON.parse(await cipher.decrypt(ciphertext)));
    return schema.parse(envelope.value);
  }

  async function encryptRow({ key, value }: Row<unknown>): Promise<KeyValuePair> {
    const plaintext = JSON.stringify({ version: FORMAT_VERSION, value });
    return [namespace + key, await cipher.encrypt(plaintext)];
  }

  return {
    async readRows<Value>(keyPrefix: string, schema: z.ZodType<Value>) {
      const pairs = await keyValueStore.getItems(await findKeys(services, namespace + keyPrefix));
      const result: ReadResult<Value> = { rows: [], unreadableKeys: [] };
      await Promise.all(
        pairs.map(async ([storageKey, ciphertext]) => {
          const key = storageKey.slice(namespace.length);
          try {
            const value = await decryptValue(ciphertext, schema);
            result.rows.push({ key, value });
          } catch {
            result.unreadableKeys.push(key);
          }
        }),
      );
      return result;
    },
    writeRows: async (rows) => keyValueStore.setItems(await Promise.all(rows.map(encryptRow))),
    removeRows: (keys) => keyValueStore.removeItems(keys.map((key) => namespace + key)),
    removeByPrefix: async (keyPrefix) =>
      keyValueStore.removeItems(await findKeys(services, namespace + keyPrefix)),
  };
}

/** Deletes every row of `staffId`, and their encryption key. */
export async function deleteEncryptedStore(
  services: StorageServices,
  staffId: string,
): Promise<void> {
  await services.keyValueStore.removeItems(await findKeys(services, getNamespace(staffId)));
  await services.secureStore.removeItem(getKeyName(staffId));
}

async function loadEncryptionKey(
  { crypto, secureStore }: StorageServices,
  staffId: string,
): Promise<string> {
  const storedKey = await secureStore.getItem(getKeyName(staffId));
  if (storedKey !== null) return storedKey;

  const key = await crypto.generateKey();
  await secureStore.setItem(getKeyName(staffId), key);
  return key;
}

async function findKeys({ keyValueStore }: StorageServices, prefix: string): Promise<string[]> {
  return (await keyValueStore.getKeys()).filter((key) => key.startsWith(prefix));
}

function getNamespace(staffId: string): string {
  return `${staffId}/`;
}

function getKeyName(staffId: string): string {
  return `encryptionKey.${staffId}`;
}
