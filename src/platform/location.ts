import type { LocationPermission, PositionFix } from '@/src/domain/geo/positionFix';

import type { Unsubscribe } from './unsubscribe';

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows it, and returns the resulting permission. */
  requestPermission(): Promise<LocationPermission>;
  /** Reports fixes every few seconds while the app is in the foreground. Requires permission. */
  watchPosition(listener: (fix: PositionFix) => void): Unsubscribe;
}

/** Location updates that continue in the background, with the system's persistent notice. */
export interface BackgroundLocation {
  /**
   * Starts updates. Idempotent: call it again on each return to the foreground, which restarts a
   * service that the system stopped. On Android, a first start in the background rejects.
   */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
