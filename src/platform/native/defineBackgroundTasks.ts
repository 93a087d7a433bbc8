import { createBackgroundTaskHandlers } from '@/src/services/session/backgroundTasks';
import type { SessionManager } from '@/src/services/session/sessionManager';

import type { DeviceServices } from '../services';
import { defineBackgroundLocationTask } from './backgroundLocation';
import { defineBackgroundPollTask, registerBackgroundPollTask } from './backgroundPoll';
import { enableBackgroundTimeouts } from './backgroundTimeouts';

/** Call at the top level of an entry file: the system can start the app without rendering it. */
export function defineBackgroundTasks(
  services: DeviceServices,
  sessionManager: SessionManager,
): void {
  enableBackgroundTimeouts();
  const { handlePositions, handlePoll } = createBackgroundTaskHandlers(services, sessionManager);
  defineBackgroundLocationTask(handlePositions);
  defineBackgroundPollTask(handlePoll);
  registerBackgroundPollTask().catch((error: unknown) => {
    console.warn('registerBackgroundPollTask failed', error);
  });
}
