import { addMinutes, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildAlert } from '@/dev/fixtures/safetyBuilders';

import type { Alert } from '../../alerts/alert';
import { getPinMoveRestriction } from '../remedyRestrictions';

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
