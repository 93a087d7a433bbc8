import { describe, expect, it } from 'vitest';

import { buildLatestPosition } from '@/dev/fixtures/safetyBuilders';

import { offsetCoordinates } from '../../geo/coordinates';
import type { ActiveCarer } from '../activeCarers';
import { clusterCarers, isSeparable } from '../carerClusters';

function buildCarer(northMeters: number, overrides: Partial<ActiveCarer> = {}): ActiveCarer {
  const position = buildLatestPosition(offsetCoordinates({ lat: 53.8, lng: -1.5 }, northMeters));
  return {
    staffId: 'carer',
    position,
    visit: undefined,
    lastSeenAt: position.at,
    status: 'current',
    ...overrides,
  };
}

describe('clusterCarers', () => {
  it('keeps a carer with an SOS out of a cluster', () => {
    const carers = [buildCarer(0, { status: 'sos' }), buildCarer(5), buildCarer(10)];

    const clusters = clusterCarers(carers, 500);

    expect(clusters).toMatchObject([
      [{ status: 'current' }, { status: 'current' }],
      [{ status: 'sos' }],
    ]);
  });

  it('omits a carer without a position', () => {
    expect(clusterCarers([buildCarer(0, { position: null })], 500)).toEqual([]);
  });
});

describe('isSeparable', () => {
  it.each([
    [10, false],
    [300, true],
  ])('for carers %i m apart returns %s', (distanceMeters, expected) => {
    const clusters = clusterCarers([buildCarer(0), buildCarer(distanceMeters)], 500);

    expect(clusters.map(isSeparable)).toEqual([expected]);
  });
});
