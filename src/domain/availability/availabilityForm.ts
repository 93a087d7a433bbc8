import { differenceBy } from 'es-toolkit/array/differenceBy';
import { range } from 'es-toolkit/math/range';
import * as z from 'zod';

import { localDateSchema, localTimeSchema, type LocalDate } from '../schema/fields';
import { formatDateWithYear, formatLongDay } from '../time/format';
import { addLocalDays } from '../time/zonedTime';
import {
  ALL_DAY,
  availabilitySchema,
  coversWholeDay,
  END_TIME_MESSAGE,
  formatAvailability,
  MAX_AVAILABILITY_ENTRIES,
  type Availability,
} from './availability';

export const MAX_REPEAT_WEEKS = 12;
const MAX_DAYS_AHEAD = 365;
const DEFAULT_TIMES = { start: '09:00', end: '17:00' };

const formFieldsSchema = z.object({
  kind: availabilitySchema.shape.kind,
  date: localDateSchema,
  isAllDay: z.boolean(),
  start: localTimeSchema,
  end: localTimeSchema,
  repeatUntil: localDateSchema.nullable(),
});
export type AvailabilityFormValues = z.infer<typeof formFieldsSchema>;

interface FormContext {
  /** The id of the edited entry, or a new UUID. The repeat after n weeks gets the id `{id}_{n}`. */
  id: string;
  staffId: string;
  today: LocalDate;
  savedEntries: readonly Availability[];
}

interface FieldError {
  field: keyof AvailabilityFormValues;
  message: string;
}

/** Returns a schema that validates the form and outputs the entries to save. */
export function createAvailabilityFormSchema(formContext: FormContext) {
  return formFieldsSchema.transform((values, context) => {
    const entries = toEntries(values, formContext);
    const error = findRangeError(values, formContext.today) ?? findDiaryError(entries, formContext);
    if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
    return entries;
  });
}

export function getDefaultFormValues(date: LocalDate): AvailabilityFormValues {
  return { kind: 'available', date, isAllDay: false, ...DEFAULT_TIMES, repeatUntil: null };
}

export function toFormValues(entry: Availability): AvailabilityFormValues {
  const isAllDay = coversWholeDay(entry);
  const { start, end } = isAllDay ? DEFAULT_TIMES : entry;
  return { kind: entry.kind, date: entry.date, isAllDay, start, end, repeatUntil: null };
}

export function getMaxEntryDate(today: LocalDate): LocalDate {
  return addLocalDays(today, MAX_DAYS_AHEAD);
}

/** Returns the inclusive range of `repeatUntil` for an entry on `date`. */
export function getRepeatLimits(date: LocalDate): {
  minimumDate: LocalDate;
  maximumDate: LocalDate;
} {
  return {
    minimumDate: addLocalDays(date, 7),
    maximumDate: addLocalDays(date, 7 * MAX_REPEAT_WEEKS),
  };
}

/** Returns the entries after `entry` that were saved together with it as weekly repeats. */
export function findLaterRepeats(
  entry: Availability,
  savedEntries: readonly Availability[],
): Availability[] {
  const getFirstEntryId = ({ id }: Availability) => id.split('_')[0];
  return savedEntries.filter(
    (other) => other.date > entry.date && getFirstEntryId(other) === getFirstEntryId(entry),
  );
}

function getTimes({
  isAllDay,
  start,
  end,
}: AvailabilityFormValues): Pick<Availability, 'start' | 'end'> {
  if (isAllDay) return ALL_DAY;
  // A time picker gives midnight as 00:00.
  return { start, end: end === '00:00' ? ALL_DAY.end : end };
}

function toEntries(values: AvailabilityFormValues, { id, staffId }: FormContext): Availability[] {
  return range(MAX_REPEAT_WEEKS + 1)
    .map((weekIndex) => ({
      id: weekIndex === 0 ? id : `${id}_${weekIndex}`,
      staffId,
      date: addLocalDays(values.date, 7 * weekIndex),
      ...getTimes(values),
      kind: values.kind,
      markedBy: null,
    }))
    .filter(({ date }) => date <= (values.repeatUntil ?? values.date));
}

function findRangeError(values: AvailabilityFormValues, today: LocalDate): FieldError | null {
  const { date, repeatUntil } = values;
  const { start, end } = getTimes(values);
  const { minimumDate, maximumDate } = getRepeatLimits(date);

  if (date < today)
    return { field: 'date', message: 'This date has passed. Choose today or a later date' };
  if (date > getMaxEntryDate(today))
    return { field: 'date', message: 'Choose a date in the next 12 months' };
  if (end <= start) return { field: 'end', message: END_TIME_MESSAGE };
  if (repeatUntil && (repeatUntil < minimumDate || repeatUntil > maximumDate)) {
    return {
      field: 'repeatUntil',
      message: `Repeat for 1 to ${MAX_REPEAT_WEEKS} weeks: choose a date from ${formatDateWithYear(minimumDate)} to ${formatDateWithYear(maximumDate)}`,
    };
  }
  return null;
}

/** Checks `entries` against those that the diary already holds. */
function findDiaryError(
  entries: readonly Availability[],
  { id, savedEntries }: FormContext,
): FieldError | null {
  const otherEntries = differenceBy(savedEntries, entries, (entry) => entry.id);
  if (otherEntries.length + entries.length > MAX_AVAILABILITY_ENTRIES) {
    return {
      field: 'date',
      message: `Your diary holds up to ${MAX_AVAILABILITY_ENTRIES} entries. Delete some before adding more`,
    };
  }

  for (const entry of entries) {
    const overlappingEntry = otherEntries.find(
      ({ date, start, end }) => date === entry.date && start < entry.end && end > entry.start,
    );
    if (overlappingEntry) {
      const remedy = overlappingEntry.markedBy === null ? '. Change that entry first' : '';
      return {
        field: entry.id === id ? 'date' : 'repeatUntil',
        message: `This overlaps “${formatAvailability(overlappingEntry)}” on ${formatLongDay(entry.date)}${remedy}`,
      };
    }
  }
  return null;
}
