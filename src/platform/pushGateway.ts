import type { StaffNotification } from '@/src/domain/notifications/notification';

import type { Unsubscribe } from './unsubscribe';

/** A record of what this device has delivered, which survives a restart. */
export interface DeliveryLog {
  /** Returns the server's `createdAt` of the newest recorded notification. */
  getNewestTime(): Date | undefined;
  /** Records `notifications`, and returns the ones that are to be delivered, oldest first. */
  claimNotifications(notifications: readonly StaffNotification[]): StaffNotification[];
}

export interface PushRecipient {
  orgId: string;
  staffId: string;
  deliveryLog: DeliveryLog;
}

export type PushListener = (notification: StaffNotification) => Promise<void> | void;

/** Delivers a staff member's notifications to this device. */
export interface PushGateway {
  /** Starts delivery for `recipient`. The returned function stops it. */
  register(recipient: PushRecipient): Unsubscribe;
  /** Calls `listener` once for each notification delivered to this device. */
  onReceive(listener: PushListener): Unsubscribe;
  /** Fetches once, for a background task, and awaits the listeners. Rejects without a connection. */
  pollNotifications(): Promise<void>;
}
