import { addMinutes, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';

import type { Alert } from '../../alerts/alert';
import { getPinMoveRestriction, getRebookRestriction } from '../remedyRestrictions';

const createdAt = new Date('2027-01-12T10:00Z');
const position = { lat: 53.8, lng: -1.5, accuracyM: 100, at: createdAt };

describe('getPinMoveRestriction', () => {
  it.each<[string | null, Partial<Alert>]>([
    [null, {}],
    ['This alert is not about starting a visit', { category: 'sos' }],
    ['The carer’s phone sent no position', { position: null }],
    [
      'The carer’s position is only accurate to 101 m',
      { position: { ...position, accuracyM: 101 } },
    ],
    [
      'The carer’s position was out of date',
      { position: { ...position, at: subMinutes(createdAt, 3) } },
    ],
  ])('returns %s', (expected, overrides) => {
    const alert = buildAlert({
      category: 'cannot_start',
      createdAt,
      receivedAt: createdAt,
      position,
      ...overrides,
    });

    expect(getPinMoveRestriction(alert)).toBe(expected);
  });

  it('accepts a current position from a phone whose clock is 10 minutes fast', () => {
    const alert = buildAlert({
      category: 'cannot_start',
      createdAt: addMinutes(position.at, 10),
      receivedAt: position.at,
      position,
    });

    expect(getPinMoveRestriction(alert)).toBeNull();
  });
});

describe('getRebookRestriction', () => {
  const overnightVisit = buildVisit({
    scheduledStart: new Date('2027-01-12T23:45Z'),
    scheduledEnd: new Date('2027-01-13T07:00Z'),
  });

  it('refuses an overnight visit before midnight', () => {
    const restriction = getRebookRestriction(overnightVisit, new Date('2027-01-12T23:59Z'));

    expect(restriction).toBe('This visit can still be started');
  });

  it('allows an overnight visit from midnight', () => {
    expect(getRebookRestriction(overnightVisit, new Date('2027-01-13T00:00Z'))).toBeNull();
  });
});
