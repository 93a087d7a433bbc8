export interface Battery {
  /** Returns the charge as an integer from 0 to 100, or null if the device does not report it. */
  getPercent(): Promise<number | null>;
}
