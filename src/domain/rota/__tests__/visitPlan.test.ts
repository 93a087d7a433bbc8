import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { getFormRevisions, getShiftedEndTime } from '../visitPlan';

it.each([
  ['defaults to 30 minutes', '', '', '09:00', '09:30'],
  ['keeps the length', '10:00', '10:45', '14:00', '14:45'],
  ['keeps the length of an overnight visit', '22:00', '07:00', '21:30', '06:30'],
  ['keeps an end that was chosen first', '', '11:00', '09:00', '11:00'],
])('getShiftedEndTime %s', (_description, startTime, endTime, nextStartTime, expected) => {
  expect(getShiftedEndTime({ startTime, endTime }, nextStartTime)).toBe(expected);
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
