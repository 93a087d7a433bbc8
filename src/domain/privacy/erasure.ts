import * as z from 'zod';

import { defineCallable } from '../schema/callable';
import { createRequiredTextSchema, idSchema } from '../schema/fields';
import { normaliseText } from '../text/search';

/** The minimum time between a visit's `departedAt` and the erasure of its client. */
export const ERASURE_DELAY_HOURS = 48;

const erasureProgressSchema = z.object({
  isComplete: z.boolean(),
  /** The client's visits when the erasure started. */
  visitCount: z.int(),
  erasedVisitCount: z.int(),
});
export type ErasureProgress = z.infer<typeof erasureProgressSchema>;

/** Starts or continues the erasure of an archived client. Repeat the call until `isComplete`. */
export const ERASE_CLIENT = defineCallable({
  name: 'eraseClient',
  inputSchema: z.object({
    clientId: idSchema,
    typedName: createRequiredTextSchema(200, 'Type the client’s full name'),
  }),
  outputSchema: erasureProgressSchema,
  timeoutSeconds: 300,
});

/** Ignores case, accents, punctuation and spacing, which a phone's keyboard changes by itself. */
export function isErasureConfirmed(typedName: string, clientName: string): boolean {
  return typedName.trim() !== '' && normaliseText(typedName) === normaliseText(clientName);
}
