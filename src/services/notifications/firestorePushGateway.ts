import { limit, onSnapshot, orderBy, query, where, type Firestore } from 'firebase/firestore';

import { NOTIFICATIONS, type StaffNotification } from '@/src/domain/notifications/notification';
import type { PushGateway } from '@/src/platform/pushGateway';

import { createDatabase } from '../firestore/database';
import { listenWithRetry } from '../firestore/listenWithRetry';

const MAX_NOTIFICATIONS = 20;

/** Delivers by listening to the recipient's notification documents. It cannot wake a closed app. */
export function createFirestorePushGateway(firestore: Firestore): PushGateway {
  const listeners = new Set<(notification: StaffNotification) => void>();

  return {
    register: ({ orgId, staffId }) =>
      listenWithRetry((onError) =>
        onSnapshot(
          query(
            createDatabase(firestore, orgId).getSubcollection(NOTIFICATIONS, staffId),
            where('createdAt', '>', new Date()),
            orderBy('createdAt', 'desc'),
            limit(MAX_NOTIFICATIONS),
          ),
          (snapshot) => {
            const additions = snapshot.docChanges().filter((change) => change.type === 'added');
            for (const { doc } of additions) {
              for (const listener of listeners) listener(doc.data());
            }
          },
          onError,
        ),
      ),
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
