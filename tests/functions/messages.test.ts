import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAgency, type Agency } from '@/dev/fixtures/agency';
import type { ReceivedMessage } from '@/dev/fixtures/messageBuilders';
import { addMessage, readConversation } from '@/dev/fixtures/messageRecords';
import { readNotificationsForRoute } from '@/dev/fixtures/safetyRecords';
import { applyReadReceipt } from '@/functions/src/messages/applyReadReceipt';
import { deliverMessage } from '@/functions/src/messages/deliverMessage';
import { getEntities } from '@/functions/src/shared/snapshots';
import {
  getDirectConversationId,
  getManagementConversationId,
} from '@/src/domain/messages/conversation';
import { MESSAGES } from '@/src/domain/messages/message';
import type { Staff } from '@/src/domain/staff/staff';

let agency: Agency;
let otherManager: Staff;

beforeAll(async () => {
  agency = await createAgency();
  otherManager = await agency.addStaff({ displayName: 'Helen Marsh', role: 'manager' });
});

/** Adds a carer, and returns operations on their Management conversation. */
async function createThread() {
  const carer = await agency.addStaff();
  const conversationId = getManagementConversationId(carer.id);
  const toReceipt = ({ id }: Staff, { receivedAt }: ReceivedMessage) => ({
    id,
    readUpTo: receivedAt,
  });

  return {
    carer,
    conversationId,
    addMessageFrom: (sender: Staff, overrides: Partial<ReceivedMessage> = {}) =>
      addMessage(agency, { conversationId, senderId: sender.id, ...overrides }),
    markRead: (reader: Staff, message: ReceivedMessage, previousMessage?: ReceivedMessage) =>
      applyReadReceipt(agency.database, {
        conversationId,
        before: previousMessage ? toReceipt(reader, previousMessage) : null,
        after: toReceipt(reader, message),
      }),
    readUnreadCount: async ({ id }: Staff) =>
      (await readConversation(agency, conversationId))?.unreadCounts[id],
    readReaderIds: async () => {
      const messages = await agency.database
        .getSubcollection(MESSAGES, conversationId)
        .orderBy('receivedAt')
        .get();
      return getEntities(messages).map((message) => message.readBy);
    },
  };
}

function readThreadNotifications(staffId: string, conversationId: string) {
  return readNotificationsForRoute(agency, staffId, `/conversations/${conversationId}`);
}

describe('deliverMessage', () => {
  it('counts a carer’s message to Management as unread for every manager', async () => {
    const { carer, conversationId, addMessageFrom } = await createThread();

    await addMessageFrom(carer);

    const conversation = await readConversation(agency, conversationId);
    expect(conversation?.unreadCounts).toEqual({ [agency.manager.id]: 1, [otherManager.id]: 1 });
  });

  it('does not count a manager’s reply as unread for the other managers', async () => {
    const { carer, addMessageFrom, readUnreadCount } = await createThread();

    await addMessageFrom(agency.manager);
    await addMessageFrom(carer);

    expect(await readUnreadCount(otherManager)).toBe(1);
  });

  it('notifies with the sender’s name and without the text', async () => {
    const { carer, conversationId, addMessageFrom } = await createThread();

    await addMessageFrom(agency.manager, { body: 'Margaret Ellis is in hospital' });

    expect(await readThreadNotifications(carer.id, conversationId)).toMatchObject([
      { kind: 'message', title: 'Priya Shah', body: 'Sent you a message.' },
    ]);
  });

  it('has no further effect when it runs again', async () => {
    const { carer, conversationId, addMessageFrom, readUnreadCount } = await createThread();
    const message = await addMessageFrom(agency.manager);

    await deliverMessage(agency.database, message);

    expect(await readUnreadCount(carer)).toBe(1);
    expect(await readThreadNotifications(carer.id, conversationId)).toHaveLength(1);
  });

  it('keeps the newest lastMessage when an older message is delivered after it', async () => {
    const { carer, conversationId, addMessageFrom } = await createThread();
    const newest = await addMessageFrom(carer, { body: 'Second' });

    await addMessageFrom(carer, { body: 'First', receivedAt: subMinutes(newest.receivedAt, 1) });

    expect(await readConversation(agency, conversationId)).toMatchObject({
      lastMessage: { preview: 'Second' },
      lastMessageAt: newest.receivedAt,
    });
  });

  it('counts a message as unread if it was written before the read receipt and received after it', async () => {
    const { carer, addMessageFrom, markRead, readUnreadCount } = await createThread();
    await markRead(agency.manager, await addMessageFrom(carer));

    await addMessageFrom(carer, { sentAt: subMinutes(new Date(), 90) });

    expect(await readUnreadCount(agency.manager)).toBe(1);
  });

  it('leaves a message read when it runs after the read receipt', async () => {
    const { carer, addMessageFrom, markRead, readUnreadCount } = await createThread();
    const message = await addMessageFrom(carer);
    await markRead(agency.manager, message);

    await deliverMessage(agency.database, message);

    expect(await readUnreadCount(agency.manager)).toBe(0);
  });

  it('does not notify an id that belongs to nobody in the organisation', async () => {
    const unknownId = randomUUID();
    const conversationId = getDirectConversationId(agency.manager.id, unknownId);

    await addMessage(agency, { conversationId, senderId: agency.manager.id });

    expect(await readThreadNotifications(unknownId, conversationId)).toEqual([]);
  });
});

describe('applyReadReceipt', () => {
  it('reduces the unread count of the reader only', async () => {
    const { carer, conversationId, addMessageFrom, markRead } = await createThread();
    const first = await addMessageFrom(carer);
    await addMessageFrom(carer);

    await markRead(agency.manager, first);

    const conversation = await readConversation(agency, conversationId);
    expect(conversation?.unreadCounts).toEqual({ [agency.manager.id]: 1, [otherManager.id]: 2 });
  });

  it('adds the reader to readBy of others’ messages up to readUpTo', async () => {
    const { carer, addMessageFrom, markRead, readReaderIds } = await createThread();
    await addMessageFrom(carer);
    const reply = await addMessageFrom(agency.manager);
    await addMessageFrom(agency.manager);

    await markRead(carer, reply);

    expect(await readReaderIds()).toEqual([[], [carer.id], []]);
  });

  it('leaves everything read when two receipts apply in reverse order', async () => {
    const { carer, addMessageFrom, markRead, readReaderIds, readUnreadCount } =
      await createThread();
    const first = await addMessageFrom(agency.manager);
    const second = await addMessageFrom(agency.manager);

    await markRead(carer, second, first);
    await markRead(carer, first);

    expect(await readUnreadCount(carer)).toBe(0);
    expect(await readReaderIds()).toEqual([[carer.id], [carer.id]]);
  });
});
