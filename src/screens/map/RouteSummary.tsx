import { router } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { isInsideGeofence } from '@/src/domain/clients/geofence';
import { describeDirection } from '@/src/domain/geo/direction';
import { formatRelativeDateTime } from '@/src/domain/time/format';
import { NO_FIX_MESSAGE } from '@/src/domain/visits/startRestriction';
import { useNow } from '@/src/hooks/useNow';
import { useTimeZone } from '@/src/hooks/useProfile';
import { useIsOnline } from '@/src/hooks/useSyncState';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

import { TravelStatistics } from './TravelStatistics';
import type { RouteOrigin } from './useRouteOrigin';

type RouteSummaryProps = VisitWithClient & { origin: RouteOrigin };

export function RouteSummary(props: RouteSummaryProps) {
  const isOnline = useIsOnline();
  const { permission, position } = props.origin;
  const isBlocked = permission !== null && permission !== 'granted';

  return (
    <>
      {!isOnline && (
        <InlineMessage tone="warning" icon="cloud" message="Offline – estimates unavailable" />
      )}
      {isBlocked && (
        <InlineMessage
          tone="warning"
          icon="location-dot"
          message={
            permission === 'approximate' ? 'Precise location is off' : 'Your location is off'
          }
          action={{ label: 'Switch on', onPress: () => router.push('/location') }}
        />
      )}
      {!isBlocked && !position && (
        <InlineMessage icon="location-crosshairs" message={NO_FIX_MESSAGE} />
      )}
      <DistanceToClient {...props} />
    </>
  );
}

function DistanceToClient({ visit, client, origin: { position, isCurrent } }: RouteSummaryProps) {
  const isOnline = useIsOnline();
  const now = useNow(60_000);
  const timeZone = useTimeZone();
  if (!position) return null;

  const direction = describeDirection(position, client);
  if (!isCurrent) {
    const time = formatRelativeDateTime(position.at, now, timeZone);
    return <InlineMessage icon="compass" message={`Last known route · ${time}\n${direction}`} />;
  }
  if (isInsideGeofence(position, client)) {
    return <InlineMessage tone="success" icon="location-dot" message="You’ve arrived" />;
  }
  if (!isOnline) return <InlineMessage icon="compass" message={direction} />;
  return <TravelStatistics visit={visit} client={client} position={position} />;
}
