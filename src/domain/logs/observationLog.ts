import * as z from 'zod';

import { CLIENTS } from '../clients/client';
import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { formatNumber } from '../text/format';

export const MAX_LOG_TEXT_LENGTH = 2000;

export const logTypeSchema = z.enum(['weight', 'pain', 'temperature', 'fluid', 'note']);
export type LogType = z.infer<typeof logTypeSchema>;
export type MeasurementType = Exclude<LogType, 'note'>;

export const LOG_TYPE_LABELS: Record<LogType, string> = {
  weight: 'Weight',
  pain: 'Pain',
  temperature: 'Temperature',
  fluid: 'Fluids',
  note: 'Note',
};

export const LOG_UNITS: Record<LogType, string> = {
  weight: 'kg',
  pain: '/ 10',
  temperature: '°C',
  fluid: 'ml',
  note: '',
};

/** "58.4 kg", "6 / 10", "37.0 °C" or "1,200 ml". */
export function formatLogValue(type: LogType, value: number): string {
  const digits = formatNumber(value);
  const decimals = type === 'temperature' && Number.isInteger(value) ? '.0' : '';
  return `${digits}${decimals} ${LOG_UNITS[type]}`;
}

/** "Not saved yet: pain, fluids." */
export function describeUnsavedLogs(types: readonly LogType[]): string {
  return `Not saved yet: ${types.map((type) => LOG_TYPE_LABELS[type].toLowerCase()).join(', ')}.`;
}

/** The fields of a log that its author chooses. */
export const logContentSchema = z.object({
  clientId: idSchema,
  visitId: idSchema.nullable(),
  type: logTypeSchema,
  /** Null for a note and for a correction. */
  value: z.number().nullable(),
  /** The note, the comment on a value, or the reason for a correction. */
  text: z.string().nullable(),
  /** Makes this record a correction, which marks that log of the same `type` "Entered in error". */
  correctsLogId: idSchema.nullable(),
});

export const observationLogSchema = logContentSchema.extend({
  id: idSchema,
  unit: z.string(),
  authorId: idSchema,
  recordedAt: instantSchema,
  /** Null until the server's copy is cached. */
  receivedAt: instantSchema.nullable(),
});
export type ObservationLog = z.infer<typeof observationLogSchema>;

export const OBSERVATION_LOGS = defineSubcollection(
  CLIENTS,
  'observationLogs',
  observationLogSchema,
);
