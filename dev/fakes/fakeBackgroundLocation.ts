import type { AppLifecycle } from '@/src/platform/appLifecycle';
import type { BackgroundLocation } from '@/src/platform/location';

export interface FakeBackgroundLocation extends BackgroundLocation {
  isRunning(): boolean;
}

/** Like Android, refuses to start while `appLifecycle` is in the background. */
export function createFakeBackgroundLocation(appLifecycle: AppLifecycle): FakeBackgroundLocation {
  let isRunning = false;

  return {
    async startUpdates() {
      if (!isRunning && appLifecycle.getState() === 'background') {
        throw new Error('startUpdates cannot start a foreground service in the background');
      }
      isRunning = true;
    },
    async stopUpdates() {
      isRunning = false;
    },
    isRunning: () => isRunning,
  };
}
