import { expect, it } from 'vitest';

import { getAxisTicks } from '../trendAxis';

it.each([
  ['pain', [2, 3], [0, 5, 10]],
  ['temperature', [36.5, 37], [35, 37, 39]],
  ['temperature', [33.9, 40.1], [33, 37, 41]],
  ['fluid', [0, 1600], [0, 1000, 2000]],
  ['weight', [60, 60], [59, 60, 61]],
  ['weight', [0.5, 400], [0, 201, 402]],
] as const)('spans %s values %j with %j', (type, values, expected) => {
  expect(getAxisTicks(type, values)).toEqual(expected);
});
