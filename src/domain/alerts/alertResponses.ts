import * as z from 'zod';

import { defineCallable, emptyOutputSchema } from '../schema/callable';
import { createRequiredTextSchema, idSchema } from '../schema/fields';

/** Returns the manager who acknowledged first, or null if the server had resolved the alert. */
export const ACKNOWLEDGE_ALERT = defineCallable({
  name: 'acknowledgeAlert',
  inputSchema: z.object({ alertId: idSchema }),
  outputSchema: z.object({ ackBy: idSchema.nullable() }),
});

export const RESOLVE_ALERT = defineCallable({
  name: 'resolveAlert',
  inputSchema: z.object({
    alertId: idSchema,
    note: createRequiredTextSchema(2000, 'Say what was done'),
  }),
  outputSchema: emptyOutputSchema,
});

/** Moves the client's pin to the position of a `cannot_start` alert, and resolves the alert. */
export const MOVE_CLIENT_PIN = defineCallable({
  name: 'moveClientPin',
  inputSchema: z.object({ alertId: idSchema }),
  outputSchema: emptyOutputSchema,
});
