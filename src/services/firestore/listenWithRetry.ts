import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { getBackoffDelayMs } from '../backoff';

/** Calls `listen` again after each error, because Firestore ends a listener on its first error. */
export function listenWithRetry(listen: (onError: () => void) => Unsubscribe): Unsubscribe {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = listen(scheduleRetry);

  function scheduleRetry(): void {
    failureCount += 1;
    retryTimer = setTimeout(() => {
      unsubscribe = listen(scheduleRetry);
    }, getBackoffDelayMs(failureCount));
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
