import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { LocationPermission, PositionFix } from '@/src/domain/geo/positionFix';
import type { Clock } from '@/src/platform/clock';
import type { LocationProvider } from '@/src/platform/location';

import { createEmitter } from './emitter';

export const CENTRAL_LEEDS: Coordinates = { lat: 53.7997, lng: -1.5492 };

const DEFAULT_ACCURACY_METERS = 8;
const FIX_INTERVAL_MS = 2000;

export interface FakeLocation extends LocationProvider {
  setPermission(permission: LocationPermission): void;
  /** Sets the user's answer to the prompt, which shows only while permission is `undetermined`. */
  setPromptResult(permission: LocationPermission): void;
  /**
   * Reports `fix` now and every 2 s; null stops the fixes. Omitted fields default to central Leeds,
   * an accuracy of 8 m, not mocked, and the clock's time at each report.
   */
  setPosition(fix: Partial<PositionFix> | null): void;
}

/** Starts with permission granted and an accurate fix in central Leeds. */
export function createFakeLocation(clock: Clock): FakeLocation {
  const changes = createEmitter();
  let currentPermission: LocationPermission = 'granted';
  let promptResult: LocationPermission = 'granted';
  let currentFix: Partial<PositionFix> | null = {};

  function getFix(): PositionFix | null {
    const isPermitted = currentPermission === 'granted' || currentPermission === 'approximate';
    if (!isPermitted || !currentFix) return null;
    return {
      ...CENTRAL_LEEDS,
      accuracyM: DEFAULT_ACCURACY_METERS,
      isMocked: false,
      at: clock.getNow(),
      ...currentFix,
    };
  }

  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    },
    watchPosition(listener) {
      function reportFix(): void {
        const fix = getFix();
        if (fix) listener(fix);
      }

      // A device never reports a fix before `watchPosition` returns.
      const firstFixTimeout = setTimeout(reportFix, 0);
      const interval = setInterval(reportFix, FIX_INTERVAL_MS);
      const unsubscribe = changes.subscribe(reportFix);
      return () => {
        clearTimeout(firstFixTimeout);
        clearInterval(interval);
        unsubscribe();
      };
    },
    setPermission(permission) {
      currentPermission = permission;
      changes.emit();
    },
    setPromptResult(permission) {
      promptResult = permission;
    },
    setPosition(fix) {
      currentFix = fix;
      changes.emit();
    },
  };
}
