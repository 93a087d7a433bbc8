import * as z from 'zod';

import { defineCallable, emptyOutputSchema } from '../schema/callable';
import { idSchema } from '../schema/fields';
import { revisionSchema } from '../schema/revision';
import { clientDetailsSchema, clientPinSchema } from './clientDetails';
import { PIN_REQUIRED_MESSAGE } from './pinState';

/** Creates the client if `revision` is `NEW_RECORD_REVISION`, and otherwise edits it. */
export const SAVE_CLIENT = defineCallable({
  name: 'saveClient',
  inputSchema: clientDetailsSchema
    .extend({ ...clientPinSchema.shape, revision: revisionSchema })
    .refine(({ pinPrecision }) => pinPrecision !== 'town', {
      path: ['pinPrecision'],
      error: PIN_REQUIRED_MESSAGE,
    }),
  outputSchema: emptyOutputSchema,
});

/** Archiving also cancels the client's future visits. Restoring does not bring them back. */
export const SET_CLIENT_ARCHIVED = defineCallable({
  name: 'setClientArchived',
  inputSchema: z.object({ clientId: idSchema, archived: z.boolean() }),
  outputSchema: emptyOutputSchema,
});
