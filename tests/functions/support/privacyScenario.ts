import { subDays } from 'date-fns';

import { writeEntities, type Agency } from '@/dev/fixtures/agency';
import {
  addClientRecords,
  buildAssessment,
  buildCarePlan,
  buildLog,
} from '@/dev/fixtures/careRecords';
import { buildChargeRate } from '@/dev/fixtures/payBuilders';
import { buildPing, buildReceipt } from '@/dev/fixtures/privacyBuilders';
import { buildSeriesDetails } from '@/dev/fixtures/rotaBuilders';
import { addAlert, addLatestPosition, addRejectedEnd } from '@/dev/fixtures/safetyRecords';
import { writeHandoverNote } from '@/functions/src/visits/writeHandoverNote';
import { ASSESSMENTS } from '@/src/domain/clients/assessment';
import { CARE_PLANS } from '@/src/domain/clients/carePlan';
import { OBSERVATION_LOGS } from '@/src/domain/logs/observationLog';
import { CHARGE_RATES } from '@/src/domain/pay/rates';
import { VISIT_SERIES } from '@/src/domain/rota/visitSeries';
import { ACTION_RECEIPTS } from '@/src/domain/sync/actionReceipt';
import { LOCATION_PINGS } from '@/src/domain/tracking/locationPing';

const DEFAULT_HOME = { lat: 53.812345, lng: -1.554321 };

/** The texts that `addClientHistory` stores, each followed by the client's name. */
export const CARE_TEXTS = [
  'Plan for',
  'Assessment of',
  'Log about',
  'Task for',
  'Recurring task for',
  'Note about',
  'Alert about',
  'Rejected note about',
  'Rejected log about',
];

export type ClientHistory = Awaited<ReturnType<typeof addClientHistory>>;

/** Adds a carer and an archived client who has a record in each collection that can describe them. */
export async function addClientHistory(agency: Agency, name: string, home = DEFAULT_HOME) {
  const { database } = agency;
  const [carer, client] = await Promise.all([
    agency.addStaff(),
    agency.addClient({ ...home, name, archived: true, keySafeCode: 'KS-4821' }),
  ]);
  const clientId = client.id;
  const visit = await agency.addVisit({
    clientId,
    carerId: carer.id,
    status: 'completed',
    scheduledStart: subDays(new Date(), 3),
    tasks: [{ id: 'task', title: `Task for ${name}` }],
    note: `Note about ${name}`,
    arriveLat: home.lat,
    arriveLng: home.lng,
  });

  const ping = { ...home, staffId: carer.id, visitId: visit.id };
  const alert = { clientId, visitId: visit.id, raisedBy: carer.id, status: 'resolved' } as const;
  const buildNote = (text: string) =>
    buildLog({ clientId, visitId: null, authorId: carer.id, type: 'note', value: null, text });
  const series = VISIT_SERIES.schema.parse({
    ...buildSeriesDetails({
      clientId,
      tasks: [{ id: 'task', title: `Recurring task for ${name}` }],
    }),
    revision: 1,
    nextGenerationDate: null,
  });
  const rejectedLogReceipt = buildReceipt({
    staffId: carer.id,
    outcome: 'rejected',
    rejectionReason: 'not_allowed',
    payloadJson: JSON.stringify(buildNote(`Rejected log about ${name}`)),
  });

  const [sos] = await Promise.all([
    addAlert(agency, {
      ...alert,
      category: 'sos',
      position: { ...home, accuracyM: 8, at: new Date() },
      resolutionNote: 'Police attended',
    }),
    addAlert(agency, { ...alert, description: `Alert about ${name}` }),
    addAlert(agency, { ...alert, visitId: null, category: 'safeguarding', description: name }),
    addClientRecords(agency, CARE_PLANS, [buildCarePlan({ clientId, body: `Plan for ${name}` })]),
    addClientRecords(agency, ASSESSMENTS, [
      buildAssessment({ clientId, body: `Assessment of ${name}` }),
    ]),
    addClientRecords(agency, OBSERVATION_LOGS, [buildNote(`Log about ${name}`)]),
    writeHandoverNote(database, visit),
    addRejectedEnd(agency, visit, `Rejected note about ${name}`),
    addLatestPosition(agency, ping),
    writeEntities(database.getCollection(LOCATION_PINGS), [buildPing(ping)]),
    writeEntities(database.getCollection(VISIT_SERIES), [series]),
    writeEntities(database.getCollection(ACTION_RECEIPTS), [rejectedLogReceipt]),
    writeEntities(database.getCollection(CHARGE_RATES), [buildChargeRate({ personId: clientId })]),
  ]);
  return { carer, client, visit, sos };
}
