import type { BackingStore } from '../fakes/backingStore';

/** Keeps data under `prefix` in `sessionStorage`, which belongs to one tab and survives a reload. */
export function createSessionBackingStore(prefix: string): BackingStore {
  return {
    keys: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    get: (key) => sessionStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => sessionStorage.setItem(prefix + key, value),
    delete: (key) => sessionStorage.removeItem(prefix + key),
  };
}
