import { range } from 'es-toolkit/math/range';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '@/src/design-system/useTheme';
import type { Coordinates } from '@/src/domain/geo/coordinates';
import type { MapViewProps } from '@/src/platform/mapView';

import { getMetersPerPoint, getScaleBar, toPoint, type Point, type Viewport } from './projection';

const RING_COUNT = 12;

interface MapDiagramProps extends Pick<MapViewProps, 'geofence' | 'route'> {
  viewport: Viewport;
  /** The centre of the rings when there is no `geofence`. */
  defaultCenter: Coordinates;
}

/** Draws distance rings one scale bar apart, the geofence and the route. */
export function MapDiagram({ viewport, defaultCenter, geofence, route }: MapDiagramProps) {
  const { colors } = useTheme();
  const ringSpacing = getScaleBar(viewport).length;
  const center = toPoint(geofence?.center ?? defaultCenter, viewport);

  return (
    <Svg width={viewport.width} height={viewport.height}>
      {range(1, RING_COUNT + 1).map((ringNumber) => (
        <Circle
          key={ringNumber}
          cx={center.x}
          cy={center.y}
          r={ringNumber * ringSpacing}
          fill="none"
          stroke={colors.outline}
          strokeOpacity={0.3}
        />
      ))}
      {geofence && (
        <Circle
          cx={center.x}
          cy={center.y}
          r={geofence.radiusMeters / getMetersPerPoint(viewport)}
          fill={colors.primary}
          fillOpacity={0.12}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      )}
      {route && <RouteLine from={toPoint(route.from, viewport)} to={toPoint(route.to, viewport)} />}
    </Svg>
  );
}

function RouteLine({ from, to }: { from: Point; to: Point }) {
  const { colors } = useTheme();
  return (
    <Line
      x1={from.x}
      y1={from.y}
      x2={to.x}
      y2={to.y}
      stroke={colors.primary}
      strokeWidth={5}
      strokeLinecap="round"
      strokeDasharray="2 10"
    />
  );
}
