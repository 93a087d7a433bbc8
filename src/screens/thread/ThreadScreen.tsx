import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/src/components/shared/EmptyState';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { useSession } from '@/src/context/SessionContext';
import {
  isParticipant,
  parseConversationId,
  type ConversationKey,
} from '@/src/domain/messages/conversation';
import { describeConversation } from '@/src/domain/messages/describeConversation';
import { useProfile } from '@/src/hooks/useProfile';
import { useTable } from '@/src/hooks/useRecords';

import { Composer } from './Composer';
import { EmptyThread } from './EmptyThread';
import { MessageList } from './MessageList';
import { useMarkRead } from './useMarkRead';
import { useThreadMessages } from './useThreadMessages';
import { useThreadRows } from './useThreadRows';

export function ThreadScreen() {
  const { conversationId } = useLocalSearchParams<{ conversationId: string }>();
  const { staff } = useProfile();
  const conversationKey = parseConversationId(conversationId);
  if (conversationKey && isParticipant(conversationKey, staff)) {
    return <Thread key={conversationId} conversationKey={conversationKey} />;
  }

  return (
    <Screen title="Messages">
      <EmptyState
        icon="lock"
        tone="neutral"
        title="You’re not in this conversation"
        message="A conversation can be read only by the people who are in it."
        action={{ label: 'See your messages', onPress: () => router.dismissTo('/messages') }}
      />
    </Screen>
  );
}

function Thread({ conversationKey }: { conversationKey: ConversationKey }) {
  const conversationId = conversationKey.id;
  const { staffId } = useSession();
  const directory = useTable('staffDirectory');
  const { title, subtitle, audience, colleague } = describeConversation(
    conversationKey,
    staffId,
    directory,
  );
  const { messages, history } = useThreadMessages(conversationId);
  const rows = useThreadRows(conversationId, messages);
  useMarkRead(conversationId, messages);

  return (
    <Screen
      isScrollable={false}
      title={title}
      subtitle={subtitle}
      footer={
        colleague?.active === false ? (
          <InlineMessage
            icon="user-slash"
            message={`${title} no longer has an account, so can’t get messages.`}
          />
        ) : (
          <Composer conversationId={conversationId} />
        )
      }
    >
      {rows.length > 0 ? (
        <MessageList rows={rows} history={history} />
      ) : (
        <EmptyThread conversationId={conversationId} audience={audience} />
      )}
    </Screen>
  );
}
