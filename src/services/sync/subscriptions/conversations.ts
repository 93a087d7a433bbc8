import { limit, orderBy, query, where } from 'firebase/firestore';

import { CONVERSATIONS } from '@/src/domain/messages/conversation';
import type { Unsubscribe } from '@/src/platform/unsubscribe';

import type { SubscriptionContext } from './context';
import { mirrorQuery } from './mirrorQuery';

const MAX_CONVERSATIONS = 50;

export function subscribeToConversations(context: SubscriptionContext): Unsubscribe {
  return mirrorQuery(context, {
    tableName: 'conversations',
    buildQuery: () =>
      query(
        context.database.getCollection(CONVERSATIONS),
        where('memberIds', 'array-contains', context.staffId),
        orderBy('lastMessageAt', 'desc'),
        limit(MAX_CONVERSATIONS),
      ),
  });
}
