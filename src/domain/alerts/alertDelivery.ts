import { addSeconds } from 'date-fns/addSeconds';
import { orderBy } from 'es-toolkit/array/orderBy';

import { isActiveManager, type DirectoryEntry } from '../staff/staff';
import { toAlert } from '../sync/actionDocuments';
import type { PendingAction } from '../sync/pendingAction';
import type { Table } from '../sync/records';
import type { RejectedAction } from '../sync/rejection';
import { getAlertChannel, getSendChannel } from '../sync/sendChannel';
import type { Alert } from './alert';

const ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 60;

/**
 * `queued` is unsent and awaiting a retry. `failed` was rejected by the server and is not retried.
 * `no_recipient` reached the server but notified nobody, because its raiser is the only manager.
 */
export type DeliveryStatus =
  'sending' | 'queued' | 'failed' | 'no_recipient' | 'sent' | 'acknowledged' | 'resolved';

/** An alert as its raiser's phone knows it. */
export interface AlertDelivery {
  alert: Alert;
  status: DeliveryStatus;
}

export interface DeliverySources {
  /** The user's own alerts, including the pending ones. */
  alerts: Table<Alert>;
  pendingActions: readonly PendingAction[];
  rejectedActions: readonly RejectedAction[];
  staffDirectory: Table<DirectoryEntry>;
  isOnline: boolean;
}

/** Returns the user's own alerts, newest first. */
export function getAlertDeliveries(sources: DeliverySources): AlertDelivery[] {
  const pendingAlerts = sources.pendingActions.filter(({ kind }) => kind === 'raiseAlert');
  // A channel sends one alert at a time, so one failed attempt delays all of its alerts.
  const delayedChannels = pendingAlerts.filter(({ attempts }) => attempts > 0).map(getSendChannel);
  const managers = Object.values(sources.staffDirectory).filter(isActiveManager);
  const soleManagerId = managers.length === 1 ? managers[0]?.id : undefined;

  function getStatus(alert: Alert): DeliveryStatus {
    if (alert.status !== 'open') return alert.status;
    // The listener can deliver the server's copy while the reply to the write is lost.
    const isUnsent = alert.receivedAt === null && pendingAlerts.some(({ id }) => id === alert.id);
    const isDelayed = !sources.isOnline || delayedChannels.includes(getAlertChannel(alert));
    if (isUnsent) return isDelayed ? 'queued' : 'sending';
    return alert.raisedBy === soleManagerId ? 'no_recipient' : 'sent';
  }

  const deliveries = Object.values(sources.alerts).map((alert) => ({
    alert,
    status: getStatus(alert),
  }));
  const failures = sources.rejectedActions.flatMap(({ action }): AlertDelivery[] =>
    action.kind === 'raiseAlert' ? [{ alert: toAlert(action), status: 'failed' }] : [],
  );
  return orderBy([...deliveries, ...failures], [({ alert }) => alert.createdAt], ['desc']);
}

export function isSeenByManager({ status }: AlertDelivery): boolean {
  return status === 'acknowledged' || status === 'resolved';
}

/** Returns whether the raiser should call or text instead of waiting. `now` is the device time. */
export function needsPhoneFallback(delivery: AlertDelivery, isOnline: boolean, now: Date): boolean {
  if (isSeenByManager(delivery)) return false;
  const isResponseExpected = delivery.status === 'sending' || delivery.status === 'sent';
  if (!isOnline || !isResponseExpected) return true;
  return now >= addSeconds(delivery.alert.createdAt, ACKNOWLEDGEMENT_TIMEOUT_SECONDS);
}
