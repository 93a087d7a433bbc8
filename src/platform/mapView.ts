import type { ReactElement } from 'react';

import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { MapRegion } from '@/src/domain/geo/mapRegion';

export interface MapMarker {
  /** The native map draws `icon` once, so `id` must change whenever the icon's appearance does. */
  id: string;
  position: Coordinates;
  /** Drawn centred on `position`. */
  icon: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

/** A map that fills its parent. */
export interface MapViewProps {
  /** The camera moves when the identity of `region` changes; between changes the user moves it. */
  region: MapRegion;
  markers: MapMarker[];
  geofence?: { center: Coordinates; radiusMeters: number };
  route?: { from: Coordinates; to: Coordinates };
  /** Disables panning and zooming, for a map inside scrolling content. */
  isCameraLocked?: boolean;
  onPress?: (position: Coordinates) => void;
  onRegionChange?: (region: MapRegion) => void;
}
