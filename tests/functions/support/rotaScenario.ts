import { afterAll } from 'vitest';

import { createAgency } from '@/dev/fixtures/agency';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import { signInAs } from '@/dev/fixtures/signedInUser';
import { addVisitSeries } from '@/dev/fixtures/rotaRecords';
import { getEntities } from '@/functions/src/shared/snapshots';
import { CLIENT_ACCESS } from '@/src/domain/clients/clientAccess';
import {
  CANCEL_VISIT,
  UPDATE_VISIT,
  type EditScope,
  type VisitPlan,
} from '@/src/domain/rota/rotaCallables';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import { toVisitPlan } from '@/src/domain/rota/visitPlan';
import { getSeriesVisitId, type SeriesDetails } from '@/src/domain/rota/visitSeries';
import { addLocalDays, toLocalDate } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

/** Creates one agency and signed-in manager for a test file. Each test adds its own carer and client. */
export async function createRotaScenario() {
  const agency = await createAgency();
  const manager = await signInAs(agency.manager);
  afterAll(() => manager.close());

  const { database } = agency;
  const { timeZone } = agency.organisation;
  const getDate = (dayOffset: number) => addLocalDays(toLocalDate(new Date(), timeZone), dayOffset);

  async function addPeople() {
    const [carer, client] = await Promise.all([agency.addStaff(), agency.addClient()]);
    return { carerId: carer.id, clientId: client.id };
  }

  /** Adds a visit from 10:00 to 10:45 tomorrow. */
  async function addVisit(overrides: Partial<Visit> = {}) {
    const people = await addPeople();
    const schedule = getPlannedSchedule(
      getDate(1),
      { startTime: '10:00', endTime: '10:45' },
      timeZone,
    );
    return { ...people, visit: await agency.addVisit({ ...people, ...schedule, ...overrides }) };
  }

  /** Adds a series with a visit on each of the next three days. */
  async function addSeries(overrides: Partial<SeriesDetails> = {}) {
    const people = await addPeople();
    const series = buildSeriesDetails({
      ...people,
      startDate: getDate(1),
      endDate: getDate(3),
      ...overrides,
    });
    await addVisitSeries(agency, [series]);
    const readOccurrence = (dayOffset: number) =>
      agency.readVisit(getSeriesVisitId(series.id, getDate(dayOffset)));
    return { ...people, series, readOccurrence };
  }

  async function readClientVisits(clientId: string): Promise<Visit[]> {
    const query = database.getCollection(VISITS).where('clientId', '==', clientId);
    return getEntities(await query.orderBy('scheduledStart').get());
  }

  async function readAccess(carerId: string, clientId: string) {
    return (await database.getSubcollection(CLIENT_ACCESS, carerId).doc(clientId).get()).data();
  }

  function updateVisit(visit: Visit, changes: Partial<VisitPlan>) {
    return manager.callFunction(UPDATE_VISIT, {
      ...toVisitPlan({ visit, series: null }, 'visit', timeZone),
      ...changes,
      visitId: visit.id,
      revision: visit.revision,
      seriesRevision: 1,
    });
  }

  function cancelVisit({ id, revision }: Visit, scope: EditScope = 'visit') {
    return manager.callFunction(CANCEL_VISIT, {
      visitId: id,
      revision,
      scope,
      reason: 'Family visiting',
    });
  }

  return {
    agency,
    manager,
    getDate,
    addPeople,
    addVisit,
    addSeries,
    readClientVisits,
    readAccess,
    updateVisit,
    cancelVisit,
  };
}
