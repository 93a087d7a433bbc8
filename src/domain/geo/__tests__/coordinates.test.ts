import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getDistanceMeters, offsetCoordinates } from '../coordinates';

const ukPointArbitrary = fc.record({
  lat: fc.double({ min: 50, max: 60.8, noNaN: true }),
  lng: fc.double({ min: -8, max: 1.8, noNaN: true }),
});
const offsetArbitrary = fc.integer({ min: -700, max: 700 });

describe('getDistanceMeters', () => {
  it('returns 343.6 km from London to Paris', () => {
    const meters = getDistanceMeters({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });

    expect(meters / 1000).toBeCloseTo(343.6, 1);
  });

  it('is within the 1 m tolerance of the flat-earth distance that the rules use', async () => {
    await fc.assert(
      fc.property(ukPointArbitrary, offsetArbitrary, offsetArbitrary, (origin, north, east) => {
        const meters = getDistanceMeters(origin, offsetCoordinates(origin, north, east));

        expect(Math.abs(meters - Math.hypot(north, east))).toBeLessThan(1);
      }),
      { seed: 1 },
    );
  });
});
