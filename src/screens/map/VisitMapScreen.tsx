import { compact } from 'es-toolkit/array/compact';

import { AdaptiveMap } from '@/src/components/map/AdaptiveMap';
import { MapScaffold } from '@/src/components/map/MapScaffold';
import { ClientPin, UserPin } from '@/src/components/map/pins';
import { Avatar } from '@/src/components/shared/Avatar';
import { Button } from '@/src/components/shared/Button';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListItem } from '@/src/components/shared/ListItem';
import { QueuedAlertNotice } from '@/src/components/sync/QueuedAlertNotice';
import { VisitUnavailableScreen } from '@/src/components/visits/VisitUnavailableScreen';
import { getDestination } from '@/src/domain/clients/destination';
import { useQueuedAlert } from '@/src/hooks/useAlertDeliveries';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useIsOnline } from '@/src/hooks/useSyncState';
import { useVisitWithClient, type VisitWithClient } from '@/src/hooks/useVisitWithClient';

import { RouteSummary } from './RouteSummary';
import { useRouteOrigin } from './useRouteOrigin';
import { useRouteRegion } from './useRouteRegion';

export function VisitMapScreen() {
  const visitWithClient = useVisitWithClient();
  return visitWithClient ? (
    <VisitMap {...visitWithClient} />
  ) : (
    <VisitUnavailableScreen title="Map" />
  );
}

function VisitMap({ visit, client }: VisitWithClient) {
  const externalApps = useExternalApps();
  const isOnline = useIsOnline();
  const queuedAlert = useQueuedAlert();
  const origin = useRouteOrigin();
  const { region, recentreMap } = useRouteRegion(client, origin);

  const { position } = origin;
  const pinPosition = { lat: client.lat, lng: client.lng };
  const isTownPin = client.pinPrecision === 'town';

  return (
    <MapScaffold
      map={
        <AdaptiveMap
          region={region}
          geofence={{ center: pinPosition, radiusMeters: client.geofenceMeters }}
          route={position ? { from: position, to: pinPosition } : undefined}
          markers={compact([
            {
              id: 'client',
              position: pinPosition,
              icon: <ClientPin />,
              accessibilityLabel: `Home of ${client.name}`,
            },
            position && {
              id: 'user',
              position,
              icon: <UserPin />,
              accessibilityLabel: origin.isCurrent ? 'Your position' : 'Your last known position',
            },
          ])}
        />
      }
      footer={
        <Button
          variant={isOnline ? 'primary' : 'secondary'}
          icon="diamond-turn-right"
          label="Open in Maps"
          onPress={() => externalApps.openDirections(getDestination(client))}
        />
      }
      headerActions={
        <IconButton icon="location-crosshairs" label="Recentre map" onPress={recentreMap} />
      }
    >
      <ListItem
        isCompact
        leading={<Avatar name={client.name} size="large" />}
        title={client.name}
        subtitle={client.address}
      />
      {queuedAlert && <QueuedAlertNotice alert={queuedAlert} />}
      {isTownPin && (
        <InlineMessage
          tone="warning"
          message="The pin marks the town, not the house. Go by the address."
        />
      )}
      <RouteSummary visit={visit} client={client} origin={origin} />
    </MapScaffold>
  );
}
