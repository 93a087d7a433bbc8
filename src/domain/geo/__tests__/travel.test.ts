import { describe, expect, it } from 'vitest';

import { offsetCoordinates } from '../coordinates';
import { estimateTravel } from '../travel';

const ORIGIN = { lat: 53.8, lng: -1.5 };

describe('estimateTravel', () => {
  it.each([
    { travelMode: 'car', drivingSpeedKmh: 35, seconds: 387 },
    { travelMode: 'car', drivingSpeedKmh: 20, seconds: 588 },
    { travelMode: 'bicycle', drivingSpeedKmh: 35, seconds: 585 },
    { travelMode: 'walking', drivingSpeedKmh: 35, seconds: 1872 },
  ] as const)('returns $seconds s for 2 km by $travelMode', ({ seconds, ...settings }) => {
    const travel = estimateTravel(ORIGIN, offsetCoordinates(ORIGIN, 2000), settings);

    expect(travel).toEqual({ meters: 2600, seconds });
  });

  it('returns zero for two pins on one house', () => {
    const travel = estimateTravel(ORIGIN, offsetCoordinates(ORIGIN, 4), {
      travelMode: 'car',
      drivingSpeedKmh: 35,
    });

    expect(travel).toEqual({ meters: 0, seconds: 0 });
  });
});
