import { clamp } from 'es-toolkit/math/clamp';

import {
  getMetersPerLngDegree,
  METERS_PER_DEGREE,
  offsetCoordinates,
  type Coordinates,
} from '@/src/domain/geo/coordinates';
import type { MapRegion } from '@/src/domain/geo/mapRegion';

const MIN_LAT_DELTA = 0.0005;
const MAX_LAT_DELTA = 20;
const MAX_LATITUDE = 85;
const MAX_SCALE_BAR_LENGTH = 120;

export interface Point {
  x: number;
  y: number;
}

/** A north-up, flat-earth view of `region`, with `width` and `height` in points. */
export interface Viewport {
  region: MapRegion;
  width: number;
  height: number;
}

/** Returns the smallest scale at which the whole region is visible. */
export function getMetersPerPoint({ region, width, height }: Viewport): number {
  const widthMeters = region.lngDelta * getMetersPerLngDegree(region);
  const heightMeters = Math.max(region.latDelta, MIN_LAT_DELTA) * METERS_PER_DEGREE;
  return Math.max(widthMeters / width, heightMeters / height);
}

export function toPoint(position: Coordinates, viewport: Viewport): Point {
  const { region, width, height } = viewport;
  const metersPerPoint = getMetersPerPoint(viewport);
  return {
    x: width / 2 + ((position.lng - region.lng) * getMetersPerLngDegree(region)) / metersPerPoint,
    y: height / 2 - ((position.lat - region.lat) * METERS_PER_DEGREE) / metersPerPoint,
  };
}

export function toCoordinates({ x, y }: Point, viewport: Viewport): Coordinates {
  const { region, width, height } = viewport;
  const metersPerPoint = getMetersPerPoint(viewport);
  return offsetCoordinates(
    region,
    (height / 2 - y) * metersPerPoint,
    (x - width / 2) * metersPerPoint,
  );
}

/** Returns the region after the map's content is dragged by `offset`. */
export function panRegion(viewport: Viewport, offset: Point): MapRegion {
  const center = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  const { lat, lng } = toCoordinates(center, viewport);
  return { ...viewport.region, lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE), lng };
}

/** Returns `region` magnified by `scale` about its centre. */
export function zoomRegion(region: MapRegion, scale: number): MapRegion {
  const latDelta = clamp(region.latDelta / scale, MIN_LAT_DELTA, MAX_LAT_DELTA);
  return { ...region, latDelta, lngDelta: (region.lngDelta * latDelta) / region.latDelta };
}

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `maxMeters`. */
function getScaleBarMeters(maxMeters: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const multiplier = [5, 2].find((candidate) => candidate * magnitude <= maxMeters) ?? 1;
  return multiplier * magnitude;
}

/** Returns the round distance that the scale bar shows, and its length in points. */
export function getScaleBar(viewport: Viewport): { meters: number; length: number } {
  const metersPerPoint = getMetersPerPoint(viewport);
  const meters = getScaleBarMeters(MAX_SCALE_BAR_LENGTH * metersPerPoint);
  return { meters, length: meters / metersPerPoint };
}
