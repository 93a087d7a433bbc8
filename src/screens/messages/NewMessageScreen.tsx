import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { filterOptions } from '@/src/components/form/filterOptions';
import { SearchInput } from '@/src/components/form/SearchInput';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { Text } from '@/src/design-system/Text';
import type { Conversation } from '@/src/domain/messages/conversation';
import { listRecipients } from '@/src/domain/messages/recipients';
import { useProfile } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';

import { ConversationAvatar } from './ConversationAvatar';

const KIND_OPTIONS = [
  { value: 'management', label: 'As Management' },
  { value: 'direct', label: 'Private' },
] as const;

const KIND_HINTS = {
  management: 'Every manager can read it and follow up.',
  direct: 'Just between you and the person you choose.',
};

export function NewMessageScreen() {
  const { staff } = useProfile();
  const isManager = staff.role === 'manager';
  const directory = useRecords('staffDirectory');
  const [searchText, setSearchText] = useState('');
  const [kind, setKind] = useState<Conversation['kind']>('management');
  const recipients = useMemo(
    () => listRecipients(directory, staff, kind),
    [directory, kind, staff],
  );

  function renderEmptyState() {
    if (directory.length === 0) return <QueryPlaceholder queries={[]} />;
    if (recipients.length === 0) {
      return (
        <EmptyState
          icon="user-plus"
          title="Nobody to write to yet"
          message="Invite your team, and they will be listed here."
          action={{ label: 'Invite a carer', onPress: () => router.push('/staff/new') }}
        />
      );
    }
    const hint =
      isManager && kind === 'management'
        ? 'Managers are listed under Private.'
        : 'Check the spelling.';
    return (
      <EmptyState
        icon="magnifying-glass"
        tone="neutral"
        title="Nobody found"
        message={`No name here matches “${searchText.trim()}”. ${hint}`}
      />
    );
  }

  return (
    <Screen isScrollable={false} title="New message">
      <SearchInput label="Search staff" value={searchText} onChangeText={setSearchText} />
      <CardList
        header={
          isManager && (
            <>
              <SegmentedControl
                aria-label="Write"
                options={KIND_OPTIONS}
                value={kind}
                onChange={setKind}
              />
              <Text variant="meta">{KIND_HINTS[kind]}</Text>
            </>
          )
        }
        items={filterOptions(recipients, searchText)}
        getKey={(recipient) => recipient.conversationId}
        renderItem={({ conversationId, label, description, colleague }) => (
          <ListItem
            leading={<ConversationAvatar colleague={colleague} />}
            title={label}
            subtitle={description}
            onPress={() => router.replace(`/conversations/${conversationId}`)}
          />
        )}
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
