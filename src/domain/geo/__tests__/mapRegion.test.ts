import { expect, it } from 'vitest';

import { offsetCoordinates } from '../coordinates';
import { fitRegionToGeofence } from '../mapRegion';

it('fitRegionToGeofence contains the edge of the geofence opposite to `position`', () => {
  const client = { lat: 53.8, lng: -1.5, geofenceMeters: 150 };

  const region = fitRegionToGeofence(client, offsetCoordinates(client, -260));

  expect(region.lat + region.latDelta / 2).toBeGreaterThan(offsetCoordinates(client, 150).lat);
});
