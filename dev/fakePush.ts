import type { Firestore } from 'firebase/firestore';

import type { StaffNotification } from '@/src/domain/notifications/notification';
import type { PushGateway, PushListener } from '@/src/platform/pushGateway';
import { createFirestorePushGateway } from '@/src/services/notifications/firestorePushGateway';

export interface FakePush extends PushGateway {
  /** Makes later registrations receive the notifications that the server writes to `firestore`. */
  connectToFirestore(firestore: Firestore): void;
  /** Delivers `notification` to this device without a server. */
  deliverNotification(notification: StaffNotification): Promise<void>;
  /** Returns every notification that was sent to this device, oldest first. */
  getSentNotifications(): StaffNotification[];
}

export function createFakePush(): FakePush {
  const listeners = new Set<PushListener>();
  const sentNotifications: StaffNotification[] = [];
  let transport: PushGateway | undefined;

  async function deliverNotification(notification: StaffNotification): Promise<void> {
    sentNotifications.push(notification);
    for (const listener of listeners) await listener(notification);
  }

  return {
    register(recipient) {
      const unregister = transport?.register(recipient);
      return () => unregister?.();
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pollNotifications: async () => transport?.pollNotifications(),
    connectToFirestore(firestore) {
      transport = createFirestorePushGateway(firestore);
      transport.onReceive(deliverNotification);
    },
    deliverNotification,
    getSentNotifications: () => [...sentNotifications],
  };
}
