import { describe, expect, it } from 'vitest';

import { buildStaff, buildVisit } from '@/dev/fixtures/builders';

import type { Visit } from '../../visits/visit';
import { formatFreeTime } from '../formatRota';
import { rankCarers } from '../rankCarers';
import type { RotaRecords } from '../rotaDay';
import { buildAvailabilityEntry, buildTestRota, planVisit } from './rotaScenario';

describe('rankCarers', () => {
  const visit = planVisit('tom', '12:00', '12:45');

  function getRanking(records: Partial<RotaRecords>, pastVisits: Visit[] = []): string[] {
    return rankCarers(visit, buildTestRota(records), pastVisits).map(({ staff }) => staff.id);
  }

  it("omits the visit's own carer", () => {
    expect(getRanking({})).toEqual(['amy', 'dan']);
  });

  it('omits deactivated staff', () => {
    expect(getRanking({ staff: [buildStaff({ active: false })] })).toEqual([]);
  });

  it('ranks a carer with a clash last', () => {
    const ranking = getRanking({
      visits: [planVisit('amy', '12:30', '13:00')],
      availability: [buildAvailabilityEntry('amy', 'available')],
    });

    expect(ranking).toEqual(['dan', 'amy']);
  });

  it('prefers offered hours to past visits', () => {
    const pastVisits = [buildVisit({ carerId: 'amy', clientId: 'home' })];

    const ranking = getRanking(
      { availability: [buildAvailabilityEntry('dan', 'available')] },
      pastVisits,
    );

    expect(ranking).toEqual(['dan', 'amy']);
  });

  it('treats two adjoining entries as one period of offered hours', () => {
    const availability = [
      buildAvailabilityEntry('dan', 'available', '08:00', '12:15'),
      buildAvailabilityEntry('dan', 'available', '12:15', '16:00'),
    ];

    expect(getRanking({ availability })).toEqual(['dan', 'amy']);
  });

  it('prefers a carer who is working to one who gave no hours', () => {
    expect(getRanking({ visits: [planVisit('dan', '09:00', '10:00')] })).toEqual(['dan', 'amy']);
  });

  it('prefers a carer who gave no hours to one who offered other hours', () => {
    const availability = [buildAvailabilityEntry('amy', 'available', '16:00', '20:00')];

    expect(getRanking({ availability })).toEqual(['dan', 'amy']);
  });

  it('prefers a carer who has signed in to one who is only invited', () => {
    const staff = [buildStaff({ id: 'amy' }), buildStaff({ id: 'dan', joinedAt: new Date() })];

    expect(getRanking({ staff })).toEqual(['dan', 'amy']);
  });

  it('prefers a carer to a manager', () => {
    const staff = [buildStaff({ id: 'priya', role: 'manager' }), buildStaff({ id: 'dan' })];

    expect(getRanking({ staff })).toEqual(['dan', 'priya']);
  });

  it('prefers past visits to the client to less travel', () => {
    const visits = [
      planVisit('amy', '09:00', '10:00'),
      planVisit('dan', '09:00', '10:00', { clientId: 'distant' }),
    ];
    const pastVisits = [
      buildVisit({ carerId: 'amy', clientId: 'distant' }),
      buildVisit({ carerId: 'dan', clientId: 'home' }),
    ];

    expect(getRanking({ visits }, pastVisits)).toEqual(['dan', 'amy']);
  });

  it('prefers less added travel', () => {
    const visits = [
      planVisit('amy', '09:00', '10:00', { clientId: 'distant' }),
      planVisit('dan', '09:00', '10:00'),
    ];

    expect(getRanking({ visits })).toEqual(['dan', 'amy']);
  });

  it('counts only the detour as added travel', () => {
    const visits = [
      planVisit('amy', '09:00', '10:00', { clientId: 'distant' }),
      planVisit('amy', '15:00', '16:00'),
    ];

    const [candidate] = rankCarers(visit, buildTestRota({ visits }), []);

    expect(candidate).toMatchObject({ staff: { id: 'amy' }, addedTravelMinutes: 0 });
  });
});

describe('formatFreeTime', () => {
  it.each([
    ['completed', 'Free from 10:00'],
    ['in_progress', 'In a visit, due to end 10:00'],
  ] as const)('describes a candidate whose previous visit is %s', (status, expected) => {
    const rota = buildTestRota({ visits: [{ ...planVisit('dan', '09:00', '10:00'), status }] });

    const [candidate] = rankCarers(planVisit('tom', '12:00', '12:45'), rota, []);

    expect(candidate && formatFreeTime(candidate, 'Europe/London')).toBe(expected);
  });
});
