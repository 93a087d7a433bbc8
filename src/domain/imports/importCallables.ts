import * as z from 'zod';

import { defineCallable } from '../schema/callable';
import { idSchema } from '../schema/fields';
import { importKindSchema, importPreviewSchema, importRecordSchema } from './importPreview';
import { RECORDS_PER_CHUNK } from './importRecords';

/** Reads a file and compares it with the organisation's records. It stores nothing. */
export const PREVIEW_IMPORT = defineCallable({
  name: 'previewImport',
  inputSchema: z.object({
    kind: importKindSchema,
    fileName: z.string().max(1000),
    contentBase64: z.string(),
  }),
  outputSchema: importPreviewSchema,
  timeoutSeconds: 120,
});

/** Saves one chunk of a preview, except the records that have become duplicates. Idempotent. */
export const SAVE_IMPORT_CHUNK = defineCallable({
  name: 'saveImportChunk',
  inputSchema: z.object({ records: z.array(importRecordSchema).min(1).max(RECORDS_PER_CHUNK) }),
  /** `savedIds` includes the records that an earlier attempt saved. */
  outputSchema: z.object({ savedIds: z.array(idSchema) }),
});
