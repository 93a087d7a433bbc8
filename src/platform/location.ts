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
  /** Starts updates, or does nothing if they are running. Rejects in the background on Android. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
}
