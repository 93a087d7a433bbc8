import { PositionMap } from '@/src/components/live/PositionMap';
import { PositionSummary } from '@/src/components/live/PositionSummary';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import type { IconName } from '@/src/design-system/Icon';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { isUnresolvedSos, type Alert } from '@/src/domain/alerts/alert';
import type { Client } from '@/src/domain/clients/client';
import { formatMeters } from '@/src/domain/geo/formatDistance';
import type { Position } from '@/src/domain/geo/positionFix';
import {
  formatCoordinates,
  formatLocation,
  formatPhoneStatus,
} from '@/src/domain/live-board/formatPosition';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

import { useNewerPosition } from './useNewerPosition';

interface AlertPositionProps {
  alert: Alert;
  client: Client | undefined;
  now: Date;
}

/** Where the carer was when they sent `alert` and, while it is unresolved, where they are now. */
export function AlertPosition({ alert, client, now }: AlertPositionProps) {
  const getStaffName = useGetStaffName();
  const newerPosition = useNewerPosition(alert, now);
  // The client's pin would move to the position of a `cannot_start` alert, so the map shows that one.
  const mapPosition =
    alert.category === 'cannot_start' ? alert.position : (newerPosition ?? alert.position);

  if (!mapPosition || !alert.carerId) {
    if (!alert.raisedBy) return null;
    return (
      <PositionSummary
        position={null}
        batteryPercent={alert.batteryPercent}
        client={client}
        now={now}
      />
    );
  }
  return (
    <>
      <PositionMap
        carerName={getStaffName(alert.carerId)}
        position={mapPosition}
        tone={isUnresolvedSos(alert) ? 'danger' : 'teal'}
        client={client}
      />
      <ListCard>
        {newerPosition && (
          <PositionListItem
            title="Latest position"
            icon="location-crosshairs"
            position={newerPosition}
            batteryPercent={newerPosition.batteryPercent}
            client={client}
            now={now}
          />
        )}
        {alert.position && (
          <PositionListItem
            title="Sent from"
            icon="location-dot"
            position={alert.position}
            batteryPercent={alert.batteryPercent}
            client={client}
            now={now}
          />
        )}
      </ListCard>
    </>
  );
}

interface PositionListItemProps extends Omit<AlertPositionProps, 'alert'> {
  title: string;
  icon: IconName;
  position: Position;
  batteryPercent: number | null;
}

function PositionListItem({
  title,
  icon,
  position,
  batteryPercent,
  client,
  now,
}: PositionListItemProps) {
  const timeZone = useTimeZone();
  return (
    <ListItem
      leading={<IconCircle size="large" icon={icon} tone="neutral" />}
      title={title}
      subtitle={
        <Column>
          {client && (
            <Text variant="meta" color="text">
              {formatLocation(position, client)}
            </Text>
          )}
          <Text variant="meta">{formatPhoneStatus(position, batteryPercent, now, timeZone)}</Text>
          <Text selectable variant="meta">
            {formatCoordinates(position)}
          </Text>
          <Text variant="meta">Accurate to {formatMeters(position.accuracyM)}</Text>
        </Column>
      }
    />
  );
}
