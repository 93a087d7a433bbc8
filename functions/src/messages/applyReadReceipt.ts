import { FieldValue } from 'firebase-admin/firestore';

import { parseConversationId } from '@/src/domain/messages/conversation';
import { MESSAGES, type ReadReceipt } from '@/src/domain/messages/message';

import type { OrgDatabase } from '../shared/database';
import { refreshConversation } from './refreshConversation';

const PAGE_SIZE = 400;

interface ReceiptChange {
  conversationId: string;
  /** Null for the reader's first receipt. */
  before: ReadReceipt | null;
  after: ReadReceipt;
}

/** Updates the reader's unread count and the messages' `readBy`. Changes can apply in any order. */
export async function applyReadReceipt(
  database: OrgDatabase,
  change: ReceiptChange,
): Promise<void> {
  const key = parseConversationId(change.conversationId);
  if (!key) return;

  await refreshConversation(database, key, { staffIds: [change.after.id], receipt: change.after });
  await markMessagesRead(database, change);
}

async function markMessagesRead(
  database: OrgDatabase,
  { conversationId, before, after }: ReceiptChange,
): Promise<void> {
  let pageQuery = database
    .getSubcollection(MESSAGES, conversationId)
    .where('receivedAt', '>', before?.readUpTo ?? new Date(0))
    .where('receivedAt', '<=', after.readUpTo)
    .orderBy('receivedAt', 'desc')
    .limit(PAGE_SIZE);

  for (;;) {
    const { docs } = await pageQuery.get();
    const batch = database.firestore.batch();
    for (const { ref } of docs.filter((message) => message.data().senderId !== after.id)) {
      batch.update(ref, { readBy: FieldValue.arrayUnion(after.id) });
    }
    await batch.commit();

    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
