import { ALERTS } from '@/src/domain/alerts/alert';
import { RESOLVE_ALERT } from '@/src/domain/alerts/alertResponses';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';
import { writeResolution } from './alertTransitions';

export const resolveAlert = createManagerCallable(RESOLVE_ALERT, ({ alertId, note }, context) => {
  const { database, managerId } = context;

  return database.firestore.runTransaction(async (transaction) => {
    const alert = requireEntity(await transaction.get(database.getCollection(ALERTS).doc(alertId)));
    const isRepeatedRequest = alert.resolvedBy === managerId && alert.resolutionNote === note;
    if (isRepeatedRequest) return;
    if (alert.status === 'resolved') {
      throw createRefusal('failed-precondition', `Alert ${alertId} is already resolved`, {
        userMessage: 'This alert has already been resolved, so your note was not saved.',
      });
    }

    writeResolution(transaction, context, alert, note);
    writeAuditEvent(transaction, context, {
      category: 'alerts',
      summary: 'Resolved an alert',
      clientId: alert.clientId,
      staffId: alert.carerId,
      visitId: alert.visitId,
    });
  });
});
