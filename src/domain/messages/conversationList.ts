import { orderBy } from 'es-toolkit/array/orderBy';

import type { Staff } from '../staff/staff';
import type { Records } from '../sync/records';
import {
  getManagementConversationId,
  getUnreadCount,
  isParticipant,
  parseConversationId,
  type Conversation,
  type ConversationKey,
} from './conversation';
import { sortMessages, summariseMessage, type Message } from './message';

export interface ConversationSummary {
  key: ConversationKey;
  /** Null for a carer's Management conversation before its first message. */
  lastMessage: (Conversation['lastMessage'] & { time: Date }) | null;
  unreadCount: number;
}

/**
 * Lists the conversations of `viewer`, newest first, including those that the server has not created
 * yet. A carer's Management conversation always comes first.
 */
export function buildConversationList(
  { conversations, messages }: Pick<Records, 'conversations' | 'messages'>,
  viewer: Pick<Staff, 'id' | 'role'>,
): ConversationSummary[] {
  const newestMessages = new Map(
    sortMessages(Object.values(messages)).map((message) => [message.conversationId, message]),
  );
  const pinnedIds = viewer.role === 'carer' ? [getManagementConversationId(viewer.id)] : [];
  const ids = new Set([...pinnedIds, ...Object.keys(conversations), ...newestMessages.keys()]);

  const summaries = [...ids].flatMap((id) => {
    const key = parseConversationId(id);
    if (!key || !isParticipant(key, viewer)) return [];
    return {
      key,
      lastMessage: getLastMessage(conversations[id], newestMessages.get(id)),
      unreadCount: getUnreadCount(conversations[id], viewer.id),
    };
  });
  return orderBy(
    summaries,
    [
      ({ key }) => Number(pinnedIds.includes(key.id)),
      ({ lastMessage }) => lastMessage?.time.getTime(),
    ],
    ['desc', 'desc'],
  );
}

/** `cachedMessage` is ahead of `conversation` while it is queued and until its trigger has run. */
function getLastMessage(
  conversation: Conversation | undefined,
  cachedMessage: Message | undefined,
): ConversationSummary['lastMessage'] {
  const serverSummary = conversation
    ? { ...conversation.lastMessage, time: conversation.lastMessageAt }
    : null;
  if (!cachedMessage) return serverSummary;

  const { receivedAt, sentAt } = cachedMessage;
  if (serverSummary && receivedAt && receivedAt <= serverSummary.time) return serverSummary;
  return { ...summariseMessage(cachedMessage), time: receivedAt ?? sentAt };
}
