import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildAlert } from '@/dev/fixtures/safetyBuilders';

import { getDuty, type DutySources } from '../duty';

const toTime = (time: string) => new Date(`2027-01-12T${time}Z`);

const MORNING_VISIT = buildVisit({ scheduledStart: toTime('10:00') });
const SHIFT: DutySources = { shiftStartedAt: toTime('09:00'), visits: [MORNING_VISIT], alerts: [] };

describe('getDuty', () => {
  it('returns null without a shift or a visit in progress', () => {
    expect(getDuty({ ...SHIFT, shiftStartedAt: null }, toTime('10:00'))).toBeNull();
  });

  it("sets endsAt 30 minutes after the day's last visit", () => {
    const visits = [MORNING_VISIT, buildVisit({ scheduledStart: toTime('16:00') })];

    expect(getDuty({ ...SHIFT, visits }, toTime('12:00'))?.endsAt).toEqual(toTime('17:15'));
  });

  it('returns null at endsAt', () => {
    expect(getDuty(SHIFT, toTime('11:15'))).toBeNull();
  });

  it('counts from the departure of a visit that overran', () => {
    const visits = [
      { ...MORNING_VISIT, status: 'completed' as const, departedAt: toTime('12:00') },
    ];

    expect(getDuty({ ...SHIFT, visits }, toTime('12:01'))?.endsAt).toEqual(toTime('12:30'));
  });

  it.each([
    ['a cancelled visit', buildVisit({ status: 'cancelled', scheduledStart: toTime('16:00') })],
    ["the next day's visit", buildVisit({ scheduledStart: new Date('2027-01-13T08:00Z') })],
  ])('does not extend the shift for %s', (_, visit) => {
    expect(getDuty({ ...SHIFT, visits: [MORNING_VISIT, visit] }, toTime('12:00'))).toBeNull();
  });

  it('gives 30 minutes to a shift that starts after the last visit', () => {
    const duty = getDuty({ ...SHIFT, shiftStartedAt: toTime('20:00') }, toTime('20:00'));

    expect(duty?.endsAt).toEqual(toTime('20:30'));
  });

  it('does not end during a visit in progress', () => {
    const visits = [{ ...MORNING_VISIT, status: 'in_progress' as const }];

    expect(getDuty({ ...SHIFT, visits }, toTime('23:00'))).toEqual({
      visitId: MORNING_VISIT.id,
      endsAt: null,
    });
  });

  it.each([
    buildAlert({ category: 'sos' }),
    buildAlert({ category: 'sos', status: 'acknowledged', ackAt: toTime('10:30') }),
  ])('does not end while an SOS is $status', (sos) => {
    expect(getDuty({ ...SHIFT, alerts: [sos] }, toTime('23:00'))).toEqual({
      visitId: null,
      endsAt: null,
    });
  });

  it.each([
    ['a resolved SOS', buildAlert({ category: 'sos', status: 'resolved' })],
    [
      "an earlier shift's SOS",
      buildAlert({ category: 'sos', status: 'acknowledged', ackAt: toTime('02:00') }),
    ],
    ['an open fall alert', buildAlert({ category: 'fall' })],
  ])('ends despite %s', (_, alert) => {
    expect(getDuty({ ...SHIFT, alerts: [alert] }, toTime('23:00'))).toBeNull();
  });
});
