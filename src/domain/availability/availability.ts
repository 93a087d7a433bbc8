import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { idSchema, localDateSchema, localTimeSchema, type LocalDate } from '../schema/fields';
import { toTimeRange, type TimeRange } from '../time/zonedTime';

export const ALL_DAY = { start: '00:00', end: '23:59' };
/** The most entries that one staff member's phone caches. */
export const MAX_AVAILABILITY_ENTRIES = 500;

export const END_TIME_MESSAGE = 'The end must be after the start';

export const availabilitySchema = z.object({
  id: idSchema,
  staffId: idSchema,
  date: localDateSchema,
  start: localTimeSchema,
  end: localTimeSchema,
  kind: z.enum(['available', 'unavailable']),
  /** The manager who marked this absence. Only the server writes such an entry. */
  markedBy: idSchema.nullable(),
  /**
   * The first date of the absence that this entry belongs to. Undefined in an absence from version
   * 1.0.0, and in a carer's own entry, where the rules reject the key.
   */
  absenceStartDate: localDateSchema.optional(),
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

export const AVAILABILITY_KIND_LABELS: Record<Availability['kind'], string> = {
  available: 'Available',
  unavailable: 'Unavailable',
};

export function coversWholeDay({ start, end }: Pick<Availability, 'start' | 'end'>): boolean {
  return start === ALL_DAY.start && end === ALL_DAY.end;
}

export function canEditAvailability(entry: Availability, today: LocalDate): boolean {
  return entry.markedBy === null && entry.date >= today;
}

/** "Available 07:00–14:00", "Unavailable all day" or "Absent all day". */
export function formatAvailability(entry: Availability): string {
  const label = entry.markedBy ? 'Absent' : AVAILABILITY_KIND_LABELS[entry.kind];
  return coversWholeDay(entry) ? `${label} all day` : `${label} ${entry.start}–${entry.end}`;
}
