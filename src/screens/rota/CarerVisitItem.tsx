import { router } from 'expo-router';

import { CLASH_APPEARANCES } from '@/src/components/rota/clashAppearance';
import { VisitListItem } from '@/src/components/visits/VisitListItem';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { Icon } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { splitAddress } from '@/src/domain/clients/formatClient';
import type { Clash } from '@/src/domain/rota/clashes';
import { formatClash } from '@/src/domain/rota/formatRota';
import type { RotaDay } from '@/src/domain/rota/rotaDay';
import type { Visit } from '@/src/domain/visits/visit';
import { getVisitStatus, isAwaitingStart } from '@/src/domain/visits/visitStatus';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';

interface CarerVisitItemProps {
  visit: Visit;
  clashes?: readonly Clash[];
  clientsById: RotaDay['clientsById'];
}

export function CarerVisitItem({ visit, clashes = [], clientsById }: CarerVisitItemProps) {
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const status = getVisitStatus(visit, useNow(60_000));
  const client = clientsById[visit.clientId];
  const route = isAwaitingStart(status)
    ? `/planning/visits/${visit.id}`
    : `/visit-records/${visit.id}`;

  return (
    <VisitListItem
      visit={visit}
      title={client?.name ?? 'Visit'}
      subtitle={
        <>
          {client && <Text variant="meta">{splitAddress(client.address).street}</Text>}
          {visit.pairedCarerId !== null && (
            <Text variant="meta">Two carers, with {getStaffName(visit.pairedCarerId)}</Text>
          )}
          {clashes.map((clash, index) => (
            <Row key={index} gap="sm" align="baseline">
              <Icon name={CLASH_APPEARANCES[clash.kind].icon} size="tiny" tone="warning" />
              <Text variant="message" tone="warning" flex={1}>
                {formatClash(clash, clientsById, timeZone)}
              </Text>
            </Row>
          ))}
        </>
      }
      trailing={status !== 'scheduled' && <VisitStatusChip status={status} />}
      onPress={() => router.push(route)}
    />
  );
}
