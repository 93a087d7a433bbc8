import { subHours, subMinutes, subSeconds } from 'date-fns';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { getResumeTime } from '../subscriptions/resumeTime';

const NEWEST_TIME = new Date('2027-01-12T10:00Z');

describe('getResumeTime', () => {
  it('is a minute before the newest record of a long history', () => {
    const recordTimes = range(30).map((index) => subHours(NEWEST_TIME, index));

    expect(getResumeTime(recordTimes)).toEqual(subMinutes(NEWEST_TIME, 1));
  });

  it('is null for a short history', () => {
    const recordTimes = range(5).map((index) => subHours(NEWEST_TIME, index));

    expect(getResumeTime(recordTimes)).toBeNull();
  });

  it('is null when the new query would return the same records', () => {
    const recordTimes = range(30).map((index) => subSeconds(NEWEST_TIME, index));

    expect(getResumeTime(recordTimes)).toBeNull();
  });
});
