import type * as z from 'zod';

import { createOptionalTextSchema } from '../schema/fields';
import { alertContentSchema, MAX_ALERT_DESCRIPTION_LENGTH } from './alert';

/** The categories that report a concern about a client. Each needs a description. */
export const CONCERN_CATEGORIES = ['fall', 'medication', 'safeguarding', 'health_concern'] as const;
export type ConcernCategory = (typeof CONCERN_CATEGORIES)[number];

const alertDetailsSchema = alertContentSchema.pick({
  category: true,
  description: true,
  cannotStartReason: true,
});
export type AlertDetails = z.infer<typeof alertDetailsSchema>;

// `category` is nullable until the last step, because zod skips refinements after a type error.
export const alertFormSchema = alertDetailsSchema
  .extend({
    category: alertDetailsSchema.shape.category.nullable(),
    description: createOptionalTextSchema(MAX_ALERT_DESCRIPTION_LENGTH).transform(
      (text) => text ?? '',
    ),
  })
  .refine(({ category }) => category !== null, {
    path: ['category'],
    error: 'Choose what the alert is about',
  })
  .refine(
    ({ category, description }) =>
      description !== '' || category === 'cannot_start' || category === 'no_answer',
    { path: ['description'], error: 'Say what happened' },
  )
  .refine(({ category, cannotStartReason }) => category !== 'cannot_start' || cannotStartReason, {
    path: ['cannotStartReason'],
    error: 'Choose a reason',
  })
  .pipe(alertDetailsSchema);
export type AlertFormValues = z.input<typeof alertFormSchema>;
