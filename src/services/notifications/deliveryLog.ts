import { differenceBy } from 'es-toolkit/array/differenceBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as z from 'zod';

import { notificationSchema } from '@/src/domain/notifications/notification';
import type { DeliveryLog } from '@/src/platform/pushGateway';

import { createBestEffortWriter } from '../storage/bestEffortWriter';
import type { EncryptedStore } from '../storage/encryptedStore';

const LOG_KEY = 'push/deliveryLog';
/** Must exceed the number of notifications that a gateway fetches at once. */
const MAX_ENTRIES = 50;

const entrySchema = notificationSchema.pick({ id: true, createdAt: true });
type Entry = z.infer<typeof entrySchema>;

export interface StoredDeliveryLog extends DeliveryLog {
  /** Resolves once the log is no longer being written. */
  stop(): Promise<void>;
}

/** The first claim after a sign-in delivers nothing: those notifications predate the session. */
export async function openDeliveryLog(storage: EncryptedStore): Promise<StoredDeliveryLog> {
  const { rows } = await storage.readRows(LOG_KEY, z.array(entrySchema));
  const rowWriter = createBestEffortWriter(storage);
  /** Oldest first. Undefined until the first claim. */
  let entries = rows[0]?.value;

  function addEntries(additions: readonly Entry[]): void {
    const newEntries = additions.map(({ id, createdAt }) => ({ id, createdAt }));
    entries = sortBy([...(entries ?? []), ...newEntries], ['createdAt']).slice(-MAX_ENTRIES);
    void rowWriter.writeRows([{ key: LOG_KEY, value: entries }]);
  }

  return {
    getNewestTime: () => entries?.at(-1)?.createdAt,
    claimNotifications(notifications) {
      if (!entries) {
        addEntries(notifications);
        return [];
      }
      const undelivered = differenceBy(notifications, entries, getEntryKey);
      if (undelivered.length > 0) addEntries(undelivered);
      // A backlog holds one reminder per minute for an SOS. Only its oldest notification is delivered.
      return uniqBy(sortBy(undelivered, ['createdAt']), ({ id, kind, route }) =>
        kind === 'sos' ? route : id,
      );
    },
    stop: () => rowWriter.stop(),
  };
}

/** Includes `createdAt`, because the server notifies again by overwriting a document. */
function getEntryKey({ id, createdAt }: Entry): string {
  return `${id}/${createdAt.getTime()}`;
}
