import { uniqBy } from 'es-toolkit/array/uniqBy';
import * as z from 'zod';

import { defineCallable, emptyOutputSchema } from '../schema/callable';
import {
  createOptionalTextSchema,
  END_DATE_MESSAGE,
  idSchema,
  localDateSchema,
} from '../schema/fields';
import { revisionSchema } from '../schema/revision';
import { staffIdSchema } from '../staff/staff';
import { newIdSchema, visitDetailsSchema } from './visitDetails';
import { recurrenceSchema } from './visitSeries';

export const MAX_ASSIGNMENT_COUNT = 50;

/** Whether a change applies to one visit, or also to the later visits of its series. */
const editScopeSchema = z.enum(['visit', 'following']);
export type EditScope = z.infer<typeof editScopeSchema>;

/** A visit, and the revision at which the manager saw it. */
const visitVersionSchema = z.object({ visitId: idSchema, revision: revisionSchema });
export type VisitVersion = z.infer<typeof visitVersionSchema>;

/** `skippedCount` is the number of later visits that an individual edit excludes from the change. */
const seriesEditOutputSchema = z.object({ skippedCount: z.int() });
export type SeriesEditOutput = z.infer<typeof seriesEditOutputSchema>;

/** The values of the visit form. */
export const visitPlanSchema = visitDetailsSchema
  .safeExtend({ date: localDateSchema, recurrence: recurrenceSchema.nullable() })
  .refine(({ date, recurrence }) => (recurrence?.endDate ?? date) >= date, {
    path: ['recurrence', 'endDate'],
    error: END_DATE_MESSAGE,
  });
export type VisitPlan = z.infer<typeof visitPlanSchema>;

/** Creates one visit with `id`, or with a `recurrence`, a series with `id`. */
export const CREATE_VISIT = defineCallable({
  name: 'createVisit',
  inputSchema: visitPlanSchema.safeExtend({ id: newIdSchema }),
  outputSchema: emptyOutputSchema,
});

/**
 * Edits one visit, or with a `recurrence`, its series from that visit onwards. The first ignores
 * `seriesRevision` and the second ignores `date`.
 */
export const UPDATE_VISIT = defineCallable({
  name: 'updateVisit',
  inputSchema: visitPlanSchema.safeExtend({
    ...visitVersionSchema.shape,
    seriesRevision: revisionSchema,
  }),
  outputSchema: seriesEditOutputSchema,
});

export const cancellationSchema = z.object({
  scope: editScopeSchema,
  reason: createOptionalTextSchema(200),
});

export const CANCEL_VISIT = defineCallable({
  name: 'cancelVisit',
  inputSchema: cancellationSchema.extend(visitVersionSchema.shape),
  outputSchema: seriesEditOutputSchema,
});

/** `id` is the id of the second visit, or of the second series. */
export const ADD_SECOND_CARER = defineCallable({
  name: 'addSecondCarer',
  inputSchema: visitVersionSchema.extend({
    id: newIdSchema,
    carerId: staffIdSchema.nullable(),
    scope: editScopeSchema,
  }),
  outputSchema: emptyOutputSchema,
});

/** Makes every assignment or none. */
export const ASSIGN_VISITS = defineCallable({
  name: 'assignVisits',
  inputSchema: z.object({
    assignments: z
      .array(visitVersionSchema.extend({ carerId: staffIdSchema }))
      .min(1, 'Choose a carer for at least one visit')
      .max(MAX_ASSIGNMENT_COUNT, `Cover up to ${MAX_ASSIGNMENT_COUNT} visits at a time`)
      .refine(
        (assignments) =>
          uniqBy(assignments, ({ visitId }) => visitId).length === assignments.length,
        'Each visit can have only one carer',
      ),
  }),
  outputSchema: emptyOutputSchema,
});

export const clientPauseSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: END_DATE_MESSAGE,
  });

/** A null `pause` resumes the client. */
export const SET_CLIENT_PAUSE = defineCallable({
  name: 'setClientPause',
  inputSchema: z.object({
    clientId: idSchema,
    revision: revisionSchema,
    pause: clientPauseSchema.nullable(),
  }),
  outputSchema: emptyOutputSchema,
});
