import type { LocationObject } from 'expo-location';

import type { PositionFix } from '@/src/domain/geo/positionFix';

/** Large enough to fail every accuracy check, and finite so that it survives JSON. */
const UNKNOWN_ACCURACY_METERS = 10_000;

export function toPositionFix({ coords, timestamp, mocked }: LocationObject): PositionFix {
  // An unknown accuracy is null, 0 on Android, or negative on iOS.
  const accuracy = coords.accuracy ?? 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: accuracy > 0 ? accuracy : UNKNOWN_ACCURACY_METERS,
    at: new Date(timestamp),
    isMocked: mocked ?? false,
  };
}
