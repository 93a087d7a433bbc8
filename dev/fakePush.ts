import type { StaffNotification } from '@/src/domain/notifications/notification';
import type { PushGateway, PushRecipient } from '@/src/platform/pushGateway';

import { createEmitter } from './fakes/emitter';

export interface FakePush extends PushGateway {
  getRecipient(): PushRecipient | null;
  /** Delivers `notification` to this device, or discards it if no recipient is registered. */
  deliverNotification(notification: StaffNotification): void;
}

export function createFakePush(): FakePush {
  const deliveries = createEmitter<StaffNotification>();
  let registeredRecipient: PushRecipient | null = null;

  return {
    register(recipient) {
      registeredRecipient = recipient;
      return () => {
        if (registeredRecipient === recipient) registeredRecipient = null;
      };
    },
    onReceive: deliveries.subscribe,
    getRecipient: () => registeredRecipient,
    deliverNotification(notification) {
      if (registeredRecipient) deliveries.emit(notification);
    },
  };
}
