import { expect, it } from 'vitest';

import { offsetCoordinates } from '../coordinates';
import { describeDirection } from '../direction';

const LEEDS = { lat: 53.8, lng: -1.55 };

it.each([
  [420, -20, '420 m to the north'],
  [495, 495, '700 m to the north-east'],
  [0, 300, '300 m to the east'],
  [-300, 5, '300 m to the south'],
  [-300, -5, '300 m to the south'],
  [-495, -495, '700 m to the south-west'],
  [0, -3219, '2.0 mi to the west'],
])('describes %d m north and %d m east as "%s"', (northMeters, eastMeters, expected) => {
  const destination = offsetCoordinates(LEEDS, northMeters, eastMeters);

  expect(describeDirection(LEEDS, destination)).toBe(`${expected}, in a straight line`);
});
