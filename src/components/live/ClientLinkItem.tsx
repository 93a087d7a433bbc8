import { router } from 'expo-router';

import type { Client } from '@/src/domain/clients/client';
import { useExternalApps } from '@/src/hooks/useExternalApps';

import { Avatar } from '../shared/Avatar';
import { IconButton } from '../shared/IconButton';
import { ListItem } from '../shared/ListItem';

/** A row that opens the client's record, with a button to call them. */
export function ClientLinkItem({ client }: { client: Client }) {
  const externalApps = useExternalApps();
  const { phone } = client;
  return (
    <ListItem
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={client.address}
      action={
        phone !== null && (
          <IconButton
            icon="phone"
            label={`Call ${client.name}`}
            onPress={() => externalApps.callPhone(phone)}
          />
        )
      }
      onPress={() => router.push(`/clients/${client.id}`)}
    />
  );
}
