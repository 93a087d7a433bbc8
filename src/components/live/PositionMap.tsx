import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Tone } from '@/src/design-system/themes';
import type { Client } from '@/src/domain/clients/client';
import type { Coordinates } from '@/src/domain/geo/coordinates';
import { fitRegion, fitRegionToGeofence } from '@/src/domain/geo/mapRegion';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useStableValue } from '@/src/hooks/useStableValue';

import { AdaptiveMap } from '../map/AdaptiveMap';
import { CarerPin, ClientPin } from '../map/pins';
import { IconButton } from '../shared/IconButton';
import { MapCard } from './MapCard';

/** The span of the map when there is no `client`. */
const DEFAULT_SPAN_METERS = 450;

interface PositionMapProps {
  carerName: string;
  position: Coordinates;
  tone: Tone;
  client: Client | undefined;
}

/** A small fixed map of one carer and, if known, their client's home. */
export function PositionMap({ carerName, position, tone, client }: PositionMapProps) {
  const externalApps = useExternalApps();
  const fittedRegion = client
    ? fitRegionToGeofence(client, position)
    : fitRegion([position], DEFAULT_SPAN_METERS);
  const region = useStableValue(fittedRegion, isEqual) ?? fittedRegion;
  const markers = compact([
    client && {
      id: 'client',
      position: client,
      icon: <ClientPin />,
      accessibilityLabel: `${client.name}’s home`,
    },
    {
      id: `${carerName}-${tone}`,
      position,
      icon: <CarerPin name={carerName} tone={tone} />,
      accessibilityLabel: `${carerName}’s position`,
    },
  ]);

  return (
    <MapCard
      height={180}
      action={
        <IconButton
          icon="diamond-turn-right"
          label={`Directions to ${carerName}`}
          onPress={() => externalApps.openDirections({ lat: position.lat, lng: position.lng })}
        />
      }
    >
      <AdaptiveMap
        isCameraLocked
        region={region}
        markers={markers}
        geofence={client && { center: client, radiusMeters: client.geofenceMeters }}
      />
    </MapCard>
  );
}
