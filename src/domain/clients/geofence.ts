import { getDistanceMeters, type Coordinates } from '../geo/coordinates';
import type { Client } from './client';

export function isInsideGeofence(position: Coordinates, client: Client): boolean {
  return getDistanceMeters(position, client) <= client.geofenceMeters;
}
