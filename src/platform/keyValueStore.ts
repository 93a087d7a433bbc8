export type KeyValuePair = [key: string, value: string];

/** Unencrypted persistent storage. Android allows 6 MB in total and about 2 MB a row. */
export interface KeyValueStore {
  getKeys(): Promise<readonly string[]>;
  /** Returns the pairs that exist, omitting unknown `keys`. */
  getItems(keys: readonly string[]): Promise<KeyValuePair[]>;
  /** Rejects if storage is full. */
  setItems(pairs: readonly KeyValuePair[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}
