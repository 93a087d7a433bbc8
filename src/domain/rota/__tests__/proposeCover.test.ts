import { addMinutes } from 'date-fns';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildVisit } from '@/dev/fixtures/builders';

import type { Visit } from '../../visits/visit';
import { proposeCover, type CoverChoices } from '../proposeCover';
import { buildTestRota, planVisit } from './rotaScenario';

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
