import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { PositionFix } from '@/src/domain/geo/positionFix';

import type { BackgroundLocation } from '../location';
import { toPositionFix } from './toPositionFix';

const BACKGROUND_LOCATION_TASK = 'homeround-background-location';

/** Android only. iOS produces a fix about once a second. */
const UPDATE_INTERVAL_MS = 30_000;
/** Batches fixes in the background. Below `UPDATE_INTERVAL_MS`, so that no Android fix is delayed. */
const BATCH_INTERVAL_MS = 25_000;

/**
 * Call at the top level of the entry file: the system can start the app without rendering it.
 * `onPositions` receives fixes oldest first, more often than pings are due, so it must throttle by
 * `at`. Timers stop in the background, so it must finish sending before it resolves.
 */
export function defineBackgroundLocationTask(
  onPositions: (fixes: PositionFix[]) => Promise<void>,
): void {
  defineTask<{ locations: Location.LocationObject[] }>(
    BACKGROUND_LOCATION_TASK,
    async ({ data, error }) => {
      if (error) {
        console.warn(`Task ${BACKGROUND_LOCATION_TASK} received an error: ${error.message}`);
        return;
      }
      await onPositions(data.locations.map(toPositionFix));
    },
  );
}

function isTaskRegistered(): Promise<boolean> {
  return Location.hasStartedLocationUpdatesAsync(BACKGROUND_LOCATION_TASK);
}

export function createNativeBackgroundLocation(): BackgroundLocation {
  return {
    async startUpdates() {
      // The registration outlives the process, but Android's foreground service does not.
      // Registering again restarts the service, which is allowed only in the foreground.
      if (AppState.currentState !== 'active' && (await isTaskRegistered())) return;

      await Location.startLocationUpdatesAsync(BACKGROUND_LOCATION_TASK, {
        accuracy: Location.Accuracy.High,
        timeInterval: UPDATE_INTERVAL_MS,
        deferredUpdatesInterval: BATCH_INTERVAL_MS,
        // A carer is stationary for most of a visit and must still be reported.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: 'Sharing your location',
          notificationBody: 'Your managers can see where you are until your shift or visit ends.',
          killServiceOnDestroy: false,
        },
      });
    },

    async stopUpdates() {
      // Stopping a task that is not registered throws.
      if (await isTaskRegistered()) {
        await Location.stopLocationUpdatesAsync(BACKGROUND_LOCATION_TASK);
      }
    },
  };
}
