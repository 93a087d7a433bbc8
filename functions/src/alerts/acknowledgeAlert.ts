import { ALERTS } from '@/src/domain/alerts/alert';
import { ACKNOWLEDGE_ALERT } from '@/src/domain/alerts/alertResponses';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { requireEntity } from '../shared/snapshots';
import { writeAcknowledgement } from './alertTransitions';

export const acknowledgeAlert = createManagerCallable(ACKNOWLEDGE_ALERT, ({ alertId }, context) => {
  const { database, managerId } = context;

  return database.firestore.runTransaction(async (transaction) => {
    const alert = requireEntity(await transaction.get(database.getCollection(ALERTS).doc(alertId)));
    if (alert.status !== 'open') return { ackBy: alert.ackBy };

    writeAcknowledgement(transaction, context, alert);
    writeAuditEvent(transaction, context, {
      category: 'alerts',
      summary: 'Acknowledged an alert',
      clientId: alert.clientId,
      staffId: alert.carerId,
      visitId: alert.visitId,
    });
    return { ackBy: managerId };
  });
});
