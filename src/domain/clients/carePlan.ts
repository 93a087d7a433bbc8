import * as z from 'zod';

import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { CLIENTS } from './client';

/** One immutable version of a client's care plan. */
export const carePlanSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  body: z.string(),
  version: z.int().positive(),
  updatedAt: instantSchema,
  updatedBy: idSchema,
});
export type CarePlan = z.infer<typeof carePlanSchema>;

export const CARE_PLANS = defineSubcollection(CLIENTS, 'carePlans', carePlanSchema);
