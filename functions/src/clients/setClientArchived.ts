import { CLIENTS } from '@/src/domain/clients/client';
import { SET_CLIENT_ARCHIVED } from '@/src/domain/clients/clientCallables';
import { getNextRevision } from '@/src/domain/schema/revision';

import { cancelClientVisits } from '../rota/upcomingVisits';
import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { requireEntity } from '../shared/snapshots';

export const setClientArchived = createManagerCallable(
  SET_CLIENT_ARCHIVED,
  async ({ clientId, archived }, context) => {
    const { database, managerId } = context;
    const clientRef = database.getCollection(CLIENTS).doc(clientId);

    await database.firestore.runTransaction(async (transaction) => {
      const stored = requireEntity(await transaction.get(clientRef));
      if (stored.archived === archived) return;

      transaction.update(clientRef, { archived, ...getNextRevision(stored, managerId) });
      writeAuditEvent(transaction, context, {
        category: 'clients',
        summary: archived ? 'Archived a client' : 'Restored a client',
        clientId,
      });
    });

    // This also runs for a client who is already archived, so a retry completes an interrupted call.
    if (archived) await cancelClientVisits(context, clientId);
  },
);
