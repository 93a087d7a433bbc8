import { expect, it } from 'vitest';

import { describeHealthConcern } from '../healthConcern';
import type { LogType } from '../observationLog';

const recordedAt = new Date('2027-01-12T10:00Z');
const WEIGHTS = [
  { value: 64, recordedAt: new Date('2027-01-05T10:00Z') },
  { value: 66, recordedAt: new Date('2026-07-13T10:00Z') },
  { value: 80, recordedAt: new Date('2026-07-11T10:00Z') },
];

it.each<[LogType, number, string | null]>([
  ['pain', 6, null],
  ['pain', 7, 'Pain is high at 7 / 10.'],
  ['temperature', 35, 'Temperature is low at 35.0 °C.'],
  ['temperature', 35.1, null],
  ['temperature', 38, null],
  ['temperature', 38.1, 'Temperature is high at 38.1 °C.'],
  ['fluid', 20, null],
])('describes %s %d as %s', (type, value, expected) => {
  expect(describeHealthConcern(type, { value, recordedAt }, [])).toBe(expected);
});

it('reports a weight exactly 5% below the highest of the last six months', () => {
  expect(describeHealthConcern('weight', { value: 62.7, recordedAt }, WEIGHTS)).toBe(
    'Weight is 62.7 kg, which is 5% below the highest of the last six months (66 kg).',
  );
});

it('ignores a loss of just under 5%', () => {
  expect(describeHealthConcern('weight', { value: 62.71, recordedAt }, WEIGHTS)).toBeNull();
});

it('ignores a first weight', () => {
  expect(describeHealthConcern('weight', { value: 40, recordedAt }, [])).toBeNull();
});
