import {
  getMetersPerLngDegree,
  METERS_PER_DEGREE,
  offsetCoordinates,
  type Coordinates,
} from './coordinates';

/** A rectangle that a map shows in full: its centre, and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

const PADDING_FACTOR = 1.6;

/** Returns a padded region that contains `points` and is at least `minSpanMeters` on each side. */
export function fitRegion(
  points: readonly [Coordinates, ...Coordinates[]],
  minSpanMeters: number,
): MapRegion {
  const north = Math.max(...points.map((point) => point.lat));
  const south = Math.min(...points.map((point) => point.lat));
  const east = Math.max(...points.map((point) => point.lng));
  const west = Math.min(...points.map((point) => point.lng));
  const center = { lat: (north + south) / 2, lng: (east + west) / 2 };
  return {
    ...center,
    latDelta: Math.max((north - south) * PADDING_FACTOR, minSpanMeters / METERS_PER_DEGREE),
    lngDelta: Math.max(
      (east - west) * PADDING_FACTOR,
      minSpanMeters / getMetersPerLngDegree(center),
    ),
  };
}

/** Returns a padded region that contains the whole geofence of `client`, and `position` if any. */
export function fitRegionToGeofence(
  client: Coordinates & { geofenceMeters: number },
  position: Coordinates | null,
): MapRegion {
  const radiusMeters = client.geofenceMeters;
  const northEast = offsetCoordinates(client, radiusMeters, radiusMeters);
  const southWest = offsetCoordinates(client, -radiusMeters, -radiusMeters);
  return fitRegion([northEast, southWest, position ?? client], 2 * radiusMeters);
}
