import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentProps } from 'react';

import { SearchableList } from '@/src/components/data/SearchableList';
import { Avatar } from '@/src/components/shared/Avatar';
import { Chip } from '@/src/components/shared/Chip';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { FloatingButton } from '@/src/components/shared/FloatingButton';
import { ListItem } from '@/src/components/shared/ListItem';
import type { Option } from '@/src/components/shared/option';
import { Screen } from '@/src/components/shared/Screen';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { useSession } from '@/src/context/SessionContext';
import type { Client } from '@/src/domain/clients/client';
import { isDatePaused } from '@/src/domain/clients/clientPause';
import { splitAddress } from '@/src/domain/clients/formatClient';
import type { LocalDate } from '@/src/domain/schema/fields';
import { useToday } from '@/src/hooks/useNow';
import { buildClientListQuery, type ClientFilter } from '@/src/services/firestore/queries/admin';

type ListFilter = Exclude<ClientFilter, 'all'>;

const FILTER_OPTIONS: Option<ListFilter>[] = [
  { value: 'active', label: 'Active' },
  { value: 'needs_pin', label: 'Need a pin' },
  { value: 'archived', label: 'Archived' },
];

const EMPTY_STATES: Record<ListFilter, ComponentProps<typeof EmptyState>> = {
  active: {
    icon: 'house-user',
    tone: 'purple',
    title: 'No clients yet',
    message: 'Add them one by one, or all at once.',
    action: { label: 'Import a spreadsheet', onPress: () => router.push('/import/clients') },
  },
  needs_pin: {
    icon: 'location-dot',
    tone: 'success',
    title: 'Every client has a pin',
    message: 'An imported client appears here if only their town could be found.',
  },
  archived: {
    icon: 'box-archive',
    tone: 'neutral',
    title: 'No archived clients',
    message: 'Archive a client when their care ends. Their records are kept here.',
  },
};

export function ClientListScreen() {
  const { database } = useSession();
  const today = useToday();
  const params = useLocalSearchParams<{ filter?: string }>();
  const [filter, setFilter] = useState<ListFilter>(
    params.filter === 'needs_pin' ? 'needs_pin' : 'active',
  );

  return (
    <Screen
      title="Clients"
      isScrollable={false}
      floatingButton={
        <FloatingButton label="Add client" onPress={() => router.push('/clients/new')} />
      }
    >
      <SearchableList
        searchLabel="Search clients"
        header={
          <SegmentedControl
            aria-label="Show"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        }
        buildQuery={(searchText) => buildClientListQuery(database, filter, searchText)}
        renderItem={(client) => (
          <ListItem
            leading={<Avatar name={client.name} tone={client.archived ? 'neutral' : undefined} />}
            title={client.name}
            subtitle={splitAddress(client.address).street}
            trailing={renderStatusChip(client, today)}
            hasChevron
            onPress={() => router.push(`/clients/${client.id}`)}
          />
        )}
        emptyState={<EmptyState {...EMPTY_STATES[filter]} />}
      />
    </Screen>
  );
}

function renderStatusChip(client: Client, today: LocalDate) {
  if (client.archived) return null;
  if (client.pinPrecision === 'town') return <Chip tone="warning" label="Needs a pin" />;
  return isDatePaused(client.pause, today) ? <Chip tone="neutral" label="Paused" /> : null;
}
