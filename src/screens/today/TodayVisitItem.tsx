import { router } from 'expo-router';

import { QueuedMarker } from '@/src/components/sync/QueuedMarker';
import { VisitListItem } from '@/src/components/visits/VisitListItem';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { formatTravel } from '@/src/domain/geo/formatDistance';
import type { TravelEstimate } from '@/src/domain/geo/travel';
import type { Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useRecord } from '@/src/hooks/useRecords';
import { useIsVisitPending } from '@/src/hooks/useSyncState';

import { PreviousTimeText } from './PreviousTimeText';

interface TodayVisitItemProps {
  visit: Visit;
  travel?: TravelEstimate;
  now: Date;
}

export function TodayVisitItem({ visit, travel, now }: TodayVisitItemProps) {
  const client = useRecord('clients', visit.clientId);
  const isPending = useIsVisitPending(visit.id);

  return (
    <VisitListItem
      visit={visit}
      title={client?.name ?? 'Visit'}
      subtitle={
        <Column>
          <Row gap="sm" wrap>
            {client ? (
              <Text variant="meta">
                {travel ? formatTravel(travel) : splitAddress(client.address).street}
              </Text>
            ) : (
              <Text variant="meta">Details not downloaded yet</Text>
            )}
            <PreviousTimeText visit={visit} />
          </Row>
          {isPending && <QueuedMarker />}
        </Column>
      }
      trailing={<VisitStatusChip status={getVisitStatus(visit, now)} />}
      onPress={() => router.push(`/visits/${visit.id}`)}
    />
  );
}
