import { compact } from 'es-toolkit';

import { HeroCard } from '@/src/components/shared/HeroCard';
import { Text } from '@/src/design-system/Text';
import type { Client } from '@/src/domain/clients/client';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { formatTimeRange } from '@/src/domain/time/format';
import { formatInTimeZone } from '@/src/domain/time/zonedTime';
import type { Visit } from '@/src/domain/visits/visit';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

export function CoverVisitCard({ visit, client }: { visit: Visit; client: Client | undefined }) {
  const timeZone = useTimeZone();
  const getStaffName = useGetStaffName();
  const { scheduledStart, scheduledEnd, carerId, pairedCarerId } = visit;
  const details = compact([
    client && splitAddress(client.address).street,
    carerId ? `was ${getStaffName(carerId)}` : 'no carer yet',
    pairedCarerId && `with ${getStaffName(pairedCarerId)}`,
  ]);

  return (
    <HeroCard gap="xs">
      <Text variant="label">
        {formatInTimeZone(scheduledStart, timeZone, 'EEEE d')} ·{' '}
        {formatTimeRange(scheduledStart, scheduledEnd, timeZone)}
      </Text>
      <Text variant="title">{client?.name ?? 'Visit'}</Text>
      <Text variant="meta">{details.join(' · ')}</Text>
    </HeroCard>
  );
}
