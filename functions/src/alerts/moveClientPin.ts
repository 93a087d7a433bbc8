import { ALERTS } from '@/src/domain/alerts/alert';
import { MOVE_CLIENT_PIN } from '@/src/domain/alerts/alertResponses';
import { CLIENTS, deriveClientFields } from '@/src/domain/clients/client';
import { getNextRevision } from '@/src/domain/schema/revision';
import { getPinMoveRestriction } from '@/src/domain/visit-records/remedyRestrictions';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';
import { writeResolution } from './alertTransitions';

const RESOLUTION_NOTE = 'The map pin was moved to where this alert was sent from.';

export const moveClientPin = createManagerCallable(MOVE_CLIENT_PIN, ({ alertId }, context) => {
  const { database, managerId } = context;

  return database.firestore.runTransaction(async (transaction) => {
    const alert = requireEntity(await transaction.get(database.getCollection(ALERTS).doc(alertId)));
    const restriction = getPinMoveRestriction(alert);
    if (restriction || !alert.position || !alert.clientId) {
      throw createRefusal('failed-precondition', `Alert ${alertId} cannot move a client's pin`, {
        userMessage: restriction ?? 'This alert is not about a client',
      });
    }

    const clientRef = database.getCollection(CLIENTS).doc(alert.clientId);
    const client = requireEntity(await transaction.get(clientRef));
    const { lat, lng } = alert.position;
    const isRepeatedRequest =
      client.lat === lat && client.lng === lng && alert.status === 'resolved';
    if (isRepeatedRequest) return;

    transaction.update(clientRef, {
      lat,
      lng,
      pinPrecision: 'manual',
      ...deriveClientFields({ name: client.name, lat }),
      ...getNextRevision(client, managerId),
    });
    if (alert.status !== 'resolved') writeResolution(transaction, context, alert, RESOLUTION_NOTE);
    writeAuditEvent(transaction, context, {
      category: 'clients',
      summary: 'Moved a client’s map pin',
      clientId: client.id,
      visitId: alert.visitId,
    });
  });
});
