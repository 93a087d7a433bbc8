import { getAccessWindow, isAccessValid } from '../clients/clientAccess';
import type { Records, Table } from './records';

/** Returns `records` without what the carer may no longer read at `now`. It needs no network. */
export function removeExpiredRecords(records: Records, now: Date): Records {
  const windowStart = getAccessWindow(now).start;
  const clientAccess = filterTable(records.clientAccess, (access) => access.validUntil > now);
  // `clientAccess` also holds intervals that have not started.
  const readableClientIds = new Set(
    Object.values(clientAccess)
      .filter((access) => isAccessValid(access, now))
      .map((access) => access.id),
  );
  const hasAccess = ({ clientId }: { clientId: string }) => readableClientIds.has(clientId);

  return {
    ...records,
    clientAccess,
    clients: filterTable(records.clients, (client) => readableClientIds.has(client.id)),
    assessments: filterTable(records.assessments, hasAccess),
    carePlans: filterTable(records.carePlans, hasAccess),
    handoverNotes: filterTable(records.handoverNotes, hasAccess),
    observationLogs: filterTable(records.observationLogs, hasAccess),
    alerts: filterTable(records.alerts, (alert) => (alert.receivedAt ?? now) >= windowStart),
    visits: filterTable(records.visits, (visit) => visit.scheduledStart >= windowStart),
  };
}

/** Returns `table` itself if every record passes, so that screens do not render again. */
function filterTable<Entity>(
  table: Table<Entity>,
  predicate: (record: Entity) => boolean,
): Table<Entity> {
  if (Object.values(table).every(predicate)) return table;
  return Object.fromEntries(Object.entries(table).filter(([, record]) => predicate(record)));
}
