import * as z from 'zod';

import { travelModeSchema, type TravelEstimate, type TravelMode } from '../geo/travel';
import { defineCollection } from '../schema/collection';
import { defaultToNull, idSchema, instantSchema, localDateSchema } from '../schema/fields';
import { toLocalDate } from '../time/zonedTime';
import { getPlannedMinutes, getRoundedMinutes, type Visit } from '../visits/visit';

/** The pay figures of one completed visit. `id` is the visit's id. */
export const timesheetLineSchema = z.object({
  id: idSchema,
  visitId: idSchema,
  staffId: idSchema,
  clientId: idSchema,
  /** The local date of `arrivedAt`, which decides the pay period. */
  date: localDateSchema,
  arrivedAt: instantSchema,
  departedAt: instantSchema,
  plannedMinutes: z.int(),
  workedMinutes: z.int(),
  travelMinutes: z.int(),
  travelMeters: z.int(),
  travelMode: travelModeSchema,
  exportedAt: defaultToNull(instantSchema),
});
export type TimesheetLine = z.infer<typeof timesheetLineSchema>;

export const TIMESHEET_LINES = defineCollection('timesheetLines', timesheetLineSchema);

export function createTimesheetLine(
  visit: Visit,
  travel: TravelEstimate & { travelMode: TravelMode },
  timeZone: string,
): TimesheetLine {
  const { carerId, arrivedAt, departedAt } = visit;
  if (!carerId || !arrivedAt || !departedAt) {
    throw new Error(`Visit ${visit.id} must have carerId, arrivedAt and departedAt`);
  }
  return {
    id: visit.id,
    visitId: visit.id,
    staffId: carerId,
    clientId: visit.clientId,
    date: toLocalDate(arrivedAt, timeZone),
    arrivedAt,
    departedAt,
    plannedMinutes: getPlannedMinutes(visit),
    workedMinutes: getRoundedMinutes(arrivedAt, departedAt),
    travelMinutes: Math.round(travel.seconds / 60),
    travelMeters: travel.meters,
    travelMode: travel.travelMode,
    exportedAt: null,
  };
}
