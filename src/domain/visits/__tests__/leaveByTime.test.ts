import { expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { formatLeaveByTime } from '../leaveByTime';

const TRAVEL_SECONDS = 250;

it.each([
  ['scheduled', '2027-07-13T08:41Z', '09:56'],
  ['scheduled', '2027-07-12T08:41Z', 'Tue 09:56'],
  ['scheduled', '2027-07-13T08:56Z', 'Now'],
  ['scheduled', '2027-07-13T12:00Z', null],
  ['in_progress', '2027-07-13T09:10Z', null],
] as const)('for a %s visit at 10:00 BST, at %s, returns %s', (status, now, expected) => {
  const visit = buildVisit({ status, scheduledStart: new Date('2027-07-13T09:00Z') });

  expect(formatLeaveByTime(visit, TRAVEL_SECONDS, new Date(now), 'Europe/London')).toBe(expected);
});
