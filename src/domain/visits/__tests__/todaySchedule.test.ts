import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { getDayRange } from '../../time/zonedTime';
import { buildTodaySchedule } from '../todaySchedule';
import type { VisitStatus } from '../visit';

const DAY = getDayRange('2027-01-12', 'Europe/London');
const NOW = new Date('2027-01-12T10:00Z');

function buildVisitAt(start: string, status: VisitStatus = 'scheduled') {
  return buildVisit({ scheduledStart: new Date(`${start}Z`), status });
}

describe('buildTodaySchedule', () => {
  it('selects the earliest visit that can still be started', () => {
    const missed = buildVisitAt('2027-01-12T08:00');
    const next = buildVisitAt('2027-01-12T11:00');
    const later = buildVisitAt('2027-01-12T14:00');

    const schedule = buildTodaySchedule([later, next, missed], DAY, NOW);

    expect(schedule).toMatchObject({
      currentVisit: next,
      laterVisits: [later],
      missedVisits: [missed],
    });
  });

  it("keeps yesterday's visit while it is in progress", () => {
    const visit = buildVisitAt('2027-01-11T22:00', 'in_progress');

    const schedule = buildTodaySchedule([visit, buildVisitAt('2027-01-12T10:00')], DAY, NOW);

    expect(schedule.currentVisit).toBe(visit);
  });

  it('does not count a cancelled visit as planned', () => {
    const schedule = buildTodaySchedule([buildVisitAt('2027-01-12T11:00', 'cancelled')], DAY, NOW);

    expect(schedule.plannedVisits).toEqual([]);
  });

  it('finds the first uncancelled visit on a later day', () => {
    const visit = buildVisitAt('2027-01-14T08:00');

    const schedule = buildTodaySchedule(
      [visit, buildVisitAt('2027-01-13T08:00', 'cancelled')],
      DAY,
      NOW,
    );

    expect(schedule.nextDayVisit).toBe(visit);
  });
});
