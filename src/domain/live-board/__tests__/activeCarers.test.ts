import { subMinutes, subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';
import { buildLatestPosition } from '@/dev/fixtures/safetyBuilders';

import { getActiveCarers } from '../activeCarers';

const NOW = new Date('2027-01-12T10:00Z');
const NO_ACTIVITY = { positions: [], visitsInProgress: [], sosStaffIds: [] };

function buildVisitInProgress(elapsedMinutes: number) {
  return buildVisit({ status: 'in_progress', scheduledStart: subMinutes(NOW, elapsedMinutes) });
}

describe('getActiveCarers', () => {
  it.each([
    [599, 'current'],
    [600, 'stale'],
  ])('reports a ping that is %i seconds old as %s', (ageSeconds, status) => {
    const positions = [buildLatestPosition({ at: subSeconds(NOW, ageSeconds) })];

    expect(getActiveCarers({ ...NO_ACTIVITY, positions }, NOW)).toMatchObject([{ status }]);
  });

  it('flags a carer who has sent no ping in the 10 minutes since arriving', () => {
    const visitsInProgress = [buildVisitInProgress(10)];

    const carers = getActiveCarers({ ...NO_ACTIVITY, visitsInProgress }, NOW);

    expect(carers).toMatchObject([{ status: 'stale', position: null }]);
  });

  it('does not flag a carer whose arrival is more recent than their last ping', () => {
    const positions = [buildLatestPosition({ at: subMinutes(NOW, 30) })];
    const visitsInProgress = [buildVisitInProgress(1)];

    const carers = getActiveCarers({ ...NO_ACTIVITY, positions, visitsInProgress }, NOW);

    expect(carers).toMatchObject([{ status: 'current' }]);
  });

  it('omits a carer at shiftEndsAt', () => {
    const positions = [buildLatestPosition({ at: subMinutes(NOW, 1), shiftEndsAt: NOW })];

    expect(getActiveCarers({ ...NO_ACTIVITY, positions }, NOW)).toEqual([]);
  });

  it('hides the position of an ended shift although a visit is in progress', () => {
    const positions = [buildLatestPosition({ at: subMinutes(NOW, 1), shiftEndsAt: NOW })];
    const visitsInProgress = [buildVisitInProgress(20)];

    const carers = getActiveCarers({ ...NO_ACTIVITY, positions, visitsInProgress }, NOW);

    expect(carers).toMatchObject([{ position: null }]);
  });

  it('orders carers by SOS, then stale, then current', () => {
    const positions = [
      buildLatestPosition({ staffId: 'amy', at: NOW }),
      buildLatestPosition({ staffId: 'dan', at: subMinutes(NOW, 20) }),
      buildLatestPosition({ staffId: 'tom', at: NOW }),
    ];

    const carers = getActiveCarers({ ...NO_ACTIVITY, positions, sosStaffIds: ['tom'] }, NOW);

    expect(carers.map((carer) => carer.staffId)).toEqual(['tom', 'dan', 'amy']);
  });
});
