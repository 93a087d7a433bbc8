import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { readReceiptSchema } from '@/src/domain/messages/message';

import { createOrgDatabase } from '../shared/database';
import { applyReadReceipt } from './applyReadReceipt';

export const onReadReceiptWritten = onDocumentWritten(
  { document: 'orgs/{orgId}/conversations/{conversationId}/readReceipts/{staffId}', retry: true },
  async ({ data, params }) => {
    if (!data?.after.exists) return;
    await applyReadReceipt(createOrgDatabase(getFirestore(), params.orgId), {
      conversationId: params.conversationId,
      before: data.before.exists ? readReceiptSchema.parse(data.before.data()) : null,
      after: readReceiptSchema.parse(data.after.data()),
    });
  },
);
