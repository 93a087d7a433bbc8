import { Mutex } from 'es-toolkit/promise/mutex';

import type { PositionFix } from '@/src/domain/geo/positionFix';
import type { DeviceServices } from '@/src/platform/services';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { runExclusive } from '../runExclusive';
import { allowsPosition, watchPermittedPosition } from './watchPermittedPosition';

/**
 * `foreground_only` means that the system refused to start the background service, and
 * `other_phone` that another phone owns the visit in progress.
 */
export type UpdateStatus =
  'stopped' | 'running' | 'foreground_only' | 'not_permitted' | 'other_phone';

export type LocationServices = Pick<
  DeviceServices,
  'appLifecycle' | 'backgroundLocation' | 'location'
>;

export interface LocationUpdates {
  /** Never rejects. Call it again after the permission or the app's lifecycle state changes. */
  setEnabled(isEnabled: boolean): Promise<UpdateStatus>;
  /** Leaves the background service running, because it must outlive the process. */
  stopForegroundWatch(): void;
}

/**
 * Controls the background service, whose fixes arrive through the entry point's task, and a
 * foreground watch, which keeps a current fix ready for an SOS and passes it to `onFix`.
 */
export function createLocationUpdates(
  { appLifecycle, backgroundLocation, location }: LocationServices,
  onFix: (fix: PositionFix) => void,
): LocationUpdates {
  const mutex = new Mutex();
  let stopWatch: Unsubscribe | undefined;

  function stopForegroundWatch(): void {
    stopWatch?.();
    stopWatch = undefined;
  }

  async function startService(): Promise<UpdateStatus> {
    try {
      if (!allowsPosition(await location.getPermission())) return 'not_permitted';
      await backgroundLocation.startUpdates();
      return 'running';
    } catch {
      return 'foreground_only';
    }
  }

  async function stopService(): Promise<UpdateStatus> {
    await backgroundLocation.stopUpdates().catch((error: unknown) => {
      console.warn('backgroundLocation.stopUpdates failed', error);
    });
    return 'stopped';
  }

  return {
    stopForegroundWatch,
    setEnabled(isEnabled) {
      stopForegroundWatch();
      if (isEnabled && appLifecycle.getState() !== 'background') {
        stopWatch = watchPermittedPosition(location, onFix);
      }
      return runExclusive(mutex, isEnabled ? startService : stopService);
    },
  };
}
