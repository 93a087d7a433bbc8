import { describe, expect, it } from 'vitest';

import { writeEntities } from '@/dev/fixtures/agency';
import { buildAvailability } from '@/dev/fixtures/rotaBuilders';
import { getEntities } from '@/functions/src/shared/snapshots';
import { ALL_DAY, AVAILABILITY, type Availability } from '@/src/domain/availability/availability';
import { getAbsenceId, MARK_ABSENCE, REMOVE_ABSENCE } from '@/src/domain/rota/absence';
import { VISITS } from '@/src/domain/visits/visit';

import { ABORTED } from './support/refusals';
import { createRotaScenario } from './support/rotaScenario';

const { agency, manager, getDate, addVisit, readAccess, assignVisits } = await createRotaScenario();

function markAbsence(staffId: string, startOffset: number, endOffset = startOffset) {
  const dates = { startDate: getDate(startOffset), endDate: getDate(endOffset) };
  return manager.callFunction(MARK_ABSENCE, { staffId, ...dates, ...ALL_DAY });
}

async function readAvailability(staffId: string): Promise<Availability[]> {
  const query = agency.database.getCollection(AVAILABILITY).where('staffId', '==', staffId);
  return getEntities(await query.orderBy('date').get());
}

describe('markAbsence', () => {
  it('writes an unavailable entry for each day, marked by the manager', async () => {
    const carer = await agency.addStaff();

    await markAbsence(carer.id, 1, 2);

    expect(await readAvailability(carer.id)).toMatchObject([
      { date: getDate(1), kind: 'unavailable', markedBy: agency.manager.id },
      { date: getDate(2), kind: 'unavailable', markedBy: agency.manager.id },
    ]);
  });

  it('refuses more than 28 days', async () => {
    await expect(markAbsence(agency.manager.id, 1, 29)).rejects.toMatchObject({
      details: { userMessage: 'Mark up to 28 days at a time' },
    });
  });
});

describe('removeAbsence', () => {
  function removeAbsence(staffId: string, offset: number) {
    return manager.callFunction(REMOVE_ABSENCE, { staffId, date: getDate(offset) });
  }

  it('removes the rest of one absence and keeps a later one', async () => {
    const carer = await agency.addStaff();
    await markAbsence(carer.id, 1, 3);
    await markAbsence(carer.id, 5);

    await removeAbsence(carer.id, 2);

    expect(await readAvailability(carer.id)).toMatchObject([
      { date: getDate(1) },
      { date: getDate(5) },
    ]);
  });

  it('keeps a separate absence that starts on the next day', async () => {
    const carer = await agency.addStaff();
    await markAbsence(carer.id, 2, 3);
    await markAbsence(carer.id, 1);

    await removeAbsence(carer.id, 1);

    expect(await readAvailability(carer.id)).toMatchObject([
      { date: getDate(2) },
      { date: getDate(3) },
    ]);
  });

  it('removes consecutive entries that have no absenceStartDate', async () => {
    const { id: staffId } = await agency.addStaff();
    const entries = [getDate(1), getDate(2)].map((date) =>
      buildAvailability({
        id: getAbsenceId(staffId, date),
        staffId,
        date,
        kind: 'unavailable',
        markedBy: agency.manager.id,
      }),
    );
    await writeEntities(agency.database.getCollection(AVAILABILITY), entries);

    await removeAbsence(staffId, 1);

    expect(await readAvailability(staffId)).toEqual([]);
  });
});

describe('assignVisits', () => {
  it('protects the assignment from later edits to the series', async () => {
    const { visit } = await addVisit();
    const { id: carerId } = await agency.addStaff();

    await assignVisits([visit], carerId);

    expect(await agency.readVisit(visit.id)).toMatchObject({ carerId, isEditedIndividually: true });
  });

  it('moves clientAccess to the covering carer', async () => {
    const { visit, carerId, clientId } = await addVisit();
    const coveringCarer = await agency.addStaff();

    await assignVisits([visit], coveringCarer.id);

    expect(await readAccess(carerId, clientId)).toBeUndefined();
    expect(await readAccess(coveringCarer.id, clientId)).toBeDefined();
  });

  it('accepts a repeated request', async () => {
    const { visit, carerId } = await addVisit({ carerId: null });
    await assignVisits([visit], carerId);

    await expect(assignVisits([visit], carerId)).resolves.toBeUndefined();
  });

  it('assigns nothing if another manager has changed one of the visits', async () => {
    const { visit, carerId, clientId } = await addVisit({ carerId: null });
    const changedVisit = await agency.addVisit({ carerId: null, clientId });
    await agency.database
      .getCollection(VISITS)
      .doc(changedVisit.id)
      .update({ revision: 2, updatedBy: 'other-manager' });

    await expect(assignVisits([visit, changedVisit], carerId)).rejects.toMatchObject(ABORTED);

    expect(await agency.readVisit(visit.id)).toEqual(visit);
  });

  it('refuses a visit that has started', async () => {
    const { visit } = await addVisit({ status: 'in_progress' });

    await expect(assignVisits([visit], agency.manager.id)).rejects.toMatchObject(ABORTED);
  });

  it('refuses a carer who has gained a visit at the same time', async () => {
    const { visit } = await addVisit();
    const { carerId: busyCarerId } = await addVisit();

    await expect(assignVisits([visit], busyCarerId)).rejects.toMatchObject(ABORTED);
  });

  it('refuses a carer who has become unavailable', async () => {
    const { visit, carerId } = await addVisit({ carerId: null });
    await markAbsence(carerId, 1);

    await expect(assignVisits([visit], carerId)).rejects.toMatchObject(ABORTED);
  });
});
