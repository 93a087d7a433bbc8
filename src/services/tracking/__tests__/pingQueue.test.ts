import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createFakeDevice } from '@/dev/fakes/fakeDevice';

import { openEncryptedStore } from '../../storage/encryptedStore';
import { openPingQueue, type PingQueue } from '../pingQueue';
import type { PositionUpdate, PositionWriter, UnsentPing } from '../positionWriter';

const MAX_QUEUED_PINGS = 360;
const PING_BATCH_SIZE = 20;

const UPDATE: PositionUpdate = { kind: 'hide', shiftEndsAt: new Date('2027-01-12T17:00Z') };

function buildPing(index: number): UnsentPing {
  const position = { lat: 53.8268, lng: -1.5031, accuracyM: 8, at: new Date(index * 120_000) };
  return { ...position, id: `ping-${index}`, staffId: 'carer', visitId: null };
}

async function addPings(queue: PingQueue, pingCount: number): Promise<void> {
  await Promise.all(range(pingCount).map((index) => queue.addPing(buildPing(index))));
}

async function createQueueFixture() {
  const device = createFakeDevice();
  const storage = await openEncryptedStore(device, 'carer');
  const writeUpdate = vi.fn<PositionWriter['writeUpdate']>();
  const writePings = vi.fn<PositionWriter['writePings']>();

  async function openQueue(): Promise<PingQueue> {
    const queue = await openPingQueue(storage, { writeUpdate, writePings });
    onTestFinished(() => queue.stop());
    return queue;
  }
  return { device, writeUpdate, writePings, openQueue, queue: await openQueue() };
}

describe('PingQueue', () => {
  it('sends the update before the backlog', async () => {
    const { queue, writeUpdate, writePings } = await createQueueFixture();
    await addPings(queue, 3);
    await queue.setUpdate(UPDATE);

    await queue.flush();

    expect(writeUpdate).toHaveBeenCalledBefore(writePings);
  });

  it('sends the backlog in batches', async () => {
    const { queue, writePings } = await createQueueFixture();
    await addPings(queue, PING_BATCH_SIZE + 1);

    await queue.flush();

    expect(writePings.mock.calls.map(([pings]) => pings.length)).toEqual([PING_BATCH_SIZE, 1]);
  });

  it('discards the oldest pings beyond the cap', async () => {
    const { queue, openQueue, writePings } = await createQueueFixture();
    await addPings(queue, MAX_QUEUED_PINGS + 2);
    const reopenedQueue = await openQueue();

    await reopenedQueue.flush();

    const sentPings = writePings.mock.calls.flatMap(([pings]) => pings);
    expect(sentPings).toEqual(range(2, MAX_QUEUED_PINGS + 2).map(buildPing));
  });

  it('sends a failed update after a restart', async () => {
    const { queue, openQueue, writeUpdate } = await createQueueFixture();
    writeUpdate.mockRejectedValueOnce(new Error('Request lost'));
    await queue.setUpdate(UPDATE);
    await queue.flush();
    const reopenedQueue = await openQueue();

    await reopenedQueue.flush();

    expect(writeUpdate.mock.calls).toEqual([[UPDATE], [UPDATE]]);
  });

  it('sends an update that is set while the previous one is in flight', async () => {
    const { queue, writeUpdate } = await createQueueFixture();
    await queue.setUpdate({ kind: 'hide', shiftEndsAt: new Date(0) });
    writeUpdate.mockImplementationOnce(() => queue.setUpdate(UPDATE));

    await queue.flush();

    expect(writeUpdate).toHaveBeenLastCalledWith(UPDATE);
  });

  it('stores no coordinate in plain text', async () => {
    const { device, queue } = await createQueueFixture();

    await addPings(queue, 1);

    const rows = await device.keyValueStore.getItems(await device.keyValueStore.getKeys());
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('53.8268');
  });
});
