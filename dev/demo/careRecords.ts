import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { ASSESSMENTS, type Assessment } from '@/src/domain/clients/assessment';
import { CARE_PLANS, type CarePlan } from '@/src/domain/clients/carePlan';
import { OBSERVATION_LOGS, type ObservationLog } from '@/src/domain/logs/observationLog';
import { getFirstName } from '@/src/domain/text/format';
import { addLocalDays, toInstant } from '@/src/domain/time/zonedTime';

import {
  addClientRecords,
  buildAssessment,
  buildCarePlan,
  buildLog,
} from '../fixtures/careRecords';
import {
  buildGeneralCarePlan,
  HOME_SAFETY_ASSESSMENT,
  MARGARET_ASSESSMENTS,
  MARGARET_CARE_PLANS,
} from './careDocumentTexts';
import type { DemoAgency } from './demoAgency';
import { REGULAR_VISITS, type RegularVisit } from './rounds';

const LOG_HISTORY_DAYS = 6;
const CARE_PLAN_INTERVAL_DAYS = 60;

// Margaret Ellis's readings, starting with yesterday's. Her weights are weekly.
const WEIGHTS_KG = [58.4, 58.6, 59.1, 59, 59.6, 59.9, 60.2];
const TEMPERATURES_CELSIUS = [36.9, 37.2, 36.8, 36.6, 36.7, 36.5];
const DRINKS_ML = [450, 350, 500, 400, 550, 450];
const PAIN_LOGS = [
  { value: 5, text: 'Left hip, worse on stairs' },
  { value: 4, text: 'Eased after rest' },
  { value: 4 },
  { value: 3 },
  { value: 2, text: 'Slept well' },
  { value: 3 },
];

export async function seedCareRecords(demo: DemoAgency): Promise<void> {
  await Promise.all([
    addClientRecords(demo, CARE_PLANS, buildCarePlans(demo)),
    addClientRecords(demo, ASSESSMENTS, buildAssessments(demo)),
    addClientRecords(demo, OBSERVATION_LOGS, [...buildVisitLogs(demo), ...buildWeightLogs(demo)]),
  ]);
}

function getPastInstant(demo: DemoAgency, ageDays: number, time: string): Date {
  return toInstant(addLocalDays(demo.today, -ageDays), time, demo.organisation.timeZone);
}

function buildCarePlans(demo: DemoAgency): CarePlan[] {
  const { margaret, ...otherClients } = demo.clients;
  const margaretPlans = MARGARET_CARE_PLANS.map((body, index) => {
    const version = index + 1;
    const ageDays = 1 + (MARGARET_CARE_PLANS.length - version) * CARE_PLAN_INTERVAL_DAYS;
    return {
      clientId: margaret.id,
      version,
      body,
      updatedAt: getPastInstant(demo, ageDays, '16:20'),
    };
  });
  const otherPlans = Object.values(otherClients).map((client) => ({
    clientId: client.id,
    body: buildGeneralCarePlan(client.preferredName ?? getFirstName(client.name)),
    updatedAt: getPastInstant(demo, CARE_PLAN_INTERVAL_DAYS, '11:00'),
  }));
  return [...margaretPlans, ...otherPlans].map((plan) =>
    buildCarePlan({ ...plan, updatedBy: demo.staff.priya.id }),
  );
}

function buildAssessments(demo: DemoAgency): Assessment[] {
  return [
    ...MARGARET_ASSESSMENTS.map((content) => ({ ...content, clientId: demo.clients.margaret.id })),
    ...Object.values(demo.clients).map(({ id }) => ({
      ...HOME_SAFETY_ASSESSMENT,
      ageDays: 95,
      clientId: id,
    })),
  ].map(({ ageDays, ...content }) =>
    buildAssessment({
      ...content,
      completedAt: addLocalDays(demo.today, -ageDays),
      updatedAt: getPastInstant(demo, ageDays, '15:00'),
      updatedBy: demo.staff.helen.id,
    }),
  );
}

function getLogContents(
  { carer, client }: RegularVisit,
  dayIndex: number,
): Partial<ObservationLog>[] {
  if (client !== 'margaret')
    return dayIndex === 0 ? [{ type: 'fluid', value: 250, text: 'Tea' }] : [];

  const drink = { type: 'fluid', value: DRINKS_ML[dayIndex] } as const;
  if (carer === 'tom') return [drink, { type: 'pain', ...PAIN_LOGS[dayIndex] }];

  const temperature = { type: 'temperature', value: TEMPERATURES_CELSIUS[dayIndex] } as const;
  const note = {
    type: 'note',
    text: 'Susan brought a new walking frame. It is by the bed.',
  } as const;
  return dayIndex === 1 ? [drink, temperature, note] : [drink, temperature];
}

/** Returns the logs of the visits that `seedPastVisits` creates. */
function buildVisitLogs(demo: DemoAgency): ObservationLog[] {
  return range(1, LOG_HISTORY_DAYS + 1).flatMap((ageDays) =>
    REGULAR_VISITS.flatMap((visit, visitIndex) =>
      getLogContents(visit, ageDays - 1).map((content, logIndex) =>
        buildLog({
          ...content,
          clientId: demo.clients[visit.client].id,
          visitId: `${addLocalDays(demo.today, -ageDays)}-${visitIndex}`,
          authorId: demo.staff[visit.carer].id,
          recordedAt: addMinutes(getPastInstant(demo, ageDays, visit.start), 22 + 3 * logIndex),
        }),
      ),
    ),
  );
}

function buildWeightLogs(demo: DemoAgency): ObservationLog[] {
  const fields = {
    type: 'weight',
    clientId: demo.clients.margaret.id,
    authorId: demo.staff.amy.id,
  } as const;
  const incorrectLog = buildLog({
    ...fields,
    value: 85.4,
    recordedAt: getPastInstant(demo, 1, '10:16'),
  });
  return [
    incorrectLog,
    buildLog({
      ...fields,
      correctsLogId: incorrectLog.id,
      text: 'Digits swapped',
      recordedAt: getPastInstant(demo, 1, '10:17'),
    }),
    ...WEIGHTS_KG.map((value, weekIndex) =>
      buildLog({ ...fields, value, recordedAt: getPastInstant(demo, 1 + 7 * weekIndex, '10:18') }),
    ),
  ];
}
