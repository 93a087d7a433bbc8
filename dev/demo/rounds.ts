import type { LocalTime } from '@/src/domain/schema/fields';
import type { Task } from '@/src/domain/visits/visit';

import type { DemoClientKey } from './clients';
import type { DemoStaffKey } from './staff';

function toTasks(...titles: string[]): Task[] {
  return titles.map((title, index) => ({ id: `task-${index + 1}`, title }));
}

export const PERSONAL_CARE_TASKS = toTasks(
  'Help with wash and dressing',
  'Prepare breakfast',
  'Short walk in the garden',
  'Refill water jug',
  'Check pendant alarm is worn',
);
export const MEAL_TASKS = toTasks('Prepare a meal and a hot drink', 'Wash up', 'Refill water jug');

export interface RegularVisit {
  carer: DemoStaffKey;
  client: DemoClientKey;
  start: LocalTime;
  end: LocalTime;
  tasks: Task[];
}

/** The visits of every day except today, whose times depend on the hour. In time order by carer. */
export const REGULAR_VISITS: RegularVisit[] = [
  { carer: 'amy', client: 'harold', start: '08:00', end: '08:30', tasks: MEAL_TASKS },
  { carer: 'amy', client: 'margaret', start: '10:00', end: '10:45', tasks: PERSONAL_CARE_TASKS },
  { carer: 'amy', client: 'joan', start: '12:00', end: '12:45', tasks: MEAL_TASKS },
  { carer: 'amy', client: 'peter', start: '14:00', end: '14:30', tasks: MEAL_TASKS },
  { carer: 'tom', client: 'joan', start: '07:30', end: '08:15', tasks: PERSONAL_CARE_TASKS },
  { carer: 'tom', client: 'peter', start: '09:00', end: '10:00', tasks: PERSONAL_CARE_TASKS },
  { carer: 'tom', client: 'margaret', start: '17:15', end: '18:00', tasks: MEAL_TASKS },
  { carer: 'grace', client: 'edith', start: '07:15', end: '08:15', tasks: PERSONAL_CARE_TASKS },
  { carer: 'grace', client: 'alan', start: '09:15', end: '10:00', tasks: PERSONAL_CARE_TASKS },
  { carer: 'grace', client: 'edith', start: '12:30', end: '13:15', tasks: MEAL_TASKS },
  { carer: 'grace', client: 'alan', start: '18:00', end: '18:45', tasks: MEAL_TASKS },
  { carer: 'liam', client: 'rita', start: '15:00', end: '16:00', tasks: MEAL_TASKS },
  { carer: 'liam', client: 'harold', start: '19:00', end: '19:45', tasks: MEAL_TASKS },
  { carer: 'sara', client: 'ivy', start: '08:00', end: '09:00', tasks: PERSONAL_CARE_TASKS },
  { carer: 'sara', client: 'dennis', start: '09:30', end: '10:15', tasks: PERSONAL_CARE_TASKS },
  { carer: 'sara', client: 'ivy', start: '13:00', end: '13:30', tasks: MEAL_TASKS },
  { carer: 'dan', client: 'farida', start: '10:30', end: '11:30', tasks: PERSONAL_CARE_TASKS },
];
