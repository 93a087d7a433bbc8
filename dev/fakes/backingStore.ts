/** The subset of `Map` in which the fake stores keep their data. */
export interface BackingStore {
  keys(): Iterable<string>;
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
}
