import * as z from 'zod';

import { defineCallable, emptyOutputSchema } from '../schema/callable';
import { defineSubcollection } from '../schema/collection';
import {
  createRequiredTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
} from '../schema/fields';
import { revisionedSchema, revisionSchema } from '../schema/revision';
import { CLIENTS } from './client';

const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 10_000;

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

export const assessmentDetailsSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title'),
  completedAt: localDateSchema,
  body: createRequiredTextSchema(MAX_BODY_LENGTH, 'Write what the assessment found'),
  archived: z.boolean(),
});
export type AssessmentDetails = z.infer<typeof assessmentDetailsSchema>;

/** Creates, edits, archives or restores an assessment. */
export const SAVE_ASSESSMENT = defineCallable({
  name: 'saveAssessment',
  inputSchema: assessmentDetailsSchema.extend({ revision: revisionSchema }),
  outputSchema: emptyOutputSchema,
});
