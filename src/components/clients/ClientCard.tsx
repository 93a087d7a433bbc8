import type { PropsWithChildren } from 'react';

import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Client } from '@/src/domain/clients/client';
import { formatClientIntroduction, splitAddress } from '@/src/domain/clients/formatClient';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useToday } from '@/src/hooks/useNow';

import { Avatar } from '../shared/Avatar';
import { Card } from '../shared/Card';
import { IconButton } from '../shared/IconButton';
import { IconCircle } from '../shared/IconCircle';
import { ListItem } from '../shared/ListItem';
import { AccessListItem } from './AccessListItem';
import { WarningChips } from './WarningChips';

/** A client's name, warnings, address and access details. `children` are further rows. */
export function ClientCard({ client, children }: PropsWithChildren<{ client: Client }>) {
  const externalApps = useExternalApps();
  const introduction = formatClientIntroduction(client, useToday());
  const { street, locality } = splitAddress(client.address);
  const { phone } = client;

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={client.name} size="huge" />
        <Column flex={1}>
          <Text variant="title">{client.name}</Text>
          {introduction !== null && <Text variant="meta">{introduction}</Text>}
        </Column>
        {phone !== null && (
          <IconButton
            icon="phone"
            label={`Call ${client.name}`}
            onPress={() => externalApps.callPhone(phone)}
          />
        )}
      </Row>
      <WarningChips warnings={client.warnings} />
      <ListItem
        isCompact
        leading={<IconCircle icon="location-dot" tone="neutral" />}
        title={street}
        subtitle={locality}
      />
      <AccessListItem client={client} />
      {children}
    </Card>
  );
}
