import { WarningChips } from '@/src/components/clients/WarningChips';
import { AccessListItem } from '@/src/components/clients/AccessListItem';
import { Avatar } from '@/src/components/shared/Avatar';
import { Card } from '@/src/components/shared/Card';
import { IconButton } from '@/src/components/shared/IconButton';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { formatClientIntroduction, splitAddress } from '@/src/domain/clients/formatClient';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useToday } from '@/src/hooks/useNow';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

export function ClientSummaryCard({ visit, client }: VisitWithClient) {
  const externalApps = useExternalApps();
  const getStaffName = useGetStaffName();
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
      {visit.pairedCarerId !== null && (
        <ListItem
          isCompact
          leading={<IconCircle icon="user-group" tone="neutral" />}
          title={`With ${getStaffName(visit.pairedCarerId)}`}
          subtitle="Two-carer visit"
        />
      )}
    </Card>
  );
}
