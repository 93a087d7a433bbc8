import { router } from 'expo-router';
import { useState } from 'react';

import { SearchableList } from '@/src/components/data/SearchableList';
import { Avatar } from '@/src/components/shared/Avatar';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListItem } from '@/src/components/shared/ListItem';
import type { Option } from '@/src/components/shared/option';
import { Screen } from '@/src/components/shared/Screen';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { useSession } from '@/src/context/SessionContext';
import type { Client } from '@/src/domain/clients/client';
import { splitAddress } from '@/src/domain/clients/formatClient';
import {
  buildClientListQuery,
  buildStaffListQuery,
  type ClientFilter,
  type StaffFilter,
} from '@/src/services/firestore/queries/admin';

const CLIENT_FILTER_OPTIONS: Option<ClientFilter>[] = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

const STAFF_FILTER_OPTIONS: Option<StaffFilter>[] = [
  { value: 'active', label: 'Active' },
  { value: 'deactivated', label: 'Deactivated' },
];

const EMPTY_LIST = (
  <EmptyState
    icon="user-slash"
    tone="neutral"
    title="Nobody in this list"
    message="The person you are looking for may be in the other one."
  />
);

export function ExportClientListScreen() {
  const { database } = useSession();
  const [filter, setFilter] = useState<ClientFilter>('active');

  return (
    <Screen isScrollable={false} title="Export data" subtitle="Choose a client">
      <SearchableList
        searchLabel="Search clients"
        header={
          <SegmentedControl
            aria-label="Show"
            options={CLIENT_FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        }
        buildQuery={(searchText) => buildClientListQuery(database, filter, searchText)}
        renderItem={(client) => renderClient(client, `/privacy/clients/${client.id}`)}
        emptyState={EMPTY_LIST}
      />
    </Screen>
  );
}

export function ExportStaffListScreen() {
  const { database } = useSession();
  const [filter, setFilter] = useState<StaffFilter>('active');

  return (
    <Screen isScrollable={false} title="Export data" subtitle="Choose a staff member">
      <SearchableList
        searchLabel="Search staff"
        header={
          <SegmentedControl
            aria-label="Show"
            options={STAFF_FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        }
        buildQuery={(searchText) => buildStaffListQuery(database, filter, searchText)}
        renderItem={({ id, displayName, email, active }) => (
          <ListItem
            leading={<Avatar name={displayName} tone={active ? undefined : 'neutral'} />}
            title={displayName}
            subtitle={email}
            onPress={() => router.push(`/privacy/staff/${id}`)}
          />
        )}
        emptyState={EMPTY_LIST}
      />
    </Screen>
  );
}

export function EraseClientListScreen() {
  const { database } = useSession();

  return (
    <Screen isScrollable={false} title="Erase a client" subtitle="Choose an archived client">
      <SearchableList
        searchLabel="Search clients"
        header={
          <InlineMessage message="You may have to keep care records for years after care ends. Check your agency’s policy first." />
        }
        buildQuery={(searchText) => buildClientListQuery(database, 'archived', searchText)}
        renderItem={(client) => renderClient(client, `/privacy/erase/${client.id}`)}
        emptyState={
          <EmptyState
            icon="box-archive"
            tone="neutral"
            title="No archived clients"
            message="A client has to be archived before they can be erased."
            action={{ label: 'Go to Clients', onPress: () => router.push('/clients') }}
          />
        }
      />
    </Screen>
  );
}

function renderClient({ name, address, archived }: Client, route: string) {
  return (
    <ListItem
      leading={<Avatar name={name} tone={archived ? 'neutral' : undefined} />}
      title={name}
      subtitle={splitAddress(address).street}
      onPress={() => router.push(route)}
    />
  );
}
