import { useState } from 'react';

import { useSession } from '@/src/context/SessionContext';
import { getReadUpTo, getUnreadCount } from '@/src/domain/messages/conversation';
import type { Message } from '@/src/domain/messages/message';
import { buildThreadRows, type ThreadRow } from '@/src/domain/messages/threadRows';
import { toMessage } from '@/src/domain/sync/actionDocuments';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';
import { useSyncState, useUnsentUpdates } from '@/src/hooks/useSyncState';

/** Returns the rows of `messages` and of the messages that the server rejected, newest first. */
export function useThreadRows(conversationId: string, messages: readonly Message[]): ThreadRow[] {
  const { staffId } = useSession();
  const timeZone = useTimeZone();
  const conversation = useRecord('conversations', conversationId);
  const unsentUpdates = useUnsentUpdates();
  const rejectedMessages = useSyncState((state) => state.rejectedActions)
    .flatMap(({ action }) => (action.kind === 'sendMessage' ? toMessage(action) : []))
    .filter((message) => message.conversationId === conversationId);
  const [unreadAfter] = useState(
    getUnreadCount(conversation, staffId) > 0 ? getReadUpTo(conversation, staffId) : null,
  );

  return buildThreadRows([...messages, ...rejectedMessages], {
    viewerId: staffId,
    timeZone,
    conversation,
    queuedIds: unsentUpdates.map(({ id }) => id),
    rejectedIds: rejectedMessages.map(({ id }) => id),
    unreadAfter,
  }).reverse();
}
