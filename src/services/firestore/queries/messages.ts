import { orderBy, query, type Query } from 'firebase/firestore';

import { MESSAGES, type Message } from '@/src/domain/messages/message';

import type { Database } from '../database';

/** Selects the messages of a conversation, newest first. The caller adds a limit. */
export function buildThreadQuery(database: Database, conversationId: string): Query<Message> {
  return query(database.getSubcollection(MESSAGES, conversationId), orderBy('receivedAt', 'desc'));
}
