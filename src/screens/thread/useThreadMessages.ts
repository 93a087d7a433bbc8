import { unionBy } from 'es-toolkit/array/unionBy';
import { useEffect, useState } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { RECENT_MESSAGE_COUNT, type Message } from '@/src/domain/messages/message';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useRecords } from '@/src/hooks/useRecords';
import { buildThreadQuery } from '@/src/services/firestore/queries/messages';

/** The first page includes the cached messages, so that a new message cannot leave a gap. */
const HISTORY_PAGE_SIZE = 2 * RECENT_MESSAGE_COUNT;

/** The state of the messages before the loaded ones. */
export interface ThreadHistory {
  status: 'complete' | 'available' | 'loading' | 'failed';
  loadMore: () => void;
}

/** Returns the cached messages of a conversation, and any earlier pages, in no particular order. */
export function useThreadMessages(conversationId: string): {
  messages: Message[];
  history: ThreadHistory;
} {
  const { database, sync } = useSession();
  const cachedMessages = useRecords(
    'messages',
    (message) => message.conversationId === conversationId,
  );
  const [isHistoryRequested, setIsHistoryRequested] = useState(false);
  const pages = usePagedQuery(
    isHistoryRequested ? buildThreadQuery(database, conversationId) : null,
    HISTORY_PAGE_SIZE,
  );

  useEffect(() => sync.followThread(conversationId), [conversationId, sync]);

  function getHistory(): ThreadHistory {
    if (!isHistoryRequested) {
      const status = cachedMessages.length < RECENT_MESSAGE_COUNT ? 'complete' : 'available';
      return { status, loadMore: () => setIsHistoryRequested(true) };
    }
    if (pages.hasError) return { status: 'failed', loadMore: pages.retry };
    if (!pages.data || pages.isLoadingMore) return { status: 'loading', loadMore: pages.loadMore };
    return { status: pages.hasMore ? 'available' : 'complete', loadMore: pages.loadMore };
  }

  return {
    messages: unionBy(pages.data ?? [], cachedMessages, (message) => message.id),
    history: getHistory(),
  };
}
