import type { StaffNotification } from '@/src/domain/notifications/notification';

import type { Unsubscribe } from './unsubscribe';

export interface PushRecipient {
  orgId: string;
  staffId: string;
}

/** Delivers a staff member's notifications to this device. */
export interface PushGateway {
  /** Starts delivery for `recipient`. The returned function stops it. */
  register(recipient: PushRecipient): Unsubscribe;
  /** Calls `listener` once for each notification delivered to this device. */
  onReceive(listener: (notification: StaffNotification) => void): Unsubscribe;
}
