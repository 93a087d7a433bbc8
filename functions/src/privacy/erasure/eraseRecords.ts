import { chunk } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { ALERTS, type Alert } from '@/src/domain/alerts/alert';
import type { ActionReceipt } from '@/src/domain/sync/actionReceipt';
import { LATEST_POSITIONS, LOCATION_PINGS } from '@/src/domain/tracking/locationPing';
import type { Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../../shared/context';
import { MAX_IN_FILTER_SIZE, type OrgDatabase } from '../../shared/database';
import { writeVisitChanges } from '../../visits/writeVisitChanges';
import { deleteMatching } from '../deleteMatching';
import { buildRejectedReceiptsQuery } from '../rejectedReceipts';

const ANONYMOUS_SOS_FIELDS = {
  clientId: null,
  visitId: null,
  position: null,
  description: '',
  resolutionNote: 'Note erased with the client’s records',
} satisfies Partial<Alert>;

/** Deletes `visits` last, because a repeated step finds the other records through their ids. */
export async function eraseVisits(context: OrgContext, visits: readonly Visit[]): Promise<void> {
  const { database } = context;

  const visitIds = visits.map((visit) => visit.id);
  await Promise.all(
    chunk(visitIds, MAX_IN_FILTER_SIZE).map((ids) => eraseLinkedRecords(database, ids)),
  );

  const deletions = visits.map((visit) => ({ before: visit, after: null }));
  await database.firestore.runTransaction((transaction) =>
    writeVisitChanges(transaction, context, deletions),
  );
}

/** An SOS is the carer's own safety record, so it is anonymised instead of deleted. */
export async function eraseAlerts(query: Query<Alert>): Promise<void> {
  const alerts = await query.get();
  await Promise.all(
    alerts.docs.map((alert) =>
      alert.data().category === 'sos' ? alert.ref.update(ANONYMOUS_SOS_FIELDS) : alert.ref.delete(),
    ),
  );
}

/** The receipts themselves stay. Without one, a phone could send the erased content again. */
export async function clearReceiptPayloads(
  receipts: readonly QueryDocumentSnapshot<ActionReceipt>[],
): Promise<void> {
  await Promise.all(receipts.map((receipt) => receipt.ref.update({ payloadJson: null })));
}

async function eraseLinkedRecords(database: OrgDatabase, visitIds: string[]): Promise<void> {
  const filterByVisit = <Entity>(query: Query<Entity>) => query.where('visitId', 'in', visitIds);
  const receipts = await filterByVisit(buildRejectedReceiptsQuery(database)).get();

  await Promise.all([
    clearReceiptPayloads(receipts.docs),
    eraseAlerts(filterByVisit(database.getCollection(ALERTS))),
    deleteMatching(filterByVisit(database.getCollection(LOCATION_PINGS))),
    deleteMatching(filterByVisit(database.getCollection(LATEST_POSITIONS))),
  ]);
}
