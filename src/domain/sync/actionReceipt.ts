import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { actionMetadataSchema, actionRequestSchema, type ActionRequest } from './pendingAction';
import { rejectionReasonSchema } from './rejection';

/** Proof that the server handled an action. It can be created once, so no action applies twice. */
export const actionReceiptSchema = actionMetadataSchema.extend({
  kind: z.string(),
  visitId: idSchema.nullable(),
  receivedAt: instantSchema,
  outcome: z.enum(['accepted', 'rejected']),
  rejectionReason: rejectionReasonSchema.nullable(),
  /** The payload of a rejected action, so that its content is not lost. Null if it was accepted. */
  payloadJson: z.string().nullable(),
});
export type ActionReceipt = z.infer<typeof actionReceiptSchema>;

export const ACTION_RECEIPTS = defineCollection('actionReceipts', actionReceiptSchema);

/** Returns null if `receipt` has no valid payload. The rules can check only its length. */
export function parseRejectedRequest({ kind, payloadJson }: ActionReceipt): ActionRequest | null {
  if (payloadJson === null) return null;
  try {
    const payload: unknown = JSON.parse(payloadJson);
    return actionRequestSchema.parse({ kind, payload });
  } catch {
    return null;
  }
}
