interface QueueSenderOptions<Item> {
  /** Returns the item to send next, or undefined if the queue is empty. */
  getNextItem: () => Item | undefined;
  /** Sends `item` and removes it from the queue. A rejection schedules a retry. */
  sendItem: (item: Item) => Promise<void>;
  getRetryDelayMs: (failureCount: number) => number;
  /** Called with the delay when a retry is scheduled, and with null when an attempt starts. */
  onRetryChange?: (delayMs: number | null) => void;
}

export interface QueueSender {
  /** Sends now. Resolves once the queue is empty or an attempt has failed; it never rejects. */
  flush(): Promise<void>;
  stop(): void;
}

/** Sends a queue's items one at a time, and retries after a failure with no attempt limit. */
export function createQueueSender<Item>(options: QueueSenderOptions<Item>): QueueSender {
  let activeRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function getNextItem(): Item | undefined {
    return isStopped ? undefined : options.getNextItem();
  }

  async function sendItems(firstItem: Item): Promise<void> {
    try {
      for (let item: Item | undefined = firstItem; item !== undefined; item = getNextItem()) {
        await options.sendItem(item);
        failureCount = 0;
      }
    } catch {
      scheduleRetry();
    }
    activeRun = null;
  }

  function scheduleRetry(): void {
    if (isStopped) return;
    failureCount += 1;
    const delayMs = options.getRetryDelayMs(failureCount);
    retryTimer = setTimeout(() => void startRun(), delayMs);
    options.onRetryChange?.(delayMs);
  }

  async function startRun(): Promise<void> {
    const item = getNextItem();
    if (!activeRun && item !== undefined) {
      clearTimeout(retryTimer);
      activeRun = sendItems(item);
      options.onRetryChange?.(null);
    }
    await activeRun;
  }

  return {
    flush() {
      failureCount = 0;
      return startRun();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
