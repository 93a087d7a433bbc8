import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const BACKGROUND_POLL_TASK = 'homeround-background-poll';

/** The shortest interval that Android allows. Both systems can wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call at the top level of the entry file: the system can start the app without rendering it. */
export function defineBackgroundPollTask(onPoll: () => Promise<void>): void {
  defineTask(BACKGROUND_POLL_TASK, async () => {
    try {
      await onPoll();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn(`Task ${BACKGROUND_POLL_TASK} failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
}

/** Schedules the task with the system. Idempotent. Call after `defineBackgroundPollTask`. */
export function registerBackgroundPollTask(): Promise<void> {
  return registerTaskAsync(BACKGROUND_POLL_TASK, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
