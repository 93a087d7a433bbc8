import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { spacing } from '@/src/design-system/tokens';
import type { ThreadRow } from '@/src/domain/messages/threadRows';
import { useToday } from '@/src/hooks/useNow';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { MessageRow } from './MessageRow';
import type { ThreadHistory } from './useThreadMessages';

/** A new message scrolls into view only if the user is within 80 points of the newest one. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
/** The number of one-line messages that fill a large phone. */
const MAX_VISIBLE_ROW_COUNT = 20;

interface MessageListProps {
  /** Newest first. */
  rows: readonly ThreadRow[];
  history: ThreadHistory;
}

/** The list is inverted, so the newest message stays above the composer when the keyboard opens. */
export function MessageList({ rows, history }: MessageListProps) {
  const today = useToday();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const newestQueuedId = rows.find((row) => row.status === 'queued')?.message.id;

  useEffect(() => {
    if (newestQueuedId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestQueuedId]);

  return (
    <FlatList
      ref={listRef}
      inverted
      aria-label="Conversation"
      data={rows}
      initialNumToRender={MAX_VISIBLE_ROW_COUNT}
      keyExtractor={(row) => row.message.id}
      renderItem={({ item }) => <MessageRow row={item} today={today} />}
      ListFooterComponent={<HistoryStatus history={history} />}
      onEndReached={history.status === 'available' ? history.loadMore : undefined}
      onEndReachedThreshold={0.3}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

function HistoryStatus({ history: { status, loadMore } }: { history: ThreadHistory }) {
  const isOnline = useIsOnline();
  if (status === 'complete') return null;
  if (!isOnline) return <InlineMessage icon="cloud" message="Earlier messages need a connection" />;
  if (status === 'failed') {
    return (
      <InlineMessage
        tone="danger"
        message="Earlier messages didn’t load"
        action={{ label: 'Retry', onPress: loadMore }}
      />
    );
  }
  return (
    <Button
      variant="text"
      label="Earlier messages"
      isLoading={status === 'loading'}
      onPress={loadMore}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
