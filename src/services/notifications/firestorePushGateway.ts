import { subSeconds } from 'date-fns/subSeconds';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { limit, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

import { NOTIFICATIONS, type StaffNotification } from '@/src/domain/notifications/notification';
import type { PushGateway, PushListener, PushRecipient } from '@/src/platform/pushGateway';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { createDatabase } from '../firestore/database';
import { listenToServerQuery } from '../firestore/listenToServerQuery';
import { listenWithRetry } from '../firestore/listenWithRetry';

const MAX_NOTIFICATIONS = 20;
/** Concurrent writes can become visible out of `createdAt` order, so consecutive queries overlap. */
const QUERY_OVERLAP_SECONDS = 60;
const POLL_TIMEOUT_MS = 20_000;

/**
 * Delivers by listening to the recipient's notification documents, so it cannot wake a closed app.
 * It compares server timestamps only, and never reads the device clock.
 */
export function createFirestorePushGateway(firestore: Firestore): PushGateway {
  const listeners = new Set<PushListener>();
  let registeredRecipient: PushRecipient | null = null;

  function buildQuery({ orgId, staffId, deliveryLog }: PushRecipient): Query<StaffNotification> {
    const newestTime = deliveryLog.getNewestTime();
    const startTime = newestTime ? subSeconds(newestTime, QUERY_OVERLAP_SECONDS) : new Date(0);
    return query(
      createDatabase(firestore, orgId).getSubcollection(NOTIFICATIONS, staffId),
      where('createdAt', '>', startTime),
      orderBy('createdAt', 'desc'),
      limit(MAX_NOTIFICATIONS),
    );
  }

  async function deliverNotifications(
    recipient: PushRecipient,
    notifications: StaffNotification[],
  ): Promise<void> {
    if (recipient !== registeredRecipient) return;
    const deliveries = recipient.deliveryLog
      .claimNotifications(notifications)
      .flatMap((notification) => [...listeners].map(async (listener) => listener(notification)));
    await Promise.all(deliveries);
  }

  return {
    register(recipient) {
      registeredRecipient = recipient;
      const unsubscribe = listenWithRetry((onError) =>
        listenToServerQuery(
          buildQuery(recipient),
          (notifications) => void deliverNotifications(recipient, notifications),
          onError,
        ),
      );
      return () => {
        unsubscribe();
        if (registeredRecipient === recipient) registeredRecipient = null;
      };
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async pollNotifications() {
      const recipient = registeredRecipient;
      if (!recipient) return;
      await deliverNotifications(recipient, await fetchFromServer(buildQuery(recipient)));
    },
  };
}

/** Waits while the SDK reconnects. `getDocsFromServer` would reject after one failed attempt. */
async function fetchFromServer(source: Query<StaffNotification>): Promise<StaffNotification[]> {
  let unsubscribe: Unsubscribe | undefined;
  const result = new Promise<StaffNotification[]>((resolve, reject) => {
    unsubscribe = listenToServerQuery(source, resolve, reject);
  });
  try {
    return await withTimeout(() => result, POLL_TIMEOUT_MS);
  } finally {
    unsubscribe?.();
  }
}
