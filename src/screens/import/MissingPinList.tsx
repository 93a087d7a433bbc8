import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { CardList } from '@/src/components/shared/CardList';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListItem } from '@/src/components/shared/ListItem';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { useSession } from '@/src/context/SessionContext';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { buildClientListQuery } from '@/src/services/firestore/queries/admin';

/** Lists the clients who need a pin under `header`. A client disappears when their pin is saved. */
export function MissingPinList({ header }: { header: ReactNode }) {
  const query = usePagedQuery(buildClientListQuery(useSession().database, 'needs_pin'));
  const clients = query.data ?? [];

  return (
    <CardList
      items={clients}
      getKey={(client) => client.id}
      renderItem={({ id, name, address }) => (
        <ListItem
          leading={<IconCircle tone="warning" icon="location-dot" />}
          title={name}
          subtitle={address}
          onPress={() => router.push(`/clients/${id}/edit`)}
        />
      )}
      onEndReached={query.loadMore}
      isLoadingMore={query.isLoadingMore}
      emptyState={
        query.data ? (
          <InlineMessage tone="success" icon="location-dot" message="Every client has a map pin" />
        ) : (
          <QueryPlaceholder queries={[query]} />
        )
      }
      header={
        <>
          {header}
          {clients.length > 0 && (
            <Column>
              <SectionHeader title="Need a pin" />
              <Text variant="meta">Carers can’t start their visits without one.</Text>
            </Column>
          )}
        </>
      }
    />
  );
}
