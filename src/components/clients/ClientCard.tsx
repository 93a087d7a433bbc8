import type { PropsWithChildren } from 'react';

import type { Client } from '@/src/domain/clients/client';
import { formatClientIntroduction, splitAddress } from '@/src/domain/clients/formatClient';
import { useToday } from '@/src/hooks/useNow';

import { Card } from '../shared/Card';
import { CallButton } from '../shared/CallButton';
import { IconCircle } from '../shared/IconCircle';
import { ListItem } from '../shared/ListItem';
import { PersonHeader } from '../shared/PersonHeader';
import { AccessListItem } from './AccessListItem';
import { WarningChips } from './WarningChips';

/** A client's name, warnings, address and access details. `children` are further rows. */
export function ClientCard({ client, children }: PropsWithChildren<{ client: Client }>) {
  const introduction = formatClientIntroduction(client, useToday());
  const { street, locality } = splitAddress(client.address);
  const { phone } = client;

  return (
    <Card gap="md">
      <PersonHeader
        name={client.name}
        subtitle={introduction}
        action={phone !== null && <CallButton name={client.name} phone={phone} />}
      />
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
