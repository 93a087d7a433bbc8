import * as z from 'zod';

import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { CLIENTS } from './client';

/** A copy of a visit's end note, because the next carer cannot read the visit. `id` is its id. */
export const handoverNoteSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  authorId: idSchema,
  text: z.string(),
  recordedAt: instantSchema,
  receivedAt: instantSchema,
});
export type HandoverNote = z.infer<typeof handoverNoteSchema>;

export const HANDOVER_NOTES = defineSubcollection(CLIENTS, 'handoverNotes', handoverNoteSchema);
