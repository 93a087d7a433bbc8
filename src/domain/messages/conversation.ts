import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';

export const conversationSchema = z.object({
  id: idSchema,
  /** A `management` conversation lists only its carer in `memberIds`; every manager shares it. */
  kind: z.enum(['direct', 'management']),
  memberIds: z.array(idSchema),
  lastMessageAt: instantSchema,
  lastMessage: z.object({ senderId: idSchema, preview: z.string() }),
  unreadCounts: z.record(z.string(), z.int()),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const CONVERSATIONS = defineCollection('conversations', conversationSchema);

// The rules read the members from the id, so a first message needs no conversation document.

export function getDirectConversationId(staffId: string, otherStaffId: string): string {
  return ['direct', ...[staffId, otherStaffId].sort()].join('_');
}

export function getManagementConversationId(carerId: string): string {
  return `management_${carerId}`;
}
