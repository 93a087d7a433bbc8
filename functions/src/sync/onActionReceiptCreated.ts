import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { actionReceiptSchema } from '@/src/domain/sync/actionReceipt';
import { REJECTION_MESSAGES } from '@/src/domain/sync/rejection';

import { getActiveManagerIds, notifyStaff } from '../notifications/notify';
import { loadOrgContext } from '../shared/context';
import { writeRejectionReview } from '../timesheets/writeRejectionReview';

/** Tells the managers about rejected actions, once for each visit and carer. */
export const onActionReceiptCreated = onDocumentCreated(
  { document: 'orgs/{orgId}/actionReceipts/{actionId}', retry: true },
  async (event) => {
    // The emulator also emits this event when a transaction reads a missing receipt.
    if (!event.data?.exists) return;

    const receipt = actionReceiptSchema.parse(event.data.data());
    const { rejectionReason, visitId, staffId } = receipt;
    if (!rejectionReason || !visitId) return;

    const context = await loadOrgContext(getFirestore(), event.params.orgId);
    const { database } = context;
    await writeRejectionReview(context, receipt);
    await notifyStaff(database, await getActiveManagerIds(database), {
      id: `rejected-${visitId}-${staffId}`,
      kind: 'action_rejected',
      title: 'A visit record needs checking',
      body: `A carer's update was not accepted. ${REJECTION_MESSAGES[rejectionReason]}.`,
      route: `/visit-records/${visitId}`,
    });
  },
);
