import * as z from 'zod';

import { defineCollection } from '@/src/domain/schema/collection';
import { idSchema, instantSchema } from '@/src/domain/schema/fields';

/** Replaces an erased client's document. `id` is the client's id. No phone can read it. */
const clientErasureSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  /** The client's visits at `startedAt`. */
  visitCount: z.int(),
  isComplete: z.boolean(),
});
export type ClientErasure = z.infer<typeof clientErasureSchema>;

export const CLIENT_ERASURES = defineCollection('clientErasures', clientErasureSchema);
