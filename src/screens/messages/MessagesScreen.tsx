import { router } from 'expo-router';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconButton } from '@/src/components/shared/IconButton';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import { buildConversationList } from '@/src/domain/messages/conversationList';
import { useNow } from '@/src/hooks/useNow';
import { useProfile } from '@/src/hooks/useProfile';
import { useTable } from '@/src/hooks/useRecords';
import { useSyncState } from '@/src/hooks/useSyncState';

import { ConversationItem } from './ConversationItem';

export function MessagesScreen() {
  const { sync } = useSession();
  const { staff } = useProfile();
  const now = useNow(60_000);
  const conversations = useTable('conversations');
  const messages = useTable('messages');
  const hasSynced = useSyncState((state) => state.lastSyncedAt !== null);
  const openPicker = () => router.push('/conversations/new');

  return (
    <Screen
      isTabRoot
      isScrollable={false}
      title="Messages"
      headerActions={<IconButton icon="pen-to-square" label="New message" onPress={openPicker} />}
    >
      {hasSynced ? (
        <CardList
          items={buildConversationList({ conversations, messages }, staff)}
          getKey={(summary) => summary.key.id}
          renderItem={(summary) => <ConversationItem summary={summary} now={now} />}
          emptyState={
            <EmptyState
              icon="comments"
              title="No messages yet"
              message="Messages to you and to Management will appear here."
              action={{ label: 'Write a message', onPress: openPicker }}
            />
          }
          onRefresh={() => sync.refresh()}
        />
      ) : (
        <QueryPlaceholder queries={[]} />
      )}
    </Screen>
  );
}
