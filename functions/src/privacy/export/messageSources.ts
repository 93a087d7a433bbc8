import { Filter } from 'firebase-admin/firestore';

import {
  CONVERSATIONS,
  isParticipant,
  type Conversation,
  type ConversationKey,
} from '@/src/domain/messages/conversation';
import { MESSAGES } from '@/src/domain/messages/message';

import type { OrgDatabase } from '../../shared/database';
import { getEntities } from '../../shared/snapshots';
import { defineSource, type DataSource } from './dataSource';
import type { SubjectContext } from './subjectContext';

/** Returns the conversations in which `staffId` can have messages. */
export async function fetchStaffConversations(
  database: OrgDatabase,
  staffId: string,
): Promise<Conversation[]> {
  const conversations = await database
    .getCollection(CONVERSATIONS)
    .where(
      Filter.or(
        Filter.where('memberIds', 'array-contains', staffId),
        // A current or former manager may have replied in any of these.
        Filter.where('kind', '==', 'management'),
      ),
    )
    .get();
  return getEntities(conversations);
}

/** Lists only `conversations` that the rules let the caller read, so an export reveals no others. */
export function listMessageSources(
  context: SubjectContext,
  conversations: readonly ConversationKey[],
): DataSource[] {
  const { managerId } = context;
  return conversations
    .filter((conversation) => isParticipant(conversation, { id: managerId, role: 'manager' }))
    .map((conversation) => defineConversationSource(context, conversation));
}

function defineConversationSource(
  { database, subjectId, getStaffName }: SubjectContext,
  { id, kind, memberIds }: ConversationKey,
): DataSource {
  const messages = database.getSubcollection(MESSAGES, id);
  if (!memberIds.includes(subjectId)) {
    return defineSource({
      id,
      title: 'Messages sent as Management',
      query: messages.where('senderId', '==', subjectId),
      toRecords: ({ sentAt, body }) => [{ Sent: sentAt, Message: body }],
    });
  }

  const conversationName =
    kind === 'management' ? 'Management' : memberIds.map(getStaffName).join(' and ');
  return defineSource({
    id,
    title: kind === 'management' ? 'Messages with Management' : 'Private messages',
    query: messages,
    toRecords: ({ sentAt, senderId, body }) => [
      { Sent: sentAt, Conversation: conversationName, From: getStaffName(senderId), Message: body },
    ],
  });
}
