import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as z from 'zod';

import {
  createRequiredTextSchema,
  idSchema,
  localTimeSchema,
  type LocalDate,
  type LocalTime,
} from '../schema/fields';
import { staffIdSchema } from '../staff/staff';
import { toTimeRange } from '../time/zonedTime';
import { toVisitSchedule, type VisitSchedule } from '../visits/visit';

export const MAX_TASK_COUNT = 30;
/** A visit ends within a day of its start, and a day has 25 hours when the clocks go back. */
export const MAX_VISIT_HOURS = 25;

/** The id of a new visit or series. It is short enough to be the prefix of other ids. */
export const newIdSchema = idSchema.max(100);

const tasksSchema = z
  .array(z.object({ id: idSchema, title: createRequiredTextSchema(120, 'Describe the task') }))
  .max(MAX_TASK_COUNT, `A visit can have up to ${MAX_TASK_COUNT} tasks`)
  .refine(
    (tasks) => uniqBy(tasks, (task) => task.id).length === tasks.length,
    'Each task can be listed only once',
  );

/** The fields that a single visit and a series have in common. */
export const visitDetailsSchema = z
  .object({
    clientId: z.string().min(1, 'Choose a client').pipe(idSchema),
    /** Null leaves the visit unassigned. */
    carerId: staffIdSchema.nullable(),
    startTime: localTimeSchema,
    /** A time before `startTime` is on the next day. */
    endTime: localTimeSchema,
    tasks: tasksSchema,
  })
  .refine(({ startTime, endTime }) => startTime !== endTime, {
    path: ['endTime'],
    error: 'The end must differ from the start',
  });

export function getPlannedSchedule(
  date: LocalDate,
  { startTime, endTime }: { startTime: LocalTime; endTime: LocalTime },
  timeZone: string,
): VisitSchedule {
  return toVisitSchedule(toTimeRange(date, startTime, endTime, timeZone), timeZone);
}
