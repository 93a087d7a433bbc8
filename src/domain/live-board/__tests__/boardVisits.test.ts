import { subHours, subMinutes } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import { getDueVisitsCutoff, groupUnfinishedVisits } from '../boardVisits';

const DAY_START = new Date('2027-01-12T00:00Z');
const NOW = new Date('2027-01-12T10:00Z');
const NO_VISITS = { in_progress: [], late: [], missed: [] };

describe('groupUnfinishedVisits', () => {
  it('omits a visit 14 minutes after scheduledStart', () => {
    const visit = buildVisit({ scheduledStart: subMinutes(NOW, 14) });

    expect(groupUnfinishedVisits([visit], DAY_START, NOW)).toEqual(NO_VISITS);
  });

  it('groups a visit stored as scheduled under late at the threshold', () => {
    const visit = buildVisit({ scheduledStart: subMinutes(NOW, 15) });

    expect(groupUnfinishedVisits([visit], DAY_START, NOW)).toEqual({ ...NO_VISITS, late: [visit] });
  });

  it('groups a visit stored as late under missed after scheduledEnd', () => {
    const visit = buildVisit({ status: 'late', scheduledStart: subMinutes(NOW, 46) });

    expect(groupUnfinishedVisits([visit], DAY_START, NOW)).toEqual({
      ...NO_VISITS,
      missed: [visit],
    });
  });

  it('omits a visit that was missed before dayStart', () => {
    const visit = buildVisit({ scheduledStart: subHours(DAY_START, 2) });

    expect(groupUnfinishedVisits([visit], DAY_START, NOW)).toEqual(NO_VISITS);
  });

  it('includes a missed overnight visit on the day of its scheduledEnd', () => {
    const visit = buildVisit({ scheduledStart: subMinutes(DAY_START, 15) });

    expect(groupUnfinishedVisits([visit], DAY_START, NOW).missed).toEqual([visit]);
  });

  it('includes a visit that has been in progress since an earlier day', () => {
    const visit = buildVisit({ status: 'in_progress', scheduledStart: subHours(DAY_START, 30) });

    expect(groupUnfinishedVisits([visit], DAY_START, NOW).in_progress).toEqual([visit]);
  });
});

describe('getDueVisitsCutoff', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it.each(['10:00:01', '10:14:59', '10:15:00'])('returns 10:15 at %s', (time) => {
    expect(getDueVisitsCutoff(new Date(`2027-01-12T${time}Z`))).toEqual(
      new Date('2027-01-12T10:15Z'),
    );
  });

  it('stays in the future during the hour that repeats when the clocks go back', () => {
    vi.stubEnv('TZ', 'Europe/London');

    const cutoff = getDueVisitsCutoff(new Date('2027-10-31T01:20Z'));

    expect(cutoff).toEqual(new Date('2027-10-31T01:30Z'));
  });
});
