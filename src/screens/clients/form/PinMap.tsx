import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClientPin } from '@/src/components/map/pins';
import { useServices } from '@/src/context/ServicesContext';
import { fitRegion, type MapRegion } from '@/src/domain/geo/mapRegion';

import type { PinEditor } from './useClientPin';

const UNITED_KINGDOM: MapRegion = { lat: 54.3, lng: -3.2, latDelta: 9.5, lngDelta: 10 };
const TOWN_SPAN_METERS = 1000;
/** The span of the map around a known position, in geofence radii. */
const SPAN_TO_RADIUS_RATIO = 2.7;

interface PinMapProps {
  editor: PinEditor;
  radiusMeters: number;
}

export function PinMap({ editor: { status, position, placePin }, radiusMeters }: PinMapProps) {
  const { MapView } = useServices().components;
  const lat = position?.lat;
  const lng = position?.lng;
  const spanMeters = status === 'town' ? TOWN_SPAN_METERS : radiusMeters * SPAN_TO_RADIUS_RATIO;
  const region = useMemo(
    () =>
      lat === undefined || lng === undefined
        ? UNITED_KINGDOM
        : fitRegion([{ lat, lng }], spanMeters),
    [lat, lng, spanMeters],
  );

  const marker = position && {
    id: 'client',
    position,
    icon: <ClientPin />,
    accessibilityLabel: 'Pin on the client’s home',
    onDragEnd: placePin,
  };
  return (
    <View style={styles.map}>
      <MapView
        region={region}
        markers={marker ? [marker] : []}
        geofence={position ? { center: position, radiusMeters } : undefined}
        onPress={placePin}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
