import type { PositionFix } from '@/src/domain/geo/positionFix';
import type { DeviceServices } from '@/src/platform/services';

import type { SessionManager } from './sessionManager';

/** Timers stop in the background, so each handler finishes its sending before it resolves. */
export interface BackgroundTaskHandlers {
  handlePositions: (fixes: PositionFix[]) => Promise<void>;
  handlePoll: () => Promise<void>;
}

export function createBackgroundTaskHandlers(
  services: Pick<DeviceServices, 'appLifecycle' | 'backgroundLocation' | 'pushGateway'>,
  sessionManager: SessionManager,
): BackgroundTaskHandlers {
  const { appLifecycle, backgroundLocation, pushGateway } = services;

  return {
    async handlePositions(fixes) {
      const session = await sessionManager.restoreSession();
      if (!session) {
        // After a `storageError` the service keeps running, and the next fixes try again.
        const isSignedOut = sessionManager.store.getState().status === 'signedOut';
        if (isSignedOut) await backgroundLocation.stopUpdates();
        return;
      }

      const { sync, tracker } = session;
      const recording = tracker.recordFixes(fixes);
      // The task also runs in the foreground, where the queues retry on their own timers.
      if (appLifecycle.getState() !== 'active') {
        await Promise.all([sync.sendPendingActions(), tracker.sendPendingPings()]);
      }
      await recording;
    },

    async handlePoll() {
      const session = await sessionManager.restoreSession();
      if (!session) return;

      await session.sync.refresh();
      session.shift.refreshDuty();
      await Promise.all([session.tracker.sendPendingPings(), pushGateway.pollNotifications()]);
    },
  };
}
