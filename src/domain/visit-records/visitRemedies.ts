import * as z from 'zod';

import { defineCallable, emptyOutputSchema } from '../schema/callable';
import {
  createRequiredTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
} from '../schema/fields';

const carerIdSchema = z.string().min(1, 'Choose a carer').pipe(idSchema);

const departureSchema = z.object({
  visitId: idSchema,
  departureDate: localDateSchema,
  departureTime: localTimeSchema,
  reason: createRequiredTextSchema(500, 'Give a reason'),
});

/** Creates the visit `newVisitId`, which starts now. The missed visit stays on record. */
export const REBOOK_VISIT = defineCallable({
  name: 'rebookVisit',
  inputSchema: z.object({ visitId: idSchema, newVisitId: idSchema, carerId: carerIdSchema }),
  outputSchema: emptyOutputSchema,
});

/** Completes a visit that the carer attended but could not start. */
export const RECORD_ATTENDANCE = defineCallable({
  name: 'recordAttendance',
  inputSchema: departureSchema.extend({
    carerId: carerIdSchema,
    arrivalDate: localDateSchema,
    arrivalTime: localTimeSchema,
  }),
  outputSchema: emptyOutputSchema,
});

/** Completes a visit that the carer started but did not end. */
export const CLOSE_VISIT = defineCallable({
  name: 'closeVisit',
  inputSchema: departureSchema,
  outputSchema: emptyOutputSchema,
});
