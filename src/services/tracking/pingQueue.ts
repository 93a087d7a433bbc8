import { difference } from 'es-toolkit/array/difference';
import { dropRight } from 'es-toolkit/array/dropRight';
import { sortBy } from 'es-toolkit/array/sortBy';

import { getBackoffDelayMs } from '../backoff';
import { createBestEffortWriter } from '../storage/bestEffortWriter';
import type { EncryptedStore } from '../storage/encryptedStore';
import { createQueueSender } from '../sync/queueSender';
import {
  positionUpdateSchema,
  unsentPingSchema,
  type PositionUpdate,
  type PositionWriter,
  type UnsentPing,
} from './positionWriter';

const PING_KEY_PREFIX = 'tracking/pings/';
const UPDATE_KEY = 'tracking/positionUpdate';
/** Twelve hours of pings. Beyond this the oldest are discarded. */
const MAX_QUEUED_PINGS = 360;
const PING_BATCH_SIZE = 20;

/** Unsent positions. The update that managers see is sent first, then the pings, oldest first. */
export interface PingQueue {
  addPing(ping: UnsentPing): Promise<void>;
  /** Replaces any unsent update. */
  setUpdate(update: PositionUpdate): Promise<void>;
  /** Resolves once the queue is empty or an attempt has failed. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

export async function openPingQueue(
  storage: EncryptedStore,
  positionWriter: PositionWriter,
): Promise<PingQueue> {
  const [storedPings, storedUpdates] = await Promise.all([
    storage.readRows(PING_KEY_PREFIX, unsentPingSchema),
    storage.readRows(UPDATE_KEY, positionUpdateSchema),
  ]);
  const rowWriter = createBestEffortWriter(storage);
  let unsentUpdate = storedUpdates.rows[0]?.value;
  let unsentPings = sortBy(
    storedPings.rows.map((row) => row.value),
    ['at'],
  );

  function removePings(pings: UnsentPing[]): Promise<void> {
    unsentPings = difference(unsentPings, pings);
    return rowWriter.removeRows(pings.map((ping) => PING_KEY_PREFIX + ping.id));
  }

  async function sendPings(pings: UnsentPing[]): Promise<void> {
    await positionWriter.writePings(pings);
    await removePings(pings);
  }

  async function sendUpdate(update: PositionUpdate): Promise<void> {
    await positionWriter.writeUpdate(update);
    const wasReplaced = unsentUpdate !== update;
    if (wasReplaced) return;
    unsentUpdate = undefined;
    await rowWriter.removeRows([UPDATE_KEY]);
  }

  function getNextBatch(): UnsentPing[] | undefined {
    return unsentPings.length > 0 ? unsentPings.slice(0, PING_BATCH_SIZE) : undefined;
  }

  const sender = createQueueSender<PositionUpdate | UnsentPing[]>({
    getNextItem: () => unsentUpdate ?? getNextBatch(),
    sendItem: (item) => (Array.isArray(item) ? sendPings(item) : sendUpdate(item)),
    getRetryDelayMs: getBackoffDelayMs,
  });

  return {
    async addPing(ping) {
      unsentPings = [...unsentPings, ping];
      await Promise.all([
        removePings(dropRight(unsentPings, MAX_QUEUED_PINGS)),
        rowWriter.writeRows([{ key: PING_KEY_PREFIX + ping.id, value: ping }]),
      ]);
    },
    setUpdate(update) {
      unsentUpdate = update;
      return rowWriter.writeRows([{ key: UPDATE_KEY, value: update }]);
    },
    flush: () => sender.flush(),
    stop() {
      sender.stop();
      return rowWriter.stop();
    },
  };
}
