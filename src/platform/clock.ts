export interface Clock {
  /** Returns the device's time, which the user can change. */
  getNow(): Date;
}
