/** The keychain or keystore. Keys and values may have any length and any characters. */
export interface SecureStore {
  /** Returns null only if `key` does not exist. Rejects if the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
