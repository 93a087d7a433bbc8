import { randomUUID } from 'node:crypto';

import { createAgency } from '@/dev/fixtures/agency';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import { addVisitSeries } from '@/dev/fixtures/rotaRecords';
import { getEntities } from '@/functions/src/shared/snapshots';
import { CLIENT_ACCESS } from '@/src/domain/clients/clientAccess';
import {
  ADD_SECOND_CARER,
  ASSIGN_VISITS,
  CANCEL_VISIT,
  CREATE_VISIT,
  UPDATE_VISIT,
  type EditScope,
  type VisitPlan,
} from '@/src/domain/rota/rotaCallables';
import { getPlannedSchedule } from '@/src/domain/rota/visitDetails';
import { toVisitPlan } from '@/src/domain/rota/visitPlan';
import { getSeriesVisitId, type SeriesDetails } from '@/src/domain/rota/visitSeries';
import { addLocalDays, toLocalDate } from '@/src/domain/time/zonedTime';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import { signInForFile } from './signIn';

const DEFAULT_TIMES = { startTime: '10:00', endTime: '10:45' };

/** Creates one agency and signed-in manager for a test file. Each test adds its own carer and client. */
export async function createRotaScenario() {
  const agency = await createAgency();
  const manager = await signInForFile(agency.manager);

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
    const schedule = getPlannedSchedule(getDate(1), DEFAULT_TIMES, timeZone);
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

  /** Returns the id of the new visit or series. By default it is from 10:00 to 10:45 tomorrow. */
  async function createVisit(
    overrides: Partial<VisitPlan> & { clientId: string },
    id: string = randomUUID(),
  ): Promise<string> {
    const plan = { ...DEFAULT_TIMES, date: getDate(1), carerId: null, tasks: [], recurrence: null };
    await manager.callFunction(CREATE_VISIT, { ...plan, ...overrides, id });
    return id;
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

  function assignVisits(visits: Visit[], carerId: string) {
    const assignments = visits.map(({ id, revision }) => ({ visitId: id, revision, carerId }));
    return manager.callFunction(ASSIGN_VISITS, { assignments });
  }

  /** Returns the second carer's copy of `visit`. */
  async function addSecondCarer(
    { id: visitId, revision, seriesDate }: Visit,
    carerId: string | null,
    scope: EditScope = 'visit',
  ): Promise<Visit> {
    const id = randomUUID();
    await manager.callFunction(ADD_SECOND_CARER, { id, visitId, revision, carerId, scope });
    return agency.readVisit(
      scope === 'following' && seriesDate ? getSeriesVisitId(id, seriesDate) : id,
    );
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
    createVisit,
    updateVisit,
    cancelVisit,
    assignVisits,
    addSecondCarer,
  };
}
