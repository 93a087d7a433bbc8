import * as z from 'zod';

import { formatNumber } from '../text/format';

export const END_DATE_MESSAGE = 'The last day can’t be before the first';

interface TimestampLike {
  toDate(): Date;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return (
    typeof value === 'object' &&
    value !== null &&
    'toDate' in value &&
    typeof value.toDate === 'function'
  );
}

/** A point in time. Accepts a Date, a Firestore Timestamp, or the ISO string that JSON produces. */
export const instantSchema = z.preprocess((value: Date | TimestampLike | string) => {
  if (typeof value === 'string') return new Date(value);
  return isTimestampLike(value) ? value.toDate() : value;
}, z.date());

/** A document id. It excludes `/`, so an id from a client cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

/** A calendar date in the organisation's time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date('Choose a date');
export type LocalDate = string;

/** A wall-clock time in the organisation's time zone, as `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time' });
export type LocalTime = string;

/** Makes a stored field optional. Firestore has no `undefined`, so an absent value is null. */
export function defaultToNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer`);
}

/** Trimmed text of 1 to `maxLength` characters. `emptyMessage` is shown to the user. */
export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Trimmed text of up to `maxLength` characters. Blank text becomes null. */
export function createOptionalTextSchema(maxLength: number) {
  return defaultToNull(createTextSchema(maxLength)).transform((text) =>
    text === '' ? null : text,
  );
}
