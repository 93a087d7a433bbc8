import * as z from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../schema/fields';
import { isVisitCurrent, type Visit } from '../visits/visit';
import { MAX_LOG_TEXT_LENGTH, type LogType, type ObservationLog } from './observationLog';

export const MAX_PAIN_SCORE = 10;

/** "1,000" or "1 000". */
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}[, ]\d{3}$/;
/** Three decimal places are not accepted, because "1.000" may mean a thousand. */
const DECIMAL_NUMBER_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** The fields of the log form, as typed. */
export const logFieldsSchema = z.object({ value: z.string(), text: z.string() });
export type LogFields = z.infer<typeof logFieldsSchema>;

export type LogInput = Pick<ObservationLog, 'value' | 'text'>;

/** A comment on a value, or the reason for a correction. */
export const logCommentSchema = createOptionalTextSchema(MAX_LOG_TEXT_LENGTH);

interface MeasurementRules {
  min: number;
  max: number;
  isInteger: boolean;
  /** Matches the spellings of the unit at the end of the text. */
  unitPattern: RegExp;
  formatMessage: string;
  rangeMessage: string;
}

/** Returns NaN if `text` is not a number or is ambiguous. */
function parseNumber(text: string): number {
  if (GROUPED_NUMBER_PATTERN.test(text)) return Number(text.replace(/[, ]/, ''));
  return DECIMAL_NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function createMeasurementSchema(rules: MeasurementRules): z.ZodType<LogInput> {
  const { min, max, isInteger, unitPattern, formatMessage, rangeMessage } = rules;
  const numberSchema = z.number(formatMessage).min(min, rangeMessage).max(max, rangeMessage);
  return z.object({
    value: z
      .string()
      .transform((text) => parseNumber(text.trim().replace(unitPattern, '').trim()))
      .pipe(isInteger ? numberSchema.int(rangeMessage) : numberSchema),
    text: logCommentSchema,
  });
}

/** Each schema parses `LogFields`. firestore.rules enforces the same ranges. */
export const LOG_INPUT_SCHEMAS: Record<LogType, z.ZodType<LogInput>> = {
  weight: createMeasurementSchema({
    min: 0.5,
    max: 400,
    isInteger: false,
    unitPattern: /(kg|kilo|kilogram)s?$/i,
    formatMessage: 'Enter the weight in kg, such as 62.5',
    rangeMessage: 'Weight must be from 0.5 to 400 kg',
  }),
  pain: createMeasurementSchema({
    min: 0,
    max: MAX_PAIN_SCORE,
    isInteger: true,
    unitPattern: /(\/|out of) ?10$/i,
    formatMessage: 'Tap or type a number from 0 to 10',
    rangeMessage: 'Pain must be a whole number from 0 to 10',
  }),
  temperature: createMeasurementSchema({
    min: 30,
    max: 45,
    isInteger: false,
    unitPattern: /(([°º]|degrees) ?c?|c|℃)$/i,
    formatMessage: 'Enter the temperature in °C, such as 36.8',
    rangeMessage: 'Temperature must be from 30 to 45 °C',
  }),
  fluid: createMeasurementSchema({
    min: 1,
    max: 5000,
    isInteger: true,
    unitPattern: /(ml|millilitre)s?$/i,
    formatMessage: 'Enter the amount in whole ml, such as 250',
    rangeMessage: 'Fluids must be a whole number from 1 to 5,000 ml',
  }),
  note: z
    .object({ text: createRequiredTextSchema(MAX_LOG_TEXT_LENGTH, 'Write a note first') })
    .transform(({ text }) => ({ value: null, text })),
};

/** Logs need no started visit, but another day's visit is read-only unless it is in progress. */
export function canRecordLogs(visit: Visit, now: Date): boolean {
  return visit.status === 'in_progress' || isVisitCurrent(visit, now);
}
