import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { actionReceiptSchema } from '@/src/domain/sync/actionReceipt';

import { getActiveManagerIds, notifyStaff } from '../notifications/notify';
import { loadOrgContext } from '../shared/context';
import { writeRejectionReview } from '../timesheets/writeRejectionReview';
import { getRejectionNotification } from './rejectionNotification';

/** Tells the managers about rejected actions, and adds them to the pay review. */
export const onActionReceiptCreated = onDocumentCreated(
  { document: 'orgs/{orgId}/actionReceipts/{actionId}', retry: true },
  async (event) => {
    // The emulator also emits this event when a transaction reads a missing receipt.
    if (!event.data?.exists) return;

    const receipt = actionReceiptSchema.parse(event.data.data());
    const notification = getRejectionNotification(receipt);
    if (!notification) return;

    const context = await loadOrgContext(getFirestore(), event.params.orgId);
    const { database } = context;
    await writeRejectionReview(context, receipt);
    await notifyStaff(database, await getActiveManagerIds(database), notification);
  },
);
