import type * as z from 'zod';

import { alertSchema } from '../alerts/alert';
import { availabilitySchema } from '../availability/availability';
import { assessmentSchema } from '../clients/assessment';
import { carePlanSchema } from '../clients/carePlan';
import { clientSchema } from '../clients/client';
import { clientAccessSchema } from '../clients/clientAccess';
import { handoverNoteSchema } from '../clients/handoverNote';
import { observationLogSchema } from '../logs/observationLog';
import { conversationSchema } from '../messages/conversation';
import { messageSchema } from '../messages/message';
import { notificationSchema } from '../notifications/notification';
import { directoryEntrySchema } from '../staff/staff';
import { visitSchema } from '../visits/visit';

/** The tables that the phone caches. */
export const TABLE_SCHEMAS = {
  alerts: alertSchema,
  assessments: assessmentSchema,
  availability: availabilitySchema,
  carePlans: carePlanSchema,
  clientAccess: clientAccessSchema,
  clients: clientSchema,
  conversations: conversationSchema,
  handoverNotes: handoverNoteSchema,
  messages: messageSchema,
  notifications: notificationSchema,
  observationLogs: observationLogSchema,
  staffDirectory: directoryEntrySchema,
  visits: visitSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export type RecordOf<Name extends TableName> = z.infer<(typeof TABLE_SCHEMAS)[Name]> & {
  id: string;
};

/** Records by id. */
export type Table<Entity> = Record<string, Entity>;
export type Records = { [Name in TableName]: Table<RecordOf<Name>> };

export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

export function createEmptyRecords(): Records {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, {}])) as Records;
}
