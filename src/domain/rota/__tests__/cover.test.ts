import { addMinutes } from 'date-fns';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildStaff, buildVisit } from '@/dev/fixtures/builders';

import type { Visit } from '../../visits/visit';
import { proposeCover, type CoverChoices } from '../proposeCover';
import { rankCarers } from '../rankCarers';
import type { RotaRecords } from '../rotaDay';
import { buildHours, buildTestRota, planVisit } from './rotaScenario';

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
      availability: [buildHours('amy', 'available')],
    });

    expect(ranking).toEqual(['dan', 'amy']);
  });

  it('prefers offered hours to past visits', () => {
    const pastVisits = [buildVisit({ carerId: 'amy', clientId: 'home' })];

    const ranking = getRanking({ availability: [buildHours('dan', 'available')] }, pastVisits);

    expect(ranking).toEqual(['dan', 'amy']);
  });

  it('treats two adjoining entries as one period of offered hours', () => {
    const availability = [
      buildHours('dan', 'available', '08:00', '12:15'),
      buildHours('dan', 'available', '12:15', '16:00'),
    ];

    expect(getRanking({ availability })).toEqual(['dan', 'amy']);
  });

  it('prefers a carer who is working to one who gave no hours', () => {
    expect(getRanking({ visits: [planVisit('dan', '09:00', '10:00')] })).toEqual(['dan', 'amy']);
  });

  it('prefers a carer who gave no hours to one who offered other hours', () => {
    const availability = [buildHours('amy', 'available', '16:00', '20:00')];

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

describe('proposeCover', () => {
  const firstVisit = planVisit('tom', '12:00', '13:00');
  const secondVisit = planVisit('tom', '12:15', '13:00');

  function getProposedCarers(visits: Visit[], choices?: CoverChoices) {
    return proposeCover(visits, buildTestRota({}), [], choices).map(
      ({ candidate }) => candidate?.staff.id,
    );
  }

  it('gives the best carer to the earliest visit', () => {
    const [proposal] = proposeCover([secondVisit, firstVisit], buildTestRota({}), []);

    expect(proposal).toMatchObject({ visit: firstVisit, candidate: { staff: { id: 'amy' } } });
  });

  it('leaves a visit uncovered when nobody is free', () => {
    const visits = [firstVisit, secondVisit, planVisit('tom', '12:30', '13:00')];

    expect(getProposedCarers(visits)).toEqual(['amy', 'dan', undefined]);
  });

  it("plans the later visits around the manager's choice", () => {
    const carerIds = getProposedCarers([firstVisit, secondVisit], { [firstVisit.id]: 'dan' });

    expect(carerIds).toEqual(['dan', 'amy']);
  });

  it('leaves a visit uncovered when the manager chooses nobody', () => {
    expect(getProposedCarers([firstVisit], { [firstVisit.id]: null })).toEqual([undefined]);
  });

  it('never proposes an assignment that the rota warns of', async () => {
    const visitArbitrary = fc
      .record({
        carerId: fc.constantFrom('amy', 'dan', null, null),
        clientId: fc.constantFrom('home', 'distant'),
        startMinute: fc.integer({ min: 0, max: 400 }),
      })
      .map(({ startMinute, ...fields }) =>
        buildVisit({ ...fields, scheduledStart: addMinutes('2027-01-13T08:00Z', startMinute) }),
      );

    const property = fc.property(
      fc.array(visitArbitrary, { minLength: 5, maxLength: 20 }),
      (visits) => {
        const rotaDay = buildTestRota({ visits });
        const coveredVisits = proposeCover(rotaDay.uncoveredVisits, rotaDay, []).map(
          ({ visit, candidate }) => ({
            ...visit,
            carerId: candidate?.staff.id ?? null,
          }),
        );

        const { carerDays } = buildTestRota({
          visits: [...visits.filter((visit) => visit.carerId), ...coveredVisits],
        });

        const clashingVisits = coveredVisits.filter(({ id }) =>
          carerDays.some((day) => day.clashesByVisitId.has(id)),
        );
        expect(clashingVisits).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 6 });
  });
});
