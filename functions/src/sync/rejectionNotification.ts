import type { ActionReceipt } from '@/src/domain/sync/actionReceipt';
import { REJECTION_MESSAGES } from '@/src/domain/sync/rejection';

import type { NotificationContent } from '../notifications/notify';

type Rejection = Pick<ActionReceipt, 'id' | 'kind' | 'staffId' | 'visitId' | 'rejectionReason'>;

/** Returns what managers are told about a receipt: once for each visit and carer, or else each action. */
export function getRejectionNotification(receipt: Rejection): NotificationContent | null {
  const { id, kind, staffId, visitId, rejectionReason } = receipt;
  if (!rejectionReason || kind === 'markConversationRead') return null;

  const staffLink = { id: `rejected-${id}`, route: `/staff/${staffId}` };
  if (kind === 'raiseAlert') {
    return {
      ...staffLink,
      kind: 'alert',
      title: 'An alert could not be delivered',
      body: 'Tap to see who sent it, and call them now.',
    };
  }

  const body = `A carer's update was not accepted. ${REJECTION_MESSAGES[rejectionReason]}.`;
  if (!visitId) {
    return { ...staffLink, kind: 'action_rejected', title: 'An update needs checking', body };
  }
  return {
    id: `rejected-${visitId}-${staffId}`,
    kind: 'action_rejected',
    title: 'A visit record needs checking',
    body,
    route: `/visit-records/${visitId}`,
  };
}
