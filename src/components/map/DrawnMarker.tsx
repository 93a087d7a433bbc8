import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Touchable } from '@/src/components/shared/Touchable';
import { playSelectionHaptic } from '@/src/design-system/haptics';
import { sizes } from '@/src/design-system/tokens';
import type { MapMarker } from '@/src/platform/mapView';

import { toCoordinates, toPoint, type Point, type Viewport } from './projection';

interface DrawnMarkerProps {
  marker: MapMarker;
  viewport: Viewport;
}

export function DrawnMarker({ marker, viewport }: DrawnMarkerProps) {
  const { position, icon, accessibilityLabel, onPress, onDragEnd } = marker;
  const [dragPoint, setDragPoint] = useState<Point | null>(null);
  const origin = toPoint(position, viewport);

  function getDragPoint(event: { translationX: number; translationY: number }): Point {
    return {
      x: clamp(origin.x + event.translationX, 0, viewport.width),
      y: clamp(origin.y + event.translationY, 0, viewport.height),
    };
  }

  const dragGesture = usePanGesture({
    enabled: onDragEnd !== undefined,
    runOnJS: true,
    minDistance: 1,
    onActivate: playSelectionHaptic,
    onUpdate: (event) => setDragPoint(getDragPoint(event)),
    onDeactivate: (event) => {
      setDragPoint(null);
      if (!event.canceled) onDragEnd?.(toCoordinates(getDragPoint(event), viewport));
    },
  });

  const { x, y } = dragPoint ?? origin;
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={[styles.anchor, { left: x, top: y }]}>
        {onPress ? (
          <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
            {icon}
          </Touchable>
        ) : (
          <View accessible role="img" aria-label={accessibilityLabel} style={styles.target}>
            {icon}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', margin: -sizes.touchTarget / 2 },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
