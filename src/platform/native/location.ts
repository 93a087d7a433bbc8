import * as Location from 'expo-location';

import type { LocationPermission, PositionFix } from '@/src/domain/geo/positionFix';

import type { LocationProvider } from '../location';
import type { Unsubscribe } from '../unsubscribe';
import { toPositionFix } from './toPositionFix';

const WATCH_INTERVAL_MS = 3_000;
const WATCH_RESTART_DELAY_MS = 20_000;

async function resolvePermission(
  response: Location.LocationPermissionResponse,
): Promise<LocationPermission> {
  // Checked first, because iOS reports `denied` for every app while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!response.granted) return 'denied';

  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

/** Starts one native watch. The returned function also stops a watch that is still starting. */
function startNativeWatch(listener: (fix: PositionFix) => void): Unsubscribe {
  let isStopped = false;
  const pendingSubscription = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.Highest,
      timeInterval: WATCH_INTERVAL_MS,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    (location) => {
      if (!isStopped) listener(toPositionFix(location));
    },
  ).catch((error: unknown) => {
    console.warn('watchPositionAsync failed', error);
    return null;
  });

  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

/**
 * Restarts the native watch after `WATCH_RESTART_DELAY_MS` without a fix. A watch can fail, and iOS
 * can stop reporting for a stationary device, whose last fix would become too old to start a visit.
 */
function watchPosition(listener: (fix: PositionFix) => void): Unsubscribe {
  let stopNativeWatch = startNativeWatch(handleFix);
  let restartTimer = setInterval(restartNativeWatch, WATCH_RESTART_DELAY_MS);

  function handleFix(fix: PositionFix): void {
    clearInterval(restartTimer);
    restartTimer = setInterval(restartNativeWatch, WATCH_RESTART_DELAY_MS);
    listener(fix);
  }

  function restartNativeWatch(): void {
    stopNativeWatch();
    stopNativeWatch = startNativeWatch(handleFix);
  }

  return () => {
    clearInterval(restartTimer);
    stopNativeWatch();
  };
}

export function createNativeLocation(): LocationProvider {
  return {
    getPermission: async () => resolvePermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      resolvePermission(await Location.requestForegroundPermissionsAsync()),
    watchPosition,
  };
}
