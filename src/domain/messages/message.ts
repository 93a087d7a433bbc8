import * as z from 'zod';

import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { CONVERSATIONS } from './conversation';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  body: z.string(),
  sentAt: instantSchema,
  /** Null until the server's copy is cached. */
  receivedAt: instantSchema.nullable(),
  /** Written by the server from the read receipts. */
  readBy: z.array(idSchema),
});
export type Message = z.infer<typeof messageSchema>;

export const MESSAGES = defineSubcollection(CONVERSATIONS, 'messages', messageSchema);

/** `id` is the reader's staff id. `readUpTo` is the `receivedAt` of the newest message they saw. */
export const readReceiptSchema = z.object({ id: idSchema, readUpTo: instantSchema });

export const READ_RECEIPTS = defineSubcollection(CONVERSATIONS, 'readReceipts', readReceiptSchema);
