import { CLIENTS } from '@/src/domain/clients/client';
import { isDatePaused } from '@/src/domain/clients/clientPause';
import { SET_CLIENT_PAUSE } from '@/src/domain/rota/rotaCallables';
import { createVisitEdit, PAUSED_FIELDS, RESUMED_FIELDS } from '@/src/domain/rota/visitEdits';
import { getNextRevision } from '@/src/domain/schema/revision';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { assertNoEditConflict } from '../shared/refusal';
import { writeVisitChanges } from '../visits/writeVisitChanges';
import { readActiveClient } from './rotaRecords';
import { readUpcomingVisits } from './upcomingVisits';

export const setClientPause = createManagerCallable(
  SET_CLIENT_PAUSE,
  ({ clientId, revision, pause }, context) =>
    context.database.firestore.runTransaction(async (transaction) => {
      const { database, organisation, managerId } = context;
      const client = await readActiveClient(transaction, context, clientId);
      assertNoEditConflict(client, revision, managerId);

      const visits = await readUpcomingVisits(transaction, context, {
        field: 'clientId',
        id: clientId,
      });
      const changes = visits.flatMap((visit) => {
        const isPaused = isDatePaused(
          pause,
          toLocalDate(visit.scheduledStart, organisation.timeZone),
        );
        if (isPaused === visit.isPaused) return [];
        return [createVisitEdit(visit, isPaused ? PAUSED_FIELDS : RESUMED_FIELDS, managerId)];
      });

      await writeVisitChanges(transaction, context, changes);
      transaction.set(database.getCollection(CLIENTS).doc(clientId), {
        ...client,
        ...getNextRevision(client, managerId),
        pause,
      });
      writeAuditEvent(transaction, context, {
        category: 'clients',
        summary: pause ? 'Paused a client’s visits' : 'Resumed a client’s visits',
        clientId,
      });
    }),
);
