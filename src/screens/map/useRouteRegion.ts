import { useState } from 'react';

import type { Client } from '@/src/domain/clients/client';
import { fitRegionToGeofence, type MapRegion } from '@/src/domain/geo/mapRegion';

import type { RouteOrigin } from './useRouteOrigin';

/**
 * Returns a region around the geofence and the origin. It is fitted again when the origin appears or
 * the client's pin moves, but not on each fix, which would undo the user's pan and zoom.
 */
export function useRouteRegion(
  client: Client,
  { position, isCurrent }: RouteOrigin,
): { region: MapRegion; recentreMap: () => void } {
  const fitRoute = () => fitRegionToGeofence(client, position);
  const routeKey = [client.lat, client.lng, position !== null, isCurrent].join();
  const [camera, setCamera] = useState(() => ({ routeKey, region: fitRoute() }));
  const recentreMap = () => setCamera({ routeKey, region: fitRoute() });
  if (camera.routeKey !== routeKey) recentreMap();

  return { region: camera.region, recentreMap };
}
