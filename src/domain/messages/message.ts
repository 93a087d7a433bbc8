import { sortBy } from 'es-toolkit/array/sortBy';
import * as z from 'zod';

import { defineSubcollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { CONVERSATIONS, type Conversation } from './conversation';

export const MAX_MESSAGE_LENGTH = 2000;
/** The number of a conversation's newest messages that the phone caches. */
export const RECENT_MESSAGE_COUNT = 30;
const MAX_PREVIEW_LENGTH = 120;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  body: z.string(),
  sentAt: instantSchema,
  /** Null until the server's copy is cached. */
  receivedAt: instantSchema.nullable(),
  /** Written by the server from the read receipts. A cached copy can be stale, so screens use `readUpTo`. */
  readBy: z.array(idSchema),
});
export type Message = z.infer<typeof messageSchema>;

export const MESSAGES = defineSubcollection(CONVERSATIONS, 'messages', messageSchema);

/** `id` is the reader's staff id. `readUpTo` is the `receivedAt` of the newest message they saw. */
export const readReceiptSchema = z.object({ id: idSchema, readUpTo: instantSchema });
export type ReadReceipt = z.infer<typeof readReceiptSchema>;

export const READ_RECEIPTS = defineSubcollection(CONVERSATIONS, 'readReceipts', readReceiptSchema);

/** Returns `messages` in order of arrival at the server, followed by those that have not arrived. */
export function sortMessages(messages: readonly Message[]): Message[] {
  return sortBy(messages, [({ receivedAt }) => receivedAt?.getTime() ?? Infinity, 'sentAt']);
}

export function summariseMessage({ id, senderId, body }: Message): Conversation['lastMessage'] {
  // Slicing by code point cannot split a surrogate pair.
  const codePoints = Array.from(body.replace(/\s+/g, ' '));
  return { id, senderId, preview: codePoints.slice(0, MAX_PREVIEW_LENGTH).join('') };
}
