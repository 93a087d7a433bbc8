import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { KeyValuePair, KeyValueStore } from '@/src/platform/keyValueStore';

import type { BackingStore } from './backingStore';

const ANDROID_CAPACITY_BYTES = 6 * 1024 * 1024;
const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

export interface FakeKeyValueStore extends KeyValueStore {
  setCapacityBytes(capacityBytes: number): void;
  /** Returns the UTF-8 size of all keys and values. */
  getSizeBytes(): number;
}

function measureRows(pairs: readonly KeyValuePair[]): Map<string, number> {
  const encoder = new TextEncoder();
  return new Map(pairs.map(([key, value]) => [key, encoder.encode(key + value).length]));
}

/** Enforces Android's size limits. A rejected `setItems` call writes none of its pairs. */
export function createFakeKeyValueStore(rows: BackingStore = new Map()): FakeKeyValueStore {
  const bytesByKey = measureRows(readPairs([...rows.keys()]));
  let maxSizeBytes = ANDROID_CAPACITY_BYTES;

  function readPairs(keys: readonly string[]): KeyValuePair[] {
    return keys.flatMap((key): KeyValuePair[] => {
      const value = rows.get(key);
      return value === undefined ? [] : [[key, value]];
    });
  }

  function getSizeBytes(): number {
    return sum([...bytesByKey.values()]);
  }

  function assertWithinLimits(newBytesByKey: Map<string, number>): void {
    for (const [key, bytes] of newBytesByKey) {
      if (bytes > ANDROID_MAX_ROW_BYTES) {
        throw new RangeError(`Row ${key} has ${bytes} bytes, limit ${ANDROID_MAX_ROW_BYTES}`);
      }
    }
    const addedBytes = sumBy(
      [...newBytesByKey],
      ([key, bytes]) => bytes - (bytesByKey.get(key) ?? 0),
    );
    const requiredBytes = getSizeBytes() + addedBytes;
    if (requiredBytes > maxSizeBytes) {
      throw new RangeError(
        `Storage is full: ${requiredBytes} bytes required, limit ${maxSizeBytes}`,
      );
    }
  }

  return {
    getKeys: async () => [...rows.keys()],
    getItems: async (keys) => readPairs(keys),
    async setItems(pairs) {
      const newBytesByKey = measureRows(pairs);
      assertWithinLimits(newBytesByKey);
      for (const [key, value] of pairs) rows.set(key, value);
      for (const [key, bytes] of newBytesByKey) bytesByKey.set(key, bytes);
    },
    async removeItems(keys) {
      for (const key of keys) {
        rows.delete(key);
        bytesByKey.delete(key);
      }
    },
    setCapacityBytes(capacityBytes) {
      maxSizeBytes = capacityBytes;
    },
    getSizeBytes,
  };
}
