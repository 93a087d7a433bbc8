export interface Display {
  /** Prevents the screen from sleeping while `isEnabled` is true. */
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Hides the app's content in the system app switcher. */
  hideInAppSwitcher(): Promise<void>;
}
