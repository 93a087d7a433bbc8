export interface Display {
  /** Prevents the screen from sleeping while `isEnabled` is true. */
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /**
   * Hides the app's content in the system app switcher; on Android it also blocks screenshots.
   * Call each time the root component mounts, because Android applies it to the current window.
   */
  hideInAppSwitcher(): Promise<void>;
}
