import { addDays, addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';

import { refreshExpiredAccess } from '@/functions/src/visits/clientAccess';

import { createRotaScenario } from './support/rotaScenario';

const { agency, getDate, addPeople, addVisit, readAccess, createVisit, updateVisit, cancelVisit } =
  await createRotaScenario();

describe('clientAccess', () => {
  it('is granted by an assignment', async () => {
    const { carerId, clientId } = await addPeople();

    const visitId = await createVisit({ carerId, clientId });

    const { scheduledStart } = await agency.readVisit(visitId);
    expect(await readAccess(carerId, clientId)).toMatchObject({
      validFrom: addHours(scheduledStart, -14 * 24),
      validUntil: addHours(scheduledStart, 7 * 24),
    });
  });

  it('keeps its start when a later visit extends it', async () => {
    const { visit, carerId, clientId } = await addVisit();

    const laterVisitId = await createVisit({ carerId, clientId, date: getDate(20) });

    const laterVisit = await agency.readVisit(laterVisitId);
    expect(await readAccess(carerId, clientId)).toMatchObject({
      validFrom: addHours(visit.scheduledStart, -14 * 24),
      validUntil: addHours(laterVisit.scheduledStart, 7 * 24),
    });
  });

  it('reaches a distant visit once a new visit closes the gap', async () => {
    const { carerId, clientId } = await addVisit();
    const distantVisitId = await createVisit({ carerId, clientId, date: getDate(40) });

    await createVisit({ carerId, clientId, date: getDate(20) });

    const distantVisit = await agency.readVisit(distantVisitId);
    expect((await readAccess(carerId, clientId))?.validUntil).toEqual(
      addHours(distantVisit.scheduledStart, 7 * 24),
    );
  });

  it('moves to the new carer of a reassigned visit', async () => {
    const { visit, carerId, clientId } = await addVisit();
    const newCarer = await agency.addStaff();

    await updateVisit(visit, { carerId: newCarer.id });

    expect(await readAccess(carerId, clientId)).toBeUndefined();
    expect(await readAccess(newCarer.id, clientId)).toBeDefined();
  });

  it('is deleted when the only visit is cancelled', async () => {
    const { visit, carerId, clientId } = await addVisit();

    await cancelVisit(visit);

    expect(await readAccess(carerId, clientId)).toBeUndefined();
  });

  it('shrinks to the remaining visit when a later one is cancelled', async () => {
    const { visit, carerId, clientId } = await addVisit();
    const laterVisitId = await createVisit({ carerId, clientId, date: getDate(5) });
    const laterVisit = await agency.readVisit(laterVisitId);

    await cancelVisit(laterVisit);

    expect((await readAccess(carerId, clientId))?.validUntil).toEqual(
      addHours(visit.scheduledStart, 7 * 24),
    );
  });

  it('is deleted by refreshExpiredAccess seven days after the last visit', async () => {
    const { visit, carerId, clientId } = await addVisit();

    await refreshExpiredAccess(agency.getContext(addDays(visit.scheduledStart, 8)));

    expect(await readAccess(carerId, clientId)).toBeUndefined();
  });

  it('is moved to its next interval by refreshExpiredAccess', async () => {
    const { visit, carerId, clientId } = await addVisit();
    const laterVisitId = await createVisit({ carerId, clientId, date: getDate(40) });
    const laterVisit = await agency.readVisit(laterVisitId);

    await refreshExpiredAccess(agency.getContext(addDays(visit.scheduledStart, 8)));

    expect((await readAccess(carerId, clientId))?.validFrom).toEqual(
      addHours(laterVisit.scheduledStart, -14 * 24),
    );
  });
});
