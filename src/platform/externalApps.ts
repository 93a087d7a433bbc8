import type { Coordinates } from '@/src/domain/geo/coordinates';

/** Opens other apps. Each method rejects if the device has no app for it. */
export interface ExternalApps {
  callPhone(phoneNumber: string): Promise<void>;
  composeSms(phoneNumber: string, body: string): Promise<void>;
  /** A string `destination` is a postal address, which the maps app looks up. */
  openDirections(destination: Coordinates | string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}
