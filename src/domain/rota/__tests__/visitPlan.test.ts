import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';

import type { VisitPlan } from '../rotaCallables';
import { toNewSeries } from '../seriesVisits';
import { applyPlanEdits, getFormRevisions, getShiftedEndTime, toVisitPlan } from '../visitPlan';

it.each([
  ['defaults to 30 minutes', '', '', '09:00', '09:30'],
  ['keeps the length', '10:00', '10:45', '14:00', '14:45'],
  ['keeps the length of an overnight visit', '22:00', '07:00', '21:30', '06:30'],
  ['keeps an end that was chosen first', '', '11:00', '09:00', '11:00'],
])('getShiftedEndTime %s', (_description, startTime, endTime, nextStartTime, expected) => {
  expect(getShiftedEndTime({ startTime, endTime }, nextStartTime)).toBe(expected);
});

describe('toVisitPlan', () => {
  const series = toNewSeries(buildSeriesDetails({ carerId: 'amy' }), 'manager');
  const visit = buildVisit({
    carerId: 'bob',
    scheduledStart: new Date('2027-01-14T14:00Z'),
    seriesId: series.id,
    seriesDate: '2027-01-11',
  });

  it("takes the visit's values for scope visit", () => {
    expect(toVisitPlan({ visit, series }, 'visit', 'Europe/London')).toMatchObject({
      carerId: 'bob',
      date: '2027-01-14',
      startTime: '14:00',
      endTime: '14:45',
      tasks: visit.tasks,
    });
  });

  it("takes the series' values for scope following", () => {
    expect(toVisitPlan({ visit, series }, 'following', 'Europe/London')).toMatchObject({
      carerId: 'amy',
      date: '2027-01-11',
      startTime: '10:00',
      endTime: '10:45',
      tasks: series.tasks,
    });
  });
});

describe('applyPlanEdits', () => {
  const wash = { id: 'wash', title: 'Help with a wash' };
  const lunch = { id: 'lunch', title: 'Make lunch' };
  const bins = { id: 'bins', title: 'Put the bins out' };
  const walk = { id: 'walk', title: 'Go for a walk' };
  const basePlan: VisitPlan = {
    ...toVisitPlan({ visit: buildVisit(), series: null }, 'visit', 'Europe/London'),
    startTime: '10:00',
    endTime: '10:30',
    tasks: [lunch, wash],
  };
  const initialPlan = {
    ...basePlan,
    carerId: 'bob',
    startTime: '14:00',
    endTime: '14:45',
    tasks: [wash, bins],
  };

  it.each<[string, Partial<VisitPlan>, Partial<VisitPlan>]>([
    ['nothing from an unedited plan', {}, {}],
    ['a new carer', { carerId: 'cat' }, { carerId: 'cat' }],
    [
      'a new start',
      { startTime: '09:00', endTime: '09:45' },
      { startTime: '09:00', endTime: '09:30' },
    ],
    ['a new length', { endTime: '15:00' }, { endTime: '11:00' }],
    ['an added task', { tasks: [wash, bins, walk] }, { tasks: [wash, walk, lunch] }],
    ['a removed task', { tasks: [bins] }, { tasks: [lunch] }],
  ])('applies %s', (_description, edits, expectedChanges) => {
    const result = applyPlanEdits(basePlan, { initialPlan, plan: { ...initialPlan, ...edits } });

    expect(result).toEqual({ ...basePlan, ...expectedChanges });
  });
});

describe('getFormRevisions', () => {
  const initial = { visit: buildVisit({ revision: 1 }), series: null };

  it('follows a change to a field that the form does not edit', () => {
    const visit = { ...initial.visit, revision: 2, pairedVisitId: 'second' };

    expect(getFormRevisions(initial, { visit, series: null }).revision).toBe(2);
  });

  it('keeps the initial revision after a change that the form would overwrite', () => {
    const visit = { ...initial.visit, revision: 2, carerId: 'other' };

    expect(getFormRevisions(initial, { visit, series: null }).revision).toBe(1);
  });
});
