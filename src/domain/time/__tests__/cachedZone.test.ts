import { expect, it } from 'vitest';

import { getCachedZone } from '../cachedZone';

it.each([
  ['Europe/London', '2027-03-28T01:00Z', [0, 60]],
  ['Europe/London', '2027-10-31T01:00Z', [60, 0]],
  ['America/St_Johns', '2027-03-14T05:30Z', [-210, -150]],
])('changes the offset of %s exactly at %s', (timeZone, transition, expectedOffsets) => {
  const zone = getCachedZone(timeZone);
  const transitionMs = Date.parse(transition);

  const offsets = [zone.offset(transitionMs - 1), zone.offset(transitionMs)];

  expect(offsets).toEqual(expectedOffsets);
});
