import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { messageSchema } from '@/src/domain/messages/message';

import { createOrgDatabase } from '../shared/database';
import { deliverMessage } from './deliverMessage';

export const onMessageCreated = onDocumentCreated(
  { document: 'orgs/{orgId}/conversations/{conversationId}/messages/{messageId}', retry: true },
  async ({ data, params }) => {
    if (!data?.exists) return;
    const database = createOrgDatabase(getFirestore(), params.orgId);
    await deliverMessage(database, messageSchema.parse(data.data()));
  },
);
