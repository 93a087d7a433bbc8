import type * as z from 'zod';

import type { TravelEstimate, TravelMode } from '../geo/travel';
import { defineCollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { toLocalDate } from '../time/zonedTime';
import { getPlannedMinutes, getRoundedMinutes, type Visit } from '../visits/visit';
import { timesheetEntrySchema } from './timesheetEntry';

/** The pay figures of one completed visit. `id` is the visit's id. */
const timesheetLineSchema = timesheetEntrySchema.extend({
  visitId: idSchema,
  arrivedAt: instantSchema,
  departedAt: instantSchema,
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
  const workedMinutes = getRoundedMinutes(arrivedAt, departedAt);
  return timesheetLineSchema.parse({
    id: visit.id,
    visitId: visit.id,
    staffId: carerId,
    clientId: visit.clientId,
    date: toLocalDate(arrivedAt, timeZone),
    arrivedAt,
    departedAt,
    plannedMinutes: getPlannedMinutes(visit),
    workedMinutes,
    // With no care time to deduct, an adjustment could not waive the planned time.
    isChargeable: workedMinutes > 0,
    travelMinutes: Math.round(travel.seconds / 60),
    travelMeters: travel.meters,
    travelMode: travel.travelMode,
  } satisfies z.input<typeof timesheetLineSchema>);
}
