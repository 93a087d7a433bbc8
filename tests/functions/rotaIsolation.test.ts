import { describe, expect, it } from 'vitest';

import { writeEntities } from '@/dev/fixtures/agency';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';
import { createVisitScenario } from '@/dev/fixtures/visitScenario';
import { ALL_DAY, AVAILABILITY } from '@/src/domain/availability/availability';
import { CLIENTS } from '@/src/domain/clients/client';
import { getAbsenceId, MARK_ABSENCE, REMOVE_ABSENCE } from '@/src/domain/rota/absence';
import { SET_CLIENT_PAUSE, type VisitPlan } from '@/src/domain/rota/rotaCallables';
import type { Visit } from '@/src/domain/visits/visit';

import { readEntities } from './support/readRecords';
import { NOT_FOUND } from './support/refusals';
import { createRotaScenario } from './support/rotaScenario';

const {
  agency,
  manager,
  getDate,
  addVisit,
  readClientVisits,
  createVisit,
  updateVisit,
  cancelVisit,
  assignVisits,
  addSecondCarer,
} = await createRotaScenario();
const otherScenario = await createVisitScenario();

describe("another organisation's ids", () => {
  const recurrence: VisitPlan['recurrence'] = { weekdays: [1], intervalWeeks: 1, endDate: null };

  it.each<[string, (ownVisit: Visit) => Promise<unknown>]>([
    ['createVisit for its client', () => createVisit({ clientId: otherScenario.client.id })],
    [
      'createVisit for its carer',
      ({ clientId }) => createVisit({ clientId, carerId: otherScenario.carer.id }),
    ],
    [
      'a recurring createVisit for its client',
      () => createVisit({ clientId: otherScenario.client.id, recurrence }),
    ],
    [
      'a recurring createVisit for its carer',
      ({ clientId }) => createVisit({ clientId, carerId: otherScenario.carer.id, recurrence }),
    ],
    ['updateVisit of its visit', () => updateVisit(otherScenario.visit, { carerId: null })],
    [
      'updateVisit to its carer',
      (visit) => updateVisit(visit, { carerId: otherScenario.carer.id }),
    ],
    ['cancelVisit of its visit', () => cancelVisit(otherScenario.visit)],
    ['addSecondCarer to its visit', () => addSecondCarer(otherScenario.visit, null)],
    ['addSecondCarer with its carer', (visit) => addSecondCarer(visit, otherScenario.carer.id)],
    ['assignVisits of its visit', () => assignVisits([otherScenario.visit], agency.manager.id)],
    ['assignVisits to its carer', (visit) => assignVisits([visit], otherScenario.carer.id)],
  ])('make %s fail and change no visit', async (_description, sendRequest) => {
    const { visit, clientId } = await addVisit();

    await expect(sendRequest(visit)).rejects.toMatchObject(NOT_FOUND);

    expect(await readClientVisits(clientId)).toEqual([visit]);
    expect(await readClientVisits(otherScenario.client.id)).toEqual([]);
    expect(await otherScenario.agency.readVisit(otherScenario.visit.id)).toEqual(
      otherScenario.visit,
    );
  });

  it('make setClientPause fail and leave the client unchanged', async () => {
    const { client } = otherScenario;
    const pause = { startDate: getDate(0), endDate: null };

    const request = manager.callFunction(SET_CLIENT_PAUSE, {
      clientId: client.id,
      revision: 1,
      pause,
    });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntities(otherScenario.agency, CLIENTS)).toEqual([client]);
  });
});

describe("another organisation's carer", () => {
  const staffId = otherScenario.carer.id;
  const date = getDate(1);

  it('cannot be marked absent', async () => {
    const request = manager.callFunction(MARK_ABSENCE, {
      staffId,
      startDate: date,
      endDate: date,
      ...ALL_DAY,
    });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntities(agency, AVAILABILITY)).toEqual([]);
  });

  it('cannot have an absence removed', async () => {
    const absence = buildAvailability({
      id: getAbsenceId(staffId, date),
      staffId,
      date,
      kind: 'unavailable',
      markedBy: otherScenario.agency.manager.id,
    });
    await writeEntities(otherScenario.agency.database.getCollection(AVAILABILITY), [absence]);

    const request = manager.callFunction(REMOVE_ABSENCE, { staffId, date });

    await expect(request).rejects.toMatchObject(NOT_FOUND);
    expect(await readEntities(otherScenario.agency, AVAILABILITY)).toEqual([absence]);
  });
});
