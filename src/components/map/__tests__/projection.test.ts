import { describe, expect, it } from 'vitest';

import { getDistanceMeters, offsetCoordinates } from '@/src/domain/geo/coordinates';
import { fitRegion } from '@/src/domain/geo/mapRegion';

import {
  getMetersPerPoint,
  getScaleBar,
  panRegion,
  toCoordinates,
  toPoint,
  zoomRegion,
} from '../projection';

const center = { lat: 53.83, lng: -1.5 };
const viewport = { region: fitRegion([center], 800), width: 400, height: 600 };

describe('getMetersPerPoint', () => {
  it('fits the region to the shorter side', () => {
    expect(getMetersPerPoint(viewport)).toBeCloseTo(2);
  });
});

describe('toPoint', () => {
  it('projects north upwards and east to the right', () => {
    const position = offsetCoordinates(center, 200, 100);

    const point = toPoint(position, viewport);

    expect(point.x).toBeCloseTo(250);
    expect(point.y).toBeCloseTo(200);
  });
});

describe('toCoordinates', () => {
  it('is the inverse of toPoint', () => {
    const position = offsetCoordinates(center, -310, 120);

    const result = toCoordinates(toPoint(position, viewport), viewport);

    expect(getDistanceMeters(result, position)).toBeCloseTo(0);
  });
});

describe('panRegion', () => {
  it('moves the content by offset', () => {
    const region = panRegion(viewport, { x: 30, y: 0 });

    expect(toPoint(center, { ...viewport, region }).x).toBeCloseTo(230);
  });
});

describe('zoomRegion', () => {
  it('halves the metres per point at a scale of 2', () => {
    const region = zoomRegion(viewport.region, 2);

    expect(getMetersPerPoint({ ...viewport, region })).toBeCloseTo(1);
  });

  it('limits the magnification', () => {
    expect(zoomRegion(viewport.region, 1e9)).toEqual(zoomRegion(viewport.region, 1e3));
  });
});

describe('getScaleBar', () => {
  it.each([
    [1.66, 100],
    [1.67, 200],
    [6, 500],
    [10, 1000],
  ])('at %d metres per point, shows %d metres', (metersPerPoint, expected) => {
    const region = zoomRegion(viewport.region, getMetersPerPoint(viewport) / metersPerPoint);

    expect(getScaleBar({ ...viewport, region }).meters).toBe(expected);
  });
});
