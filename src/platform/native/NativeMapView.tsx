import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import { useTheme } from '@/src/design-system/useTheme';
import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { MapRegion } from '@/src/domain/geo/mapRegion';

import type { MapMarker, MapViewProps } from '../mapView';

const CAMERA_ANIMATION_MS = 250;
const MARKER_DRAW_DELAY_MS = 750;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** 12% opacity, as the last two digits of a hex colour. */
const GEOFENCE_FILL_ALPHA = '1F';

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function fromNativeRegion(region: Region): MapRegion {
  return { ...fromLatLng(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}

export function NativeMapView(props: MapViewProps) {
  const { isDark } = useTheme();
  // Android reads the colour scheme once, and markers are drawn once, so a new theme remounts the map.
  return <GoogleMap key={isDark ? 'dark' : 'light'} {...props} />;
}

function GoogleMap({
  region,
  markers,
  geofence,
  route,
  isCameraLocked = false,
  onPress,
  onRegionChange,
}: MapViewProps) {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => toNativeRegion(region));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toNativeRegion(region), CAMERA_ANIMATION_MS);
  }, [isReady, region]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    // Android also reports a press on a marker as a press on the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      scrollEnabled={!isCameraLocked}
      zoomEnabled={!isCameraLocked}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      // A press on a labelled building, such as a care home, is reported only as a POI click.
      onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
      onRegionChangeComplete={(nativeRegion) => onRegionChange?.(fromNativeRegion(nativeRegion))}
    >
      {geofence && (
        <Circle
          center={toLatLng(geofence.center)}
          radius={geofence.radiusMeters}
          fillColor={`${colors.primary}${GEOFENCE_FILL_ALPHA}`}
          strokeColor={colors.primary}
          strokeWidth={1.5}
        />
      )}
      {route && (
        <Polyline
          coordinates={[toLatLng(route.from), toLatLng(route.to)]}
          strokeColor={colors.primary}
          strokeWidth={5}
        />
      )}
      {isReady && markers.map((marker) => <GoogleMapMarker key={marker.id} {...marker} />)}
    </MapView>
  );
}

function GoogleMapMarker({ position, icon, accessibilityLabel, onPress, onDragEnd }: MapMarker) {
  // While `tracksViewChanges` is true, the icon is rasterised on every frame.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={!isDrawn}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(fromLatLng(nativeEvent.coordinate))}
    >
      {icon}
    </Marker>
  );
}
