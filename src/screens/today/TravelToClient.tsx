import { TRAVEL_MODE_ICONS } from '@/src/components/visits/travelModeIcons';
import { Icon } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Client } from '@/src/domain/clients/client';
import { isInsideGeofence } from '@/src/domain/clients/geofence';
import { formatTravel } from '@/src/domain/geo/formatDistance';
import { estimateTravel, type TravelEstimate } from '@/src/domain/geo/travel';
import { getTravelSettings } from '@/src/domain/staff/profile';
import { usePosition } from '@/src/hooks/usePosition';
import { useProfile } from '@/src/hooks/useProfile';

interface TravelToClientProps {
  client: Client;
  /** Shown while there is no position. */
  plannedTravel: TravelEstimate | undefined;
}

/** The estimated journey from the carer's position to `client`. */
export function TravelToClient({ client, plannedTravel }: TravelToClientProps) {
  const settings = getTravelSettings(useProfile());
  const { fix } = usePosition();
  const travel = fix ? estimateTravel(fix, client, settings) : plannedTravel;
  if (!travel) return null;

  const hasArrived = fix !== null && isInsideGeofence(fix, client);
  return (
    <Row gap="sm">
      <Icon name={hasArrived ? 'location-dot' : TRAVEL_MODE_ICONS[settings.travelMode]} />
      <Text variant="bodyStrong">{hasArrived ? 'You’ve arrived' : formatTravel(travel)}</Text>
      {!hasArrived && (
        <Text variant="meta" aria-label="estimated">
          est.
        </Text>
      )}
    </Row>
  );
}
