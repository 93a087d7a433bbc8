import { orderBy } from 'es-toolkit/array/orderBy';
import { query, where } from 'firebase/firestore';

import {
  CONVERSATIONS,
  isParticipant,
  parseConversationId,
  type Conversation,
} from '@/src/domain/messages/conversation';
import { MESSAGES, RECENT_MESSAGE_COUNT } from '@/src/domain/messages/message';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import { combineSubscriptions } from '../../combineSubscriptions';
import type { SyncState, SyncStore } from '../syncStore';
import type { SubscriptionContext } from './context';
import { followFeed } from './followFeed';
import { subscribeByKey } from './subscribeByKey';
import { getTable, updateTable } from './updateTable';

/** Applies separately to a staff member's own conversations and to those that managers share. */
const MAX_CONVERSATIONS = 200;
/** The number of most recent conversations whose messages are cached for offline use. */
const CACHED_THREAD_COUNT = 10;

/** Caches the conversations that the current role may read, and the messages of the most recent. */
export function subscribeToConversations(context: SubscriptionContext): Unsubscribe {
  const { store } = context;
  removeInaccessibleConversations(store);
  removeSurplusThreads(store);

  return combineSubscriptions(
    followOwnConversations(context),
    subscribeByKey(
      store,
      ({ profile }) => (profile.staff.role === 'manager' ? ['manager'] : []),
      () => followSharedConversations(context),
    ),
    subscribeByKey(store, selectStaleThreadIds, (id) => followThread(context, id)),
    store.subscribe((state, previous) => {
      if (state.profile.staff.role !== previous.profile.staff.role) {
        removeInaccessibleConversations(store);
      }
    }),
  );
}

/** Keeps the recent messages of one conversation cached. The conversation need not exist yet. */
export function followThread(context: SubscriptionContext, conversationId: string): Unsubscribe {
  return followFeed(context, {
    tableName: 'messages',
    source: context.database.getSubcollection(MESSAGES, conversationId),
    timeField: 'receivedAt',
    maxCount: RECENT_MESSAGE_COUNT,
    isInScope: (message) => message.conversationId === conversationId,
  });
}

function followOwnConversations(context: SubscriptionContext): Unsubscribe {
  const { database, staffId } = context;
  return followFeed(context, {
    tableName: 'conversations',
    source: query(
      database.getCollection(CONVERSATIONS),
      where('memberIds', 'array-contains', staffId),
    ),
    timeField: 'updatedAt',
    maxCount: MAX_CONVERSATIONS,
    isInScope: ({ memberIds }) => memberIds.includes(staffId),
  });
}

function followSharedConversations(context: SubscriptionContext): Unsubscribe {
  const { database, staffId } = context;
  return followFeed(context, {
    tableName: 'conversations',
    source: query(database.getCollection(CONVERSATIONS), where('kind', '==', 'management')),
    timeField: 'updatedAt',
    maxCount: MAX_CONVERSATIONS,
    isInScope: ({ memberIds }) => !memberIds.includes(staffId),
  });
}

function selectConversationsNewestFirst({ serverRecords }: SyncState): Conversation[] {
  return orderBy(
    Object.values(serverRecords.conversations),
    [({ lastMessageAt }) => lastMessageAt.getTime()],
    ['desc'],
  );
}

/** Returns the recent conversations for which the server's copy of `lastMessage` is not cached. */
function selectStaleThreadIds(state: SyncState): string[] {
  return selectConversationsNewestFirst(state)
    .slice(0, CACHED_THREAD_COUNT)
    .filter(({ lastMessage }) => !state.serverRecords.messages[lastMessage.id]?.receivedAt)
    .map(({ id }) => id);
}

/** Runs only at launch, because it would also remove the messages of an open thread. */
function removeSurplusThreads(store: SyncStore): void {
  const surplus = selectConversationsNewestFirst(store.getState()).slice(CACHED_THREAD_COUNT);
  const surplusIds = new Set(surplus.map(({ id }) => id));
  removeMessages(store, (conversationId) => surplusIds.has(conversationId));
}

function removeInaccessibleConversations(store: SyncStore): void {
  function isInaccessible(conversationId: string): boolean {
    const key = parseConversationId(conversationId);
    return !key || !isParticipant(key, store.getState().profile.staff);
  }

  const conversationIds = Object.keys(getTable(store, 'conversations'));
  updateTable(store, 'conversations', [], conversationIds.filter(isInaccessible));
  removeMessages(store, isInaccessible);
}

function removeMessages(store: SyncStore, predicate: (conversationId: string) => boolean): void {
  const messageIds = Object.values(getTable(store, 'messages'))
    .filter(({ conversationId }) => predicate(conversationId))
    .map(({ id }) => id);
  updateTable(store, 'messages', [], messageIds);
}
