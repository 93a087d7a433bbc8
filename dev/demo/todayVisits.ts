import { addMinutes, min, roundToNearestMinutes, subMinutes } from 'date-fns';

import { getDayRange } from '@/src/domain/time/zonedTime';
import type { Visit, VisitStatus } from '@/src/domain/visits/visit';

import { buildArrival, buildCompletion } from './attendance';
import type { DemoClientKey } from './clients';
import type { DemoAgency } from './demoAgency';
import { MEAL_TASKS, PERSONAL_CARE_TASKS } from './rounds';
import type { DemoStaffKey } from './staff';

/** The visit to Margaret Ellis that Amy Khan can start at whatever hour the demo runs. */
export const NEXT_VISIT_ID = 'amy-next-visit';

type PlanRow = [
  carer: DemoStaffKey,
  client: DemoClientKey,
  minutesFromNow: number,
  lengthMinutes: number,
  status: VisitStatus,
  movedByMinutes?: number,
];

const PLAN_ROWS: PlanRow[] = [
  ['amy', 'joan', -135, 30, 'completed'],
  ['amy', 'edith', -80, 45, 'completed'],
  ['amy', 'harold', 90, 30, 'scheduled'],
  ['amy', 'joan', 165, 45, 'scheduled', 30],
  ['amy', 'peter', 255, 30, 'scheduled'],
  ['tom', 'harold', -120, 45, 'completed'],
  ['tom', 'peter', -30, 60, 'in_progress'],
  ['tom', 'margaret', 300, 45, 'scheduled'],
  ['grace', 'farida', -110, 60, 'completed'],
  ['grace', 'alan', -20, 45, 'in_progress'],
  ['grace', 'edith', 120, 45, 'scheduled'],
  ['liam', 'rita', -10, 60, 'in_progress'],
  ['liam', 'alan', 210, 45, 'scheduled'],
  ['sara', 'dennis', -75, 45, 'completed'],
  ['sara', 'ivy', -10, 45, 'in_progress'],
  ['dan', 'rita', -150, 30, 'missed'],
  ['dan', 'farida', -20, 60, 'late'],
];

/** Seeds visits around the present moment, so that every status occurs. */
export function seedTodayVisits(demo: DemoAgency): Promise<Visit[]> {
  const baseTime = roundToNearestMinutes(demo.now, { nearestTo: 5, roundingMethod: 'floor' });
  const dayEnd = getDayRange(demo.today, demo.organisation.timeZone).end;

  const nextVisit = {
    id: NEXT_VISIT_ID,
    carerId: demo.staff.amy.id,
    clientId: demo.clients.margaret.id,
    scheduledStart: min([addMinutes(baseTime, 15), subMinutes(dayEnd, 5)]),
    tasks: PERSONAL_CARE_TASKS,
  };
  const otherVisits = PLAN_ROWS.map((row, index) => {
    const [carerKey, clientKey, minutesFromNow, lengthMinutes, status, movedByMinutes] = row;
    const client = demo.clients[clientKey];
    const scheduledStart = addMinutes(baseTime, minutesFromNow);
    const plan = {
      scheduledStart,
      scheduledEnd: addMinutes(scheduledStart, lengthMinutes),
      tasks: MEAL_TASKS,
    };
    return {
      ...plan,
      carerId: demo.staff[carerKey].id,
      clientId: client.id,
      previousScheduledStart: movedByMinutes ? subMinutes(scheduledStart, movedByMinutes) : null,
      status,
      ...(status === 'in_progress' && buildArrival(plan, client, index)),
      ...(status === 'completed' && buildCompletion(plan, client, index)),
    };
  });
  return demo.addVisits([nextVisit, ...otherVisits]);
}
