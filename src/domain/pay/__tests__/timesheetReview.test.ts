import { addMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildLine } from '@/dev/fixtures/payBuilders';

import type { Visit } from '../../visits/visit';
import {
  createReview,
  getLineFlags,
  getSuggestedMinutes,
  type TimesheetReview,
} from '../timesheetReview';

const START = new Date('2027-01-04T10:00Z');

function buildCompletedVisit(overrides: Partial<Visit> = {}): Visit {
  return buildVisit({ status: 'completed', scheduledStart: START, ...overrides });
}

describe('getLineFlags', () => {
  it.each([
    [29, ['too_short']],
    [30, []],
    [120, []],
    [121, ['too_long']],
  ])('gives %i of 60 planned minutes the flags %j', (workedMinutes, expectedFlags) => {
    const line = buildLine({ plannedMinutes: 60, workedMinutes });

    expect(getLineFlags(buildCompletedVisit(), line)).toEqual(expectedFlags);
  });

  it.each(['attendance_recorded', 'closed'] as const)('flags the manager entry %s', (kind) => {
    const visit = buildCompletedVisit({
      managerEntry: { kind, managerId: 'manager', reason: 'Flat battery' },
    });

    expect(getLineFlags(visit, buildLine())).toEqual([kind]);
  });

  it.each([
    ['a measured offset at arrival', { arrivalClockOffsetMs: 600_000 }],
    ['a measured offset at departure', { departureClockOffsetMs: -600_000 }],
    [
      'a departure that was received before it happened',
      { departureReceivedAt: addMinutes(START, 20) },
    ],
  ])('flags a wrong clock from %s', (_, overrides) => {
    expect(getLineFlags(buildCompletedVisit(overrides), buildLine())).toEqual(['wrong_clock']);
  });

  it('does not flag a visit that was sent hours later', () => {
    const visit = buildCompletedVisit({ departureReceivedAt: addMinutes(START, 300) });

    expect(getLineFlags(visit, buildLine())).toEqual([]);
  });
});

describe('getSuggestedMinutes', () => {
  /** Returns a review of 100 recorded and 45 planned minutes. */
  function buildReview(overrides: Partial<TimesheetReview>): TimesheetReview {
    return createReview({ ...buildLine({ workedMinutes: 100 }), kind: 'line', ...overrides });
  }

  it.each([
    ['too_long', -55],
    ['completed_twice', -100],
    ['wrong_clock', 0],
  ] as const)('for the flag %s returns %i', (flag, expectedMinutes) => {
    expect(getSuggestedMinutes(buildReview({ flags: [flag] }), true)).toBe(expectedMinutes);
  });

  it('returns the recorded time of rejected care', () => {
    expect(getSuggestedMinutes(buildReview({ kind: 'rejection' }), false)).toBe(100);
  });

  it('returns 0 for rejected care that already has a line', () => {
    expect(getSuggestedMinutes(buildReview({ kind: 'rejection' }), true)).toBe(0);
  });
});
