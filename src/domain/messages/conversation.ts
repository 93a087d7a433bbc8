import * as z from 'zod';

import { defineCollection } from '../schema/collection';
import { idSchema, instantSchema } from '../schema/fields';
import { staffIdSchema, type Staff } from '../staff/staff';

export const conversationSchema = z.object({
  id: idSchema,
  /** A `management` conversation lists only its carer in `memberIds`; every manager shares it. */
  kind: z.enum(['direct', 'management']),
  memberIds: z.array(idSchema),
  /** The `receivedAt` of `lastMessage`. */
  lastMessageAt: instantSchema,
  lastMessage: z.object({ id: idSchema, senderId: idSchema, preview: z.string() }),
  unreadCounts: z.record(z.string(), z.int()),
  /** The latest read receipt by staff id. It updates the read state of cached messages. */
  readUpTo: z.record(z.string(), instantSchema),
  updatedAt: instantSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export const CONVERSATIONS = defineCollection('conversations', conversationSchema);

/** What the id of a conversation encodes. */
export type ConversationKey = Pick<Conversation, 'id' | 'kind' | 'memberIds'>;

// The rules read the members from the id, so a first message needs no conversation document.

export function getDirectConversationId(staffId: string, otherStaffId: string): string {
  return ['direct', ...[staffId, otherStaffId].sort()].join('_');
}

export function getManagementConversationId(carerId: string): string {
  return `management_${carerId}`;
}

/** Returns null unless one of the two functions above can produce `id`. */
export function parseConversationId(id: string): ConversationKey | null {
  const [kind, ...memberIds] = id.split('_');
  if (!memberIds.every((memberId) => staffIdSchema.safeParse(memberId).success)) return null;

  const [firstId = '', secondId = ''] = memberIds;
  if (kind === 'management' && memberIds.length === 1) return { id, kind, memberIds };
  if (kind === 'direct' && memberIds.length === 2 && firstId < secondId) {
    return { id, kind, memberIds };
  }
  return null;
}

/** Returns whether `staff` may read and write the conversation. The rules make the same check. */
export function isParticipant(
  { kind, memberIds }: ConversationKey,
  staff: Pick<Staff, 'id' | 'role'>,
): boolean {
  return memberIds.includes(staff.id) || (kind === 'management' && staff.role === 'manager');
}

/**
 * Returns whether a message from `senderId` is addressed to the participant `staffId`. In a
 * `management` conversation, a manager's message is addressed to the carer only.
 */
export function isRecipient(
  { memberIds }: ConversationKey,
  senderId: string,
  staffId: string,
): boolean {
  return staffId !== senderId && (memberIds.includes(staffId) || memberIds.includes(senderId));
}

/** Returns the epoch if `staffId` has read nothing. */
export function getReadUpTo(
  conversation: Pick<Conversation, 'readUpTo'> | undefined,
  staffId: string,
): Date {
  return conversation?.readUpTo[staffId] ?? new Date(0);
}

export function getUnreadCount(conversation: Conversation | undefined, staffId: string): number {
  return conversation?.unreadCounts[staffId] ?? 0;
}
