import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsLocked } from '@/src/context/LockContext';
import { useServices } from '@/src/context/ServicesContext';
import { useSession } from '@/src/context/SessionContext';
import { getReadUpTo } from '@/src/domain/messages/conversation';
import type { Message } from '@/src/domain/messages/message';
import { getNextReadUpTo } from '@/src/domain/messages/threadRows';
import { useRecord } from '@/src/hooks/useRecords';

/** Queues a read receipt whenever the user can see unread `messages`. */
export function useMarkRead(conversationId: string, messages: readonly Message[]): void {
  const { staffId, sync } = useSession();
  const isVisible = useIsScreenVisible();
  const conversation = useRecord('conversations', conversationId);
  const readUpToMs = getNextReadUpTo(
    messages,
    staffId,
    getReadUpTo(conversation, staffId),
  )?.getTime();

  useEffect(() => {
    if (!isVisible || readUpToMs === undefined) return;
    const payload = { conversationId, readUpTo: new Date(readUpToMs) };
    // If storage is full, the messages stay unread, and the user has nothing to save again.
    sync.dispatchAction({ kind: 'markConversationRead', payload }).catch(noop);
  }, [conversationId, isVisible, readUpToMs, sync]);
}

function useIsScreenVisible(): boolean {
  const { appLifecycle } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const appState = useSyncExternalStore(
    (onChange) => appLifecycle.subscribe(onChange),
    () => appLifecycle.getState(),
  );
  return isFocused && !isLocked && appState === 'active';
}
