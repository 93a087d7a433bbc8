import { addDays } from 'date-fns';
import { compact, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';

import { toLocalTime } from '../../time/zonedTime';
import { getPlannedMinutes, type Visit } from '../../visits/visit';
import {
  generateVisits,
  reconcileVisits,
  toNewSeries,
  type SeriesConditions,
} from '../seriesVisits';
import type { SeriesDetails } from '../visitSeries';

const CONDITIONS: SeriesConditions = {
  pause: null,
  timeZone: 'Europe/London',
  now: new Date('2027-01-11T08:00Z'),
};

function generateSeries(
  details: Partial<SeriesDetails>,
  conditions: Partial<SeriesConditions> = {},
) {
  const { series, changes } = generateVisits(toNewSeries(buildSeriesDetails(details), 'manager'), {
    ...CONDITIONS,
    ...conditions,
  });
  return { series, visits: compact(changes.map((change) => change.after)) };
}

describe('generateVisits', () => {
  it.each([
    ['forward', '2027-03-20T08:00Z', [10, 9]],
    ['back', '2027-10-20T08:00Z', [9, 10]],
  ])('keeps a 10:00 series at 10:00 when the clocks go %s', (_direction, now, expectedUtcHours) => {
    const { visits } = generateSeries({ startTime: '10:00' }, { now: new Date(now) });

    const starts = visits.map((visit) => visit.scheduledStart);
    expect(uniq(starts.map((start) => toLocalTime(start, 'Europe/London')))).toEqual(['10:00']);
    expect(uniq(starts.map((start) => start.getUTCHours()))).toEqual(expectedUtcHours);
  });

  it('generates four weeks ahead', () => {
    const { visits } = generateSeries({});

    expect(visits.at(-1)?.seriesDate).toBe('2027-02-08');
  });

  it('creates nothing when it runs twice', () => {
    const { series } = generateSeries({});

    expect(generateVisits(series, CONDITIONS).changes).toEqual([]);
  });

  it('makes up for the days on which it did not run', () => {
    const { series } = generateSeries({});

    const { changes } = generateVisits(series, { ...CONDITIONS, now: addDays(CONDITIONS.now, 2) });

    expect(changes.map(({ after }) => after?.seriesDate)).toEqual(['2027-02-09', '2027-02-10']);
  });

  it('skips a visit that would already be late', () => {
    const { visits } = generateSeries({}, { now: new Date('2027-01-11T10:20Z') });

    expect(visits[0]?.seriesDate).toBe('2027-01-12');
  });

  it('generates the first week of a series that starts beyond the horizon', () => {
    const { visits } = generateSeries({ startDate: '2027-06-01', weekdays: [1] });

    expect(visits.map((visit) => visit.seriesDate)).toEqual(['2027-06-07']);
  });

  it('shortens an overnight visit on the night when the clocks go forward', () => {
    const night = { startTime: '22:00', endTime: '07:00' };

    const { visits } = generateSeries({ ...night, startDate: '2027-03-26', endDate: '2027-03-27' });

    expect(visits.map(getPlannedMinutes)).toEqual([9 * 60, 8 * 60]);
  });

  it.each([
    ['01:00', '02:00', 60],
    ['01:30', '02:15', 45],
  ])(
    'keeps the length of a visit from %s to %s when the clocks skip its start',
    (startTime, endTime, expectedMinutes) => {
      const { visits } = generateSeries({
        startTime,
        endTime,
        startDate: '2027-03-28',
        endDate: '2027-03-28',
      });

      expect(visits.map(getPlannedMinutes)).toEqual([expectedMinutes]);
    },
  );

  it('creates the visits within a pause as paused', () => {
    const pause = { startDate: '2027-01-12', endDate: '2027-01-12' };

    const { visits } = generateSeries({ endDate: '2027-01-13' }, { pause });

    expect(visits.map((visit) => visit.status)).toEqual(['scheduled', 'cancelled', 'scheduled']);
  });
});

describe('reconcileVisits', () => {
  /** Edits a series whose only visit has `visitFields`, and returns that visit if it changed. */
  function editSeries(seriesFields: Partial<SeriesDetails>, visitFields: Partial<Visit> = {}) {
    const { series, visits } = generateSeries({ endDate: '2027-01-11' });
    const storedVisits = visits.map((visit) => ({ ...visit, ...visitFields }));
    const update = reconcileVisits(
      { ...series, ...seriesFields },
      '2027-01-11',
      storedVisits,
      CONDITIONS,
    );
    return update.changes[0]?.after;
  }

  it('moves a visit and records its previous start', () => {
    expect(editSeries({ startTime: '09:30' })).toMatchObject({
      scheduledStart: new Date('2027-01-11T09:30Z'),
      previousScheduledStart: new Date('2027-01-11T10:00Z'),
    });
  });

  it('cancels a visit whose weekday was removed', () => {
    expect(editSeries({ weekdays: [2] })?.status).toBe('cancelled');
  });

  it('restores a visit that an earlier change to the series cancelled', () => {
    expect(editSeries({}, { status: 'cancelled' })?.status).toBe('scheduled');
  });

  it('leaves a visit unassigned if the new carer has its paired visit', () => {
    expect(editSeries({ carerId: 'tom' }, { pairedCarerId: 'tom' })?.carerId).toBeNull();
  });

  it('does not write a visit that already matches', () => {
    expect(editSeries({})).toBeUndefined();
  });

  it('keeps nextGenerationDate after visits that are stored beyond the horizon', () => {
    const { series, visits } = generateSeries({ startDate: '2027-02-08' });
    const startDate = '2027-01-12';

    const update = reconcileVisits({ ...series, startDate }, startDate, visits, CONDITIONS);

    expect(update.series.nextGenerationDate).toBe('2027-02-15');
  });

  it.each<[string, Partial<Visit>]>([
    ['in progress', { status: 'in_progress' }],
    ['completed', { status: 'completed' }],
    ['edited individually', { isEditedIndividually: true }],
  ])('does not change a visit that is %s', (_description, visitFields) => {
    expect(editSeries({ carerId: 'other' }, visitFields)).toBeUndefined();
  });
});
