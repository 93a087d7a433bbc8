import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SyncState, SyncStore } from '../syncStore';

/** Keeps one subscription open for each key that `selectKeys` returns, as the state changes. */
export function subscribeByKey(
  store: SyncStore,
  selectKeys: (state: SyncState) => readonly string[],
  subscribe: (key: string) => Unsubscribe,
): Unsubscribe {
  const subscriptions = new Map<string, Unsubscribe>();

  function setKeys(keys: readonly string[]): void {
    for (const [key, unsubscribe] of subscriptions) {
      if (keys.includes(key)) continue;
      subscriptions.delete(key);
      unsubscribe();
    }
    for (const key of keys) {
      if (!subscriptions.has(key)) subscriptions.set(key, subscribe(key));
    }
  }

  setKeys(selectKeys(store.getState()));
  const unsubscribeFromStore = store.subscribe((state) => {
    setKeys(selectKeys(state));
  });

  return () => {
    unsubscribeFromStore();
    setKeys([]);
  };
}
