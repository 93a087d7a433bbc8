import { addMilliseconds } from 'date-fns/addMilliseconds';

import { removePastAvailability } from '@/src/domain/sync/pastAvailability';
import { isUserUpdate, type PendingAction } from '@/src/domain/sync/pendingAction';
import type { RejectionReason } from '@/src/domain/sync/rejection';
import { getSendChannel, SEND_CHANNELS, type SendChannel } from '@/src/domain/sync/sendChannel';
import type { Clock } from '@/src/platform/clock';

import { getBackoffDelayMs, MAX_RETRY_DELAY_MS } from '../backoff';
import type { LocalState } from './localState';
import { createQueueSender, type QueueSender } from './queueSender';
import { estimateServerTime, updateRecords } from './syncStore';

/** Resolves once the server holds the action's receipt, with a reason if it rejected the action. */
export type SubmitAction = (action: PendingAction) => Promise<RejectionReason | null>;

/** Sends the pending actions of each channel in sequence. */
export function startActionSender(
  { store, queue }: Pick<LocalState, 'store' | 'queue'>,
  submitAction: SubmitAction,
  clock: Clock,
): QueueSender {
  let isStopped = false;

  async function sendAction(queuedAction: PendingAction): Promise<void> {
    const { timeZone } = store.getState().profile.organisation;
    const action = removePastAvailability(queuedAction, estimateServerTime(store, clock), timeZone);
    const rejectionReason = await submitAction(action).catch((error: unknown) => {
      countFailedAttempt(action.id);
      throw error;
    });
    // Storage may have been wiped, or opened by a newer session, while the request was in flight.
    if (isStopped) return;
    // A rejected read receipt loses nothing that the user recorded, so it is not reported.
    if (rejectionReason && isUserUpdate(action)) await queue.rejectAction(action, rejectionReason);
    else await queue.confirmAction(action);
  }

  function countFailedAttempt(actionId: string): void {
    const pendingActions = store
      .getState()
      .pendingActions.map((action) =>
        action.id === actionId ? { ...action, attempts: action.attempts + 1 } : action,
      );
    updateRecords(store, { pendingActions });
  }

  function getRetryDelayMs(failureCount: number): number {
    return store.getState().isOnline ? getBackoffDelayMs(failureCount) : MAX_RETRY_DELAY_MS;
  }

  function createSender(channel: SendChannel): QueueSender {
    return createQueueSender({
      getNextItem: () =>
        store.getState().pendingActions.find((action) => getSendChannel(action) === channel),
      sendItem: sendAction,
      getRetryDelayMs,
      onRetryChange: (delayMs) => {
        const retryTime = delayMs === null ? null : addMilliseconds(clock.getNow(), delayMs);
        store.setState((state) => ({ retryTimes: { ...state.retryTimes, [channel]: retryTime } }));
      },
    });
  }

  const senders = SEND_CHANNELS.map(createSender);

  async function flush(): Promise<void> {
    await Promise.all(senders.map((sender) => sender.flush()));
  }

  const unsubscribe = store.subscribe((state, previous) => {
    const hasNewAction = state.pendingActions.length > previous.pendingActions.length;
    const hasReconnected = state.isOnline && !previous.isOnline;
    if (hasNewAction || hasReconnected) void flush();
  });
  void flush();

  return {
    flush,
    stop() {
      isStopped = true;
      unsubscribe();
      for (const sender of senders) sender.stop();
    },
  };
}
