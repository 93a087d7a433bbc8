import type { SecureStore } from '@/src/platform/secureStore';

import type { BackingStore } from './backingStore';

export interface FakeSecureStore extends SecureStore {
  getKeys(): string[];
  /** While `error` is not null, every read and write rejects with it. */
  setError(error: Error | null): void;
}

export function createFakeSecureStore(items: BackingStore = new Map()): FakeSecureStore {
  let accessError: Error | null = null;

  return {
    async getItem(key) {
      if (accessError) throw accessError;
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (accessError) throw accessError;
      items.set(key, value);
    },
    async removeItem(key) {
      if (accessError) throw accessError;
      items.delete(key);
    },
    getKeys: () => [...items.keys()],
    setError(error) {
      accessError = error;
    },
  };
}
