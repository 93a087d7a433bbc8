import * as z from 'zod';

import { alertContentSchema } from '../alerts/alert';
import { availabilitySchema } from '../availability/availability';
import { positionSchema } from '../geo/positionFix';
import { logContentSchema } from '../logs/observationLog';
import { idSchema, instantSchema } from '../schema/fields';
import { taskSchema } from '../visits/visit';

/** What the user did. A screen passes this to `dispatchAction`. */
export const actionRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('startVisit'),
    payload: z.object({
      visitId: idSchema,
      position: positionSchema,
      previousVisitId: idSchema.nullable(),
    }),
  }),
  z.object({
    kind: z.literal('markTask'),
    payload: z.object({
      visitId: idSchema,
      startActionId: idSchema,
      /** The task as the carer saw it. The result is rejected if a manager has since changed it. */
      task: taskSchema,
      done: z.boolean().nullable(),
      reasonNotDone: z.string().nullable(),
    }),
  }),
  z.object({
    kind: z.literal('endVisit'),
    payload: z.object({
      visitId: idSchema,
      startActionId: idSchema,
      departedAt: instantSchema,
      note: z.string().nullable(),
    }),
  }),
  z.object({ kind: z.literal('recordLog'), payload: logContentSchema }),
  z.object({ kind: z.literal('raiseAlert'), payload: alertContentSchema }),
  z.object({
    kind: z.literal('saveAvailability'),
    payload: z.object({ entries: z.array(availabilitySchema).min(1) }),
  }),
  z.object({
    kind: z.literal('deleteAvailability'),
    payload: z.object({ availabilityId: idSchema }),
  }),
  z.object({
    kind: z.literal('sendMessage'),
    payload: z.object({ conversationId: idSchema, body: z.string() }),
  }),
  z.object({
    kind: z.literal('markConversationRead'),
    payload: z.object({ conversationId: idSchema, readUpTo: instantSchema }),
  }),
]);
export type ActionRequest = z.infer<typeof actionRequestSchema>;

export const actionMetadataSchema = z.object({
  /** Also the id of the receipt, and of the log, alert or message that the action creates. */
  id: idSchema,
  staffId: idSchema,
  sequence: z.int(),
  /** The device time of the action. */
  createdAt: instantSchema,
  /** Server time minus device time, as last measured. */
  clockOffsetMs: z.int(),
});

export const pendingActionSchema = actionRequestSchema.and(
  actionMetadataSchema.extend({ attempts: z.int() }),
);
export type PendingAction = z.infer<typeof pendingActionSchema>;

export type ActionOfKind<Kind extends PendingAction['kind']> = Extract<
  PendingAction,
  { kind: Kind }
>;

export type VisitAction = ActionOfKind<'startVisit' | 'markTask' | 'endVisit'>;

export function isVisitAction(action: PendingAction): action is VisitAction {
  return action.kind === 'startVisit' || action.kind === 'markTask' || action.kind === 'endVisit';
}

export function getActionVisitId({ payload }: ActionRequest): string | null {
  return 'visitId' in payload ? payload.visitId : null;
}

/** Returns false for an action that the app takes by itself, which users would not recognise. */
export function isUserUpdate(action: PendingAction): boolean {
  return action.kind !== 'markConversationRead';
}
