/** The state of data that is read from the server and is not cached on the phone. */
export interface QueryState<Data> {
  /** Undefined while loading, offline before the first result, and after an error. */
  data: Data | undefined;
  hasError: boolean;
  retry: () => void;
}
