import { max } from 'date-fns';
import { FieldValue, type Query } from 'firebase-admin/firestore';

import {
  CONVERSATIONS,
  getReadUpTo,
  type ConversationKey,
} from '@/src/domain/messages/conversation';
import {
  MESSAGES,
  summariseMessage,
  type Message,
  type ReadReceipt,
} from '@/src/domain/messages/message';

import type { OrgDatabase } from '../shared/database';
import { getEntities } from '../shared/snapshots';

/** A badge shows "99+" from this count. */
const MAX_UNREAD_COUNT = 100;

interface RefreshOptions {
  /** The participants whose unread messages are counted again. */
  staffIds: readonly string[];
  receipt?: ReadReceipt;
}

/**
 * Derives the conversation document from the stored messages. Nothing is incremented and
 * `readUpTo` never decreases, so calls can repeat and run in any order.
 */
export function refreshConversation(
  database: OrgDatabase,
  key: ConversationKey,
  { staffIds, receipt }: RefreshOptions,
): Promise<void> {
  const conversationRef = database.getCollection(CONVERSATIONS).doc(key.id);
  const messages = database.getSubcollection(MESSAGES, key.id);

  return database.firestore.runTransaction(async (transaction) => {
    // This read serialises the calls. Messages are read without locks, which would delay a sender;
    // one that arrives meanwhile causes another call.
    const previous = (await transaction.get(conversationRef)).data();
    const [lastMessage] = getEntities(await messages.orderBy('receivedAt', 'desc').limit(1).get());
    if (!lastMessage?.receivedAt) return;

    const readUpTo = { ...previous?.readUpTo };
    if (receipt) readUpTo[receipt.id] = max([receipt.readUpTo, getReadUpTo(previous, receipt.id)]);

    const unreadCounts = { ...previous?.unreadCounts };
    await Promise.all(
      staffIds.map(async (staffId) => {
        const unreadMessages = filterByRecipient(messages, key, staffId)
          .where('receivedAt', '>', getReadUpTo({ readUpTo }, staffId))
          .limit(MAX_UNREAD_COUNT);
        unreadCounts[staffId] = (await unreadMessages.count().get()).data().count;
      }),
    );

    transaction.set(conversationRef, {
      ...key,
      lastMessage: summariseMessage(lastMessage),
      lastMessageAt: lastMessage.receivedAt,
      unreadCounts,
      readUpTo,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}

/** The query form of `isRecipient`. */
function filterByRecipient(
  messages: Query<Message>,
  { memberIds }: ConversationKey,
  staffId: string,
): Query<Message> {
  return memberIds.includes(staffId)
    ? messages.where('senderId', '!=', staffId)
    : messages.where('senderId', 'in', memberIds);
}
