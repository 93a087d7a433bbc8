import { router } from 'expo-router';

import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Client } from '@/src/domain/clients/client';
import { useExternalApps } from '@/src/hooks/useExternalApps';

import { WarningChips } from '../clients/WarningChips';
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
      subtitle={
        <Column gap="xs">
          <Text variant="meta">{client.address}</Text>
          <WarningChips warnings={client.warnings} />
        </Column>
      }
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
