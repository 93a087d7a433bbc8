import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { clusterByDistance } from '../clusterByDistance';
import { getDistanceMeters, offsetCoordinates, type Coordinates } from '../coordinates';

const RADIUS_METERS = 500;
/** Covers the difference between the flat-earth grid and the haversine distance. */
const TOLERANCE_METERS = 2;
/** The points straddle longitude 0, so grid cells have both signs. */
const GREENWICH = { lat: 51.48, lng: 0 };

const offsetArbitrary = fc.integer({ min: -2000, max: 2000 });
const pointsArbitrary = fc.array(
  fc
    .tuple(offsetArbitrary, offsetArbitrary)
    .map(([north, east]) => offsetCoordinates(GREENWICH, north, east)),
  { maxLength: 60, size: 'max' },
);

function assertForAllPoints(assertion: (points: Coordinates[]) => void) {
  return fc.assert(fc.property(pointsArbitrary, assertion), { seed: 1 });
}

describe('clusterByDistance', () => {
  it('puts every item in exactly one cluster', () =>
    assertForAllPoints((points) => {
      const clusters = clusterByDistance(points, RADIUS_METERS);

      const indexes = clusters.flat().map((point) => points.indexOf(point));
      expect(indexes.sort((left, right) => left - right)).toEqual([...points.keys()]);
    }));

  it('keeps every item within radiusMeters of its cluster', () =>
    assertForAllPoints((points) => {
      const clusters = clusterByDistance(points, RADIUS_METERS);

      const distances = clusters.flatMap((cluster) =>
        cluster.map((point) => getDistanceMeters(point, cluster[0])),
      );
      expect(Math.max(...distances)).toBeLessThan(RADIUS_METERS + TOLERANCE_METERS);
    }));

  it('keeps clusters at least radiusMeters apart', () =>
    assertForAllPoints((points) => {
      const clusters = clusterByDistance(points, RADIUS_METERS);

      const distances = clusters.flatMap(([center], index) =>
        clusters.slice(index + 1).map(([otherCenter]) => getDistanceMeters(center, otherCenter)),
      );
      expect(Math.min(...distances)).toBeGreaterThan(RADIUS_METERS - TOLERANCE_METERS);
    }));
});
