import { describe, expect, it } from 'vitest';

import type { Visit } from '../../visits/visit';
import { formatClash } from '../formatRota';
import type { RotaRecords } from '../rotaDay';
import { getTimelineScale } from '../timeline';
import { buildAvailabilityEntry, buildTestRota, planVisit } from './rotaScenario';

/** Returns the warnings for `visit`, which must be Amy's. */
function getWarnings(
  visit: Visit,
  { visits = [], availability = [] }: Partial<RotaRecords>,
): string[] {
  const { carerDays, clientsById } = buildTestRota({ visits: [visit, ...visits], availability });
  const clashes = carerDays[0]?.clashesByVisitId.get(visit.id) ?? [];
  return clashes.map((clash) => formatClash(clash, clientsById, 'Europe/London'));
}

describe('clashes', () => {
  const visit = planVisit('amy', '10:00', '10:45');

  it('warns of an overlap', () => {
    const visits = [planVisit('amy', '10:30', '11:00', { clientId: 'distant' })];

    expect(getWarnings(visit, { visits })).toEqual(['With Alan Firth 10:30–11:00']);
  });

  it('warns of unavailability', () => {
    const availability = [buildAvailabilityEntry('amy', 'unavailable', '07:00', '10:15')];

    expect(getWarnings(visit, { availability })).toEqual(['Unavailable 07:00–10:15']);
  });

  it('warns of too little time to travel from the previous visit', () => {
    const visits = [planVisit('amy', '09:00', '09:48', { clientId: 'distant' })];

    expect(getWarnings(visit, { visits })).toEqual([
      'Needs about 13 min to get from Alan Firth (12 min gap)',
    ]);
  });

  it('warns of too little time to travel to the next visit', () => {
    const visits = [planVisit('amy', '10:45', '11:15', { clientId: 'distant' })];

    expect(getWarnings(visit, { visits })).toEqual([
      'Needs about 13 min to get to Alan Firth (no gap)',
    ]);
  });

  it('accepts a gap equal to the travel time', () => {
    const visits = [planVisit('amy', '09:00', '09:47', { clientId: 'distant' })];

    expect(getWarnings(visit, { visits })).toEqual([]);
  });

  it('accepts consecutive visits at one address', () => {
    expect(getWarnings(visit, { visits: [planVisit('amy', '10:45', '11:15')] })).toEqual([]);
  });

  it('ignores an overlap with the visit that it was rebooked from', () => {
    const visits = [
      planVisit('amy', '09:45', '10:30', { status: 'missed', rebookedAsVisitId: visit.id }),
    ];

    expect(getWarnings(visit, { visits })).toEqual([]);
  });

  it('ignores a cancelled visit', () => {
    const visits = [planVisit('amy', '10:00', '10:45', { status: 'cancelled' })];

    expect(getWarnings(visit, { visits })).toEqual([]);
  });

  it('warns when an overnight visit runs into unavailability on the next day', () => {
    const availability = [{ ...buildAvailabilityEntry('amy', 'unavailable'), date: '2027-01-14' }];

    const warnings = getWarnings(planVisit('amy', '22:00', '07:00'), { availability });

    expect(warnings).toEqual(['Unavailable all day']);
  });
});

describe('uncoveredVisits', () => {
  it('lists the visits with no carer or an unavailable one in time order', () => {
    const unassignedVisit = planVisit(null, '12:00', '12:30');
    const absentCarerVisit = planVisit('tom', '09:00', '09:30');

    const { uncoveredVisits } = buildTestRota({
      visits: [unassignedVisit, absentCarerVisit, planVisit('tom', '14:00', '14:30')],
      availability: [buildAvailabilityEntry('tom', 'unavailable', '08:00', '13:00')],
    });

    expect(uncoveredVisits).toEqual([absentCarerVisit, unassignedVisit]);
  });

  it('omits a visit that is already missed', () => {
    const visits = [planVisit(null, '09:00', '09:30')];

    const { uncoveredVisits } = buildTestRota({ visits }, new Date('2027-01-13T10:00Z'));

    expect(uncoveredVisits).toEqual([]);
  });
});

it.each([
  ['21:00', '22:00', '07:00'],
  ['22:00', '07:00', '00:00'],
])(
  'starts the timeline of a day with a visit from %s to %s at %s',
  (startTime, endTime, expectedLabel) => {
    const rotaDay = buildTestRota({ visits: [planVisit('amy', startTime, endTime)] });

    expect(getTimelineScale(rotaDay, 'Europe/London').labels[0]).toBe(expectedLabel);
  },
);

it("counts only the day's part of an overnight visit in plannedMinutes", () => {
  const { carerDays } = buildTestRota({ visits: [planVisit('amy', '22:00', '07:00')] });

  expect(carerDays[0]?.plannedMinutes).toBe(120);
});
