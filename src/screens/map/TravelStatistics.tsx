import { Statistic, StatisticRow } from '@/src/components/shared/Statistic';
import { TRAVEL_MODE_ICONS } from '@/src/components/visits/travelModeIcons';
import { Icon } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Coordinates } from '@/src/domain/geo/coordinates';
import { formatMiles, formatTravelTime } from '@/src/domain/geo/formatDistance';
import { estimateTravel, type TravelMode } from '@/src/domain/geo/travel';
import { getTravelSettings } from '@/src/domain/staff/profile';
import { formatLeaveByTime } from '@/src/domain/visits/leaveByTime';
import { useNow } from '@/src/hooks/useNow';
import { useProfile, useTimeZone } from '@/src/hooks/useProfile';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

const ESTIMATE_NOTES: Record<TravelMode, string> = {
  car: 'Estimated by car, without traffic',
  bicycle: 'Estimated by bicycle',
  walking: 'Estimated on foot',
};

export function TravelStatistics({
  visit,
  client,
  position,
}: VisitWithClient & { position: Coordinates }) {
  const settings = getTravelSettings(useProfile());
  const { meters, seconds } = estimateTravel(position, client, settings);
  const leaveByTime = formatLeaveByTime(visit, seconds, useNow(), useTimeZone());

  return (
    <>
      <StatisticRow>
        <Statistic label="Distance" value={formatMiles(meters)} />
        <Statistic label="About" value={formatTravelTime(seconds)} />
        {leaveByTime !== null && <Statistic label="Leave by" value={leaveByTime} />}
      </StatisticRow>
      <Row gap="sm">
        <Icon name={TRAVEL_MODE_ICONS[settings.travelMode]} size="small" color="muted" />
        <Text variant="meta" flex={1}>
          {ESTIMATE_NOTES[settings.travelMode]}
        </Text>
      </Row>
    </>
  );
}
