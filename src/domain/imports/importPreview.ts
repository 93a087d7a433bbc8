import { partition } from 'es-toolkit/array/partition';
import * as z from 'zod';

import { clientDetailsSchema, clientPinSchema } from '../clients/clientDetails';
import { seriesDetailsSchema } from '../rota/visitSeries';
import { staffIdSchema } from '../staff/staff';
import { staffDetailsSchema } from '../staff/staffDetails';

/** In import order: a visit names a client and a carer who must already exist. */
export const importKindSchema = z.enum(['staff', 'clients', 'visits']);
export type ImportKind = z.infer<typeof importKindSchema>;

/** The validated content of one spreadsheet row. */
export const importRecordSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('staff'), details: staffDetailsSchema }),
  z.object({
    kind: z.literal('clients'),
    details: clientDetailsSchema.extend(clientPinSchema.shape),
  }),
  z.object({
    kind: z.literal('visits'),
    details: seriesDetailsSchema,
    secondCarerId: staffIdSchema.nullable(),
  }),
]);
export type ImportRecord<Kind extends ImportKind = ImportKind> = Extract<
  z.infer<typeof importRecordSchema>,
  { kind: Kind }
>;

const cellErrorSchema = z.object({
  /** The letter and heading in the user's file: "Column C · Mobile". */
  column: z.string(),
  /** The text of the cell, shortened for display. */
  text: z.string(),
  message: z.string(),
});
export type CellError = z.infer<typeof cellErrorSchema>;

/** `rowNumber` is the number that a spreadsheet program shows, so it counts from 1. */
const rowIdentitySchema = z.object({ rowNumber: z.int(), title: z.string() });

const previewRowSchema = z.discriminatedUnion('status', [
  rowIdentitySchema.extend({
    status: z.literal('new'),
    summary: z.string(),
    /** Values that are valid but may not be what the user meant. */
    warnings: z.array(z.string()),
    record: importRecordSchema,
  }),
  rowIdentitySchema.extend({ status: z.literal('skipped'), reason: z.string() }),
  rowIdentitySchema.extend({ status: z.literal('invalid'), errors: z.array(cellErrorSchema) }),
]);
export type PreviewRow = z.infer<typeof previewRowSchema>;
export type NewRow = Extract<PreviewRow, { status: 'new' }>;

export const importPreviewSchema = z.object({
  /** Sentences that name the columns and worksheets that were not read. */
  notices: z.array(z.string()),
  rows: z.array(previewRowSchema),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export function getNewRecords({ rows }: ImportPreview): ImportRecord[] {
  return rows.filter((row) => row.status === 'new').map((row) => row.record);
}

export function isPinNeeded(record: ImportRecord): boolean {
  return record.kind === 'clients' && record.details.pinPrecision === 'town';
}

/** Returns the rows that have `status` in file order, except that those with a warning come first. */
export function selectRows({ rows }: ImportPreview, status: PreviewRow['status']): PreviewRow[] {
  const matchingRows = rows.filter((row) => row.status === status);
  return partition(matchingRows, (row) => row.status === 'new' && row.warnings.length > 0).flat();
}
