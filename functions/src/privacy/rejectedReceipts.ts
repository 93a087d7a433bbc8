import type { Query } from 'firebase-admin/firestore';

import {
  ACTION_RECEIPTS,
  parseRejectedRequest,
  type ActionReceipt,
} from '@/src/domain/sync/actionReceipt';

import type { OrgDatabase } from '../shared/database';

export function buildRejectedReceiptsQuery(database: OrgDatabase): Query<ActionReceipt> {
  return database.getCollection(ACTION_RECEIPTS).where('outcome', '==', 'rejected');
}

/** Returns the client of a rejected log or alert. Other actions name only a visit, or neither. */
export function getPayloadClientId(receipt: ActionReceipt): string | null {
  const payload = parseRejectedRequest(receipt)?.payload;
  return payload && 'clientId' in payload ? payload.clientId : null;
}
