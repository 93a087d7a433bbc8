import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import type { MapViewProps } from '@/src/platform/mapView';

import { DrawnMarker } from './DrawnMarker';
import { MapDiagram } from './MapDiagram';
import { MapLegend } from './MapLegend';
import { panRegion, toCoordinates, zoomRegion } from './projection';

/** The size assumed until the first layout event. */
const INITIAL_SIZE = { width: 320, height: 240 };

/** A map without tiles, drawn to scale from coordinates alone, so it needs no connection. */
export function DrawnMap({
  region,
  markers,
  geofence,
  route,
  isCameraLocked = false,
  onPress,
  onRegionChange,
}: MapViewProps) {
  const styles = useStyles();
  const [size, setSize] = useState(INITIAL_SIZE);
  const [cameraRegion, setCameraRegion] = useState(region);
  const [previousRegion, setPreviousRegion] = useState(region);
  if (region !== previousRegion) {
    setPreviousRegion(region);
    setCameraRegion(region);
  }
  const viewport = { ...size, region: cameraRegion };
  const reportRegion = () => onRegionChange?.(cameraRegion);

  const panGesture = usePanGesture({
    enabled: !isCameraLocked,
    runOnJS: true,
    onUpdate: ({ changeX, changeY }) =>
      setCameraRegion((current) =>
        panRegion({ ...size, region: current }, { x: changeX, y: changeY }),
      ),
    onDeactivate: reportRegion,
  });
  const pinchGesture = usePinchGesture({
    enabled: !isCameraLocked,
    runOnJS: true,
    onUpdate: ({ scaleChange }) => setCameraRegion((current) => zoomRegion(current, scaleChange)),
    onDeactivate: reportRegion,
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    onActivate: (point) => onPress?.(toCoordinates(point, viewport)),
  });
  const cameraGesture = useSimultaneousGestures(panGesture, pinchGesture);
  const mapGesture = useCompetingGestures(cameraGesture, tapGesture);

  function handleLayout(event: LayoutChangeEvent) {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View style={styles.map} onLayout={handleLayout}>
      <GestureDetector gesture={mapGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <MapDiagram
            viewport={viewport}
            defaultCenter={region}
            geofence={geofence}
            route={route}
          />
          <MapLegend viewport={viewport} />
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <DrawnMarker key={marker.id} marker={marker} viewport={viewport} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
