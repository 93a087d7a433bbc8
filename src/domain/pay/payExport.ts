import * as z from 'zod';

import { defineCollection, defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema, localDateSchema } from '../schema/fields';
import { invoiceSettingsInputSchema } from './invoiceSettings';
import { periodSchema } from './period';
import type { TimesheetEntry } from './timesheetEntry';

/** The most entries that one call claims. Their rows must fit in one 1 MiB document. */
export const EXPORT_CHUNK_SIZE = 1000;

export const exportKindSchema = z.enum(['payroll', 'invoice']);
export type ExportKind = z.infer<typeof exportKindSchema>;

export const payrollRequestSchema = z.object({ id: idSchema, period: periodSchema });
export const invoiceRequestSchema = payrollRequestSchema.extend({
  invoiceDate: localDateSchema,
  settings: invoiceSettingsInputSchema,
});

/** A stored period extends back to the export's earliest entry, so its length has no limit. */
const storedPeriodSchema = z.object(periodSchema.shape);

const exportRequestSchema = z.discriminatedUnion('kind', [
  payrollRequestSchema.extend({ kind: z.literal('payroll'), period: storedPeriodSchema }),
  invoiceRequestSchema.extend({ kind: z.literal('invoice'), period: storedPeriodSchema }),
]);
export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type InvoiceRequest = z.infer<typeof invoiceRequestSchema>;

export const exportProgressSchema = z.object({
  isComplete: z.boolean(),
  chunkCount: z.int(),
  entryCount: z.int(),
  /** The number of pending entries when the export started. */
  expectedEntryCount: z.int(),
});
export type ExportProgress = z.infer<typeof exportProgressSchema>;

const payExportSchema = exportRequestSchema.and(
  exportProgressSchema.extend({ createdAt: instantSchema, authorId: idSchema }),
);
export type PayExport = z.infer<typeof payExportSchema>;
export type ExportKey = Pick<PayExport, 'kind' | 'id'>;

/** The rows are one JSON string, which a phone decodes much faster than nested Firestore values. */
const exportChunkSchema = z.object({ rowsJson: z.string() });

const namedPersonSchema = z.object({ id: idSchema, name: z.string() });
export type NamedPerson = z.infer<typeof namedPersonSchema>;

/** The names as they were at export, in file order. A client's index decides their invoice number. */
const exportNamesSchema = z.object({
  staff: z.array(namedPersonSchema),
  clients: z.array(namedPersonSchema),
});
export type ExportNames = z.infer<typeof exportNamesSchema>;

export const EXPORT_NAMES_ID = 'all';
export const ERASED_CLIENT_NAME = 'Erased client';

function defineExportCollections(name: string) {
  const records = defineCollection(name, payExportSchema);
  return {
    records,
    /** A chunk's id is its index. */
    chunks: defineSubcollection(records, 'chunks', exportChunkSchema),
    /** Holds one document, `EXPORT_NAMES_ID`: the only part of an export that names anyone. */
    names: defineSubcollection(records, 'names', exportNamesSchema),
  };
}

export const EXPORT_COLLECTIONS = {
  payroll: defineExportCollections('payrollExports'),
  invoice: defineExportCollections('invoiceExports'),
};

/** The field values of an entry that the next export of each kind includes. */
export const PENDING_ENTRY_FIELDS: Record<ExportKind, Partial<TimesheetEntry>> = {
  payroll: { exportedAt: null, isUnderReview: false },
  invoice: { invoicedAt: null, isUnderReview: false, isChargeable: true },
};
