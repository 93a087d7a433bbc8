import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';

import { Button } from '@/src/components/shared/Button';
import { ButtonRow } from '@/src/components/shared/ButtonRow';
import { HeroCard } from '@/src/components/shared/HeroCard';
import { VisitStatusChip } from '@/src/components/visits/VisitStatusChip';
import { Icon } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { FittedText } from '@/src/design-system/FittedText';
import { Text } from '@/src/design-system/Text';
import { formatAddress } from '@/src/domain/clients/formatClient';
import type { TravelEstimate } from '@/src/domain/geo/travel';
import { formatDuration, formatTimeRange } from '@/src/domain/time/format';
import { getElapsedMinutes, type Visit } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';

import { PreviousTimeText } from './PreviousTimeText';
import { TravelToClient } from './TravelToClient';

interface CurrentVisitCardProps {
  visit: Visit;
  /** The journey from the previous client. Undefined for the first visit of the day. */
  plannedTravel: TravelEstimate | undefined;
  now: Date;
}

export function CurrentVisitCard({ visit, plannedTravel, now }: CurrentVisitCardProps) {
  const timeZone = useTimeZone();
  const client = useRecord('clients', visit.clientId);
  const isInProgress = visit.status === 'in_progress';

  return (
    <HeroCard>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">{formatTiming(visit, now)}</Text>
        <VisitStatusChip status={getVisitStatus(visit, now)} />
      </Row>
      <Column>
        <FittedText variant="display">{client?.name ?? 'Visit'}</FittedText>
        <Text variant="meta">
          {client ? formatAddress(client.address) : 'Loading the client’s details…'}
        </Text>
      </Column>
      <Row gap="md" wrap>
        <Row gap="sm">
          <Icon name="clock" />
          <Text variant="bodyStrong">
            {formatTimeRange(visit.scheduledStart, visit.scheduledEnd, timeZone)}
          </Text>
        </Row>
        <PreviousTimeText visit={visit} />
        {client && !isInProgress && (
          <TravelToClient client={client} plannedTravel={plannedTravel} />
        )}
      </Row>
      <ButtonRow>
        <Button
          isCompact
          isExpanded
          label={isInProgress ? 'Continue visit' : 'Open visit'}
          onPress={() => router.push(`/visits/${visit.id}`)}
        />
        <Button
          isCompact
          variant="secondary"
          icon="location-arrow"
          label="Map"
          onPress={() => router.push(`/visits/${visit.id}/map`)}
        />
      </ButtonRow>
    </HeroCard>
  );
}

function formatTiming(visit: Visit, now: Date): string {
  if (visit.status === 'in_progress') {
    return `Current visit · ${formatDuration(getElapsedMinutes(visit, now))}`;
  }
  const minutesUntilStart = differenceInMinutes(visit.scheduledStart, now, {
    roundingMethod: 'ceil',
  });
  if (minutesUntilStart === 0) return 'Next visit · due now';
  const duration = formatDuration(Math.abs(minutesUntilStart));
  return minutesUntilStart > 0 ? `Next visit · in ${duration}` : `Due ${duration} ago`;
}
