import * as z from 'zod';

import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema, localDateSchema } from '../schema/fields';
import { revisionedSchema } from '../schema/revision';
import { CLIENTS } from './client';

export const assessmentSchema = revisionedSchema.extend({
  id: idSchema,
  clientId: idSchema,
  title: z.string(),
  body: z.string(),
  completedAt: localDateSchema,
  archived: z.boolean().default(false),
  updatedAt: instantSchema,
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const ASSESSMENTS = defineSubcollection(CLIENTS, 'assessments', assessmentSchema);
