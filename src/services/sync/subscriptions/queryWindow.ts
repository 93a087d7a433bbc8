import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { getAccessWindow } from '@/src/domain/clients/clientAccess';
import type { TimeRange } from '@/src/domain/time/zonedTime';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { estimateServerTime } from '../syncStore';
import type { SubscriptionContext } from './context';
import { subscribeByKey } from './subscribeByKey';

const RENEWAL_INTERVAL_MS = 6 * 60 * 60_000;
const CLOCK_ERROR_MINUTES = 10;

/**
 * Returns query bounds that stay inside the access window until the next renewal. The rules allow
 * a query only if its own bounds are inside the window, and check again on each reconnect.
 */
export function getQueryWindow({ store, clock }: SubscriptionContext): TimeRange {
  const { start, end } = getAccessWindow(estimateServerTime(store, clock));
  return {
    start: addMinutes(addMilliseconds(start, RENEWAL_INTERVAL_MS), CLOCK_ERROR_MINUTES),
    end: subMinutes(end, CLOCK_ERROR_MINUTES),
  };
}

/** Restarts a subscription every six hours, so that its time bounds move with the clock. */
export function renewPeriodically(
  { store, clock }: SubscriptionContext,
  subscribe: () => Unsubscribe,
): Unsubscribe {
  function getPeriodKey(): string {
    return String(Math.floor(estimateServerTime(store, clock).getTime() / RENEWAL_INTERVAL_MS));
  }
  return subscribeByKey(store, () => [getPeriodKey()], subscribe);
}
