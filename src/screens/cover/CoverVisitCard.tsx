import { compact } from 'es-toolkit/array/compact';

import { HeroCard } from '@/src/components/shared/HeroCard';
import { Touchable } from '@/src/components/shared/Touchable';
import { Icon } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { FittedText } from '@/src/design-system/FittedText';
import { Text } from '@/src/design-system/Text';
import type { Client } from '@/src/domain/clients/client';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { formatTimeRange } from '@/src/domain/time/format';
import { formatInTimeZone } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

interface CoverVisitCardProps {
  visit: Visit;
  client: Client | undefined;
  onEdit: () => void;
}

export function CoverVisitCard({ visit, client, onEdit }: CoverVisitCardProps) {
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const { scheduledStart, scheduledEnd, carerId, pairedCarerId } = visit;
  const details = compact([
    client && splitAddress(client.address).street,
    carerId ? `was ${getStaffName(carerId)}` : 'no carer yet',
    pairedCarerId && `with ${getStaffName(pairedCarerId)}`,
  ]);

  return (
    <Touchable accessibilityHint="Edits the visit" onPress={onEdit}>
      <HeroCard gap="xs">
        <Row gap="xs" wrap>
          <Text variant="label">{formatInTimeZone(scheduledStart, timeZone, 'EEEE d')} ·</Text>
          <Text variant="label">{formatTimeRange(scheduledStart, scheduledEnd, timeZone)}</Text>
        </Row>
        <Row gap="sm">
          <FittedText variant="title" flex={1}>
            {client?.name ?? 'Visit'}
          </FittedText>
          <Icon name="pen" size="small" color="muted" />
        </Row>
        <Text variant="meta">{details.join(' · ')}</Text>
      </HeroCard>
    </Touchable>
  );
}
