import { union } from 'es-toolkit';

import { isRecipient, parseConversationId } from '@/src/domain/messages/conversation';
import type { Message } from '@/src/domain/messages/message';
import { STAFF_DIRECTORY } from '@/src/domain/staff/staff';

import { getActiveManagerIds, notifyStaff } from '../notifications/notify';
import type { OrgDatabase } from '../shared/database';
import { getEntities } from '../shared/snapshots';
import { refreshConversation } from './refreshConversation';

/** Updates the conversation of the stored `message` and notifies its recipients. It is idempotent. */
export async function deliverMessage(database: OrgDatabase, message: Message): Promise<void> {
  const { conversationId, senderId, receivedAt } = message;
  const key = parseConversationId(conversationId);
  if (!key || !receivedAt) return;

  const directory = database.getCollection(STAFF_DIRECTORY);
  const [sender, members, managerIds] = await Promise.all([
    directory.doc(senderId).get(),
    directory.where('id', 'in', key.memberIds).get(),
    key.kind === 'management' ? getActiveManagerIds(database) : [],
  ]);
  // The rules do not check that the ids in `conversationId` belong to staff.
  const memberIds = getEntities(members).map((member) => member.id);
  const recipientIds = union(memberIds, managerIds).filter((id) => isRecipient(key, senderId, id));
  const isToManagement = key.kind === 'management' && memberIds.includes(senderId);

  await Promise.all([
    refreshConversation(database, key, { staffIds: recipientIds }),
    notifyStaff(database, recipientIds, {
      // A prefix could make `message.id` longer than an id may be.
      id: `message-${senderId}-${receivedAt.getTime()}`,
      kind: 'message',
      title: sender.data()?.displayName ?? 'A colleague',
      body: isToManagement ? 'Sent a message to Management.' : 'Sent you a message.',
      route: `/conversations/${conversationId}`,
    }),
  ]);
}
