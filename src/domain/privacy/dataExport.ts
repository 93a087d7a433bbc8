import * as z from 'zod';

import { defineCallable } from '../schema/callable';
import { idSchema } from '../schema/fields';

const dataSubjectSchema = z.object({ kind: z.enum(['client', 'staff']), id: idSchema });
/** The person whose data is exported. */
export type DataSubject = z.infer<typeof dataSubjectSchema>;

const sourceSummarySchema = z.object({
  id: z.string(),
  /** Sources with the same title form one section of the export. */
  title: z.string(),
  documentCount: z.int(),
});
export type SourceSummary = z.infer<typeof sourceSummarySchema>;

/** The path of a page's last document, relative to the organisation. */
const cursorSchema = z
  .string()
  .max(1000)
  .regex(/^\w+\/[\w-]+(\/\w+\/[\w-]+)?$/);

const dataPageSchema = z.object({
  records: z.array(z.object({ sortKey: z.string(), fields: z.record(z.string(), z.string()) })),
  /** The number of documents read. A document yields any number of records. */
  documentCount: z.int(),
  /** Null on the last page. */
  nextCursor: cursorSchema.nullable(),
});
export type DataPage = z.infer<typeof dataPageSchema>;

export interface DataSection {
  title: string;
  /** Oldest first. Each maps the same labels to display text. */
  records: Record<string, string>[];
}

/** Records the export in the audit log, and lists the sources that have documents to read. */
export const START_DATA_EXPORT = defineCallable({
  name: 'startDataExport',
  inputSchema: z.object({ subject: dataSubjectSchema }),
  outputSchema: z.array(sourceSummarySchema),
});

export const READ_DATA_EXPORT_PAGE = defineCallable({
  name: 'readDataExportPage',
  inputSchema: z.object({
    subject: dataSubjectSchema,
    sourceId: idSchema,
    cursor: cursorSchema.nullable(),
  }),
  outputSchema: dataPageSchema,
});

/** What an export leaves out. The manager sees it, and it is printed in the file. */
export const EXPORT_OMISSIONS: Record<DataSubject['kind'], string[]> = {
  client: [
    'The key-safe code is not printed, in case the file goes astray.',
    'Carers are named, but their locations, pay and safety alerts are left out.',
    'Mentions in staff messages or in another client’s notes can’t be found.',
  ],
  staff: [
    'Clients’ names and everything written about their care are left out.',
    'Locations during a visit are rounded to about 100 m, so that they don’t mark a client’s door.',
    'Private messages are included only if the manager who exports them is in the conversation.',
  ],
};
