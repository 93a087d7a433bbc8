import * as z from 'zod';

import { getDistanceMeters, type Coordinates } from './coordinates';

export const travelModeSchema = z.enum(['car', 'bicycle', 'walking']);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  car: 'Car',
  bicycle: 'Bicycle',
  walking: 'Walking',
};

export const METERS_PER_MILE = 1609.344;

const DETOUR_FACTOR = 1.3;
const CAR_OVERHEAD_SECONDS = 120;
const BICYCLE_SPEED_KMH = 16;
const WALKING_SPEED_KMH = 5;
/** Two pins placed by hand on one house never coincide exactly. */
const SAME_ADDRESS_METERS = 10;

export interface TravelSettings {
  travelMode: TravelMode;
  drivingSpeedKmh: number;
}

export interface TravelEstimate {
  meters: number;
  seconds: number;
}

export const NO_TRAVEL: TravelEstimate = { meters: 0, seconds: 0 };

/** Returns the one estimate that screens, the rota and pay all use. It needs no network. */
export function estimateTravel(
  from: Coordinates,
  to: Coordinates,
  { travelMode, drivingSpeedKmh }: TravelSettings,
): TravelEstimate {
  const straightLineMeters = getDistanceMeters(from, to);
  if (straightLineMeters <= SAME_ADDRESS_METERS) return NO_TRAVEL;

  const speedsKmh = {
    car: drivingSpeedKmh,
    bicycle: BICYCLE_SPEED_KMH,
    walking: WALKING_SPEED_KMH,
  };
  const meters = straightLineMeters * DETOUR_FACTOR;
  const movingSeconds = (meters / 1000 / speedsKmh[travelMode]) * 3600;
  const overheadSeconds = travelMode === 'car' ? CAR_OVERHEAD_SECONDS : 0;
  return { meters: Math.round(meters), seconds: Math.round(movingSeconds + overheadSeconds) };
}
