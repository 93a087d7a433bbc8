import type { LocationObject } from 'expo-location';
import { expect, it } from 'vitest';

import { toPositionFix } from '../toPositionFix';

const FIX_TIME = new Date('2027-01-12T10:00Z');

function buildLocation(accuracy: number | null): LocationObject {
  return {
    coords: {
      latitude: 53.8,
      longitude: -1.5,
      accuracy,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
    timestamp: FIX_TIME.getTime(),
  };
}

it('converts a location', () => {
  const fix = toPositionFix(buildLocation(8));

  expect(fix).toEqual({ lat: 53.8, lng: -1.5, accuracyM: 8, at: FIX_TIME, isMocked: false });
});

it('marks a mocked location', () => {
  expect(toPositionFix({ ...buildLocation(8), mocked: true }).isMocked).toBe(true);
});

it.each([null, 0, -1])('treats the unknown accuracy %s as inaccurate', (accuracy) => {
  expect(toPositionFix(buildLocation(accuracy)).accuracyM).toBe(10_000);
});
