import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  localDateSchema,
} from '../schema/fields';
import { revisionedSchema } from '../schema/revision';
import { getDayRange, toLocalDate, type TimeRange } from '../time/zonedTime';

export const visitNoteSchema = createOptionalTextSchema(2000);
export const reasonNotDoneSchema = createRequiredTextSchema(200, 'Choose or type a reason');

export const visitStatusSchema = z.enum([
  'scheduled',
  'late',
  'in_progress',
  'completed',
  'missed',
  'cancelled',
]);
export type VisitStatus = z.infer<typeof visitStatusSchema>;

export const taskSchema = z.object({ id: idSchema, title: z.string() });
export type Task = z.infer<typeof taskSchema>;

const taskResultSchema = z.object({
  /** Null after the carer clears a mark. */
  done: z.boolean().nullable(),
  reasonNotDone: z.string().nullable(),
  markedAt: instantSchema,
  /** Null until the server's copy is cached. */
  receivedAt: instantSchema.nullable(),
});
export type TaskResult = z.infer<typeof taskResultSchema>;

export const MANAGER_ENTRY_LABELS = {
  attendance_recorded: 'Not verified by GPS',
  closed: 'Closed by a manager',
};

/** Fields that the server writes for a manager. */
const visitPlanSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  /** Null while the visit is unassigned. */
  carerId: idSchema.nullable(),
  scheduledStart: instantSchema,
  scheduledEnd: instantSchema,
  /** The local day of `scheduledStart`, for the rules, which have no time zones. */
  dayStart: instantSchema,
  dayEnd: instantSchema,
  tasks: z.array(taskSchema),
  /** `scheduledStart` before the visit was last moved. */
  previousScheduledStart: defaultToNull(instantSchema),
  cancellationReason: defaultToNull(z.string()),
  /** If true, the visit is cancelled only for as long as its client is paused. */
  isPaused: z.boolean().default(false),
  seriesId: defaultToNull(idSchema),
  /** The occurrence of the series that this visit was generated for. */
  seriesDate: defaultToNull(localDateSchema),
  /** If true, edits to the series do not change this visit. */
  isEditedIndividually: z.boolean().default(false),
  /** The other visit of a two-carer pair, and its carer. */
  pairedVisitId: defaultToNull(idSchema),
  pairedCarerId: defaultToNull(idSchema),
  rebookedFromVisitId: defaultToNull(idSchema),
  rebookedAsVisitId: defaultToNull(idSchema),
  /** Set when a manager, rather than the carer, completed the visit. */
  managerEntry: defaultToNull(
    z.object({
      kind: z.enum(['attendance_recorded', 'closed']),
      managerId: idSchema,
      reason: z.string(),
    }),
  ),
});

/** Fields that record the visit. Each device time has the server's time and the clock offset beside it. */
const visitRecordSchema = z.object({
  status: visitStatusSchema.default('scheduled'),
  /** The id of the action that started the visit. Task results and the end must repeat it. */
  startActionId: defaultToNull(idSchema),
  previousVisitId: defaultToNull(idSchema),
  arrivedAt: defaultToNull(instantSchema),
  arrivalReceivedAt: defaultToNull(instantSchema),
  arrivalClockOffsetMs: defaultToNull(z.number()),
  arriveLat: defaultToNull(z.number()),
  arriveLng: defaultToNull(z.number()),
  arriveAccuracyM: defaultToNull(z.number()),
  taskResults: z.record(z.string(), taskResultSchema).default({}),
  /** Names the changed key of `taskResults`, which the rules cannot otherwise find. */
  lastMarkedTask: defaultToNull(taskSchema),
  departedAt: defaultToNull(instantSchema),
  departureReceivedAt: defaultToNull(instantSchema),
  departureClockOffsetMs: defaultToNull(z.number()),
  note: defaultToNull(z.string()),
  /** Written by the server together with the timesheet line. */
  travelMeters: defaultToNull(z.int()),
  travelSeconds: defaultToNull(z.int()),
});

export const visitSchema = revisionedSchema.extend({
  ...visitPlanSchema.shape,
  ...visitRecordSchema.shape,
});
export type Visit = z.infer<typeof visitSchema>;

export const VISITS = defineCollection('visits', visitSchema);

export type VisitSchedule = Pick<Visit, 'scheduledStart' | 'scheduledEnd' | 'dayStart' | 'dayEnd'>;

export function toVisitSchedule({ start, end }: TimeRange, timeZone: string): VisitSchedule {
  const day = getDayRange(toLocalDate(start, timeZone), timeZone);
  return { scheduledStart: start, scheduledEnd: end, dayStart: day.start, dayEnd: day.end };
}

export function isOnVisitDay(visit: Visit, instant: Date): boolean {
  return visit.dayStart <= instant && instant < visit.dayEnd;
}

/** Returns whether `now` is on the day of `visit` or, if it runs overnight, not past its end. */
export function isVisitCurrent(visit: Visit, now: Date): boolean {
  return isOnVisitDay(visit, now) || (visit.scheduledStart <= now && now <= visit.scheduledEnd);
}

export function getPlannedMinutes(visit: VisitSchedule): number {
  return getRoundedMinutes(visit.scheduledStart, visit.scheduledEnd);
}

export function getRoundedMinutes(start: Date, end: Date): number {
  return Math.round((end.getTime() - start.getTime()) / 60_000);
}

export function getUnmarkedTasks(visit: Visit): Task[] {
  return visit.tasks.filter((task) => typeof visit.taskResults[task.id]?.done !== 'boolean');
}

/** Returns the whole minutes since the carer arrived, or 0 if the visit has not started. */
export function getElapsedMinutes(visit: Visit, now: Date): number {
  return Math.max(0, differenceInMinutes(now, visit.arrivedAt ?? now));
}
