import { addDays, subHours, subMinutes, subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildClient, buildVisit } from '@/dev/fixtures/builders';

import { offsetCoordinates } from '../../geo/coordinates';
import type { PositionFix } from '../../geo/positionFix';
import { getStartRestriction, type StartConditions } from '../startRestriction';

const now = new Date('2027-01-12T10:00Z');
const client = buildClient();

function buildFix(distanceMeters: number, overrides: Partial<PositionFix> = {}): PositionFix {
  return {
    ...offsetCoordinates(client, distanceMeters),
    accuracyM: 8,
    at: now,
    isMocked: false,
    ...overrides,
  };
}

function getMessage(overrides: Partial<StartConditions>): string | undefined {
  return getStartRestriction({
    visit: buildVisit({ scheduledStart: now }),
    client,
    hasOtherVisitInProgress: false,
    permission: 'granted',
    fix: buildFix(0),
    now,
    ...overrides,
  })?.message;
}

describe('getStartRestriction', () => {
  it.each<[string, Partial<StartConditions>]>([
    ['just inside the geofence', { fix: buildFix(149.9) }],
    ['with an accuracy of exactly 100 m', { fix: buildFix(0, { accuracyM: 100 }) }],
    ['with a fix exactly 60 s old', { fix: buildFix(0, { at: subSeconds(now, 60) }) }],
    [
      'of a late visit',
      { visit: buildVisit({ scheduledStart: subMinutes(now, 30), status: 'late' }) },
    ],
  ])('allows a start %s', (_description, conditions) => {
    expect(getMessage(conditions)).toBeUndefined();
  });

  it.each<[string, Partial<StartConditions>]>([
    ['You are 420 m away (limit 150 m)', { fix: buildFix(420) }],
    ['You are 151 m away (limit 150 m)', { fix: buildFix(150.2) }],
    ["Not today's visit", { visit: buildVisit({ scheduledStart: addDays(now, 1) }) }],
    ['This visit was missed', { visit: buildVisit({ scheduledStart: subHours(now, 1) }) }],
    [
      'This visit was cancelled',
      { visit: buildVisit({ scheduledStart: now, status: 'cancelled' }) },
    ],
    ['End your current visit first', { hasOtherVisitInProgress: true }],
    ['Location is switched off', { permission: 'denied' }],
    ['Precise location is switched off', { permission: 'approximate' }],
    ['Finding your location', { fix: null }],
    ['only accurate to 101 m', { fix: buildFix(0, { accuracyM: 100.2 }) }],
    ['out of date', { fix: buildFix(0, { at: subSeconds(now, 61) }) }],
    ['Another app is changing your location', { fix: buildFix(0, { isMocked: true }) }],
  ])('reports "%s"', (expected, conditions) => {
    expect(getMessage(conditions)).toContain(expected);
  });
});
