import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { idSchema, localDateSchema, localTimeSchema } from '../schema/fields';
import { toTimeRange, type TimeRange } from '../time/zonedTime';

export const ALL_DAY = { start: '00:00', end: '23:59' };

export const availabilitySchema = z.object({
  id: idSchema,
  staffId: idSchema,
  date: localDateSchema,
  start: localTimeSchema,
  end: localTimeSchema,
  kind: z.enum(['available', 'unavailable']),
  /** The manager who marked this absence. Only the server writes such an entry. */
  markedBy: idSchema.nullable(),
});
export type Availability = z.infer<typeof availabilitySchema>;

export const AVAILABILITY = defineCollection('availability', availabilitySchema);

/** Returns the time that `entry` covers. An `end` of 23:59 means midnight. */
export function getAvailabilityRange(
  entry: Pick<Availability, 'date' | 'start' | 'end'>,
  timeZone: string,
): TimeRange {
  const end = entry.end === ALL_DAY.end ? '00:00' : entry.end;
  return toTimeRange(entry.date, entry.start, end, timeZone);
}
