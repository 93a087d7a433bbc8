import { compact, difference, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { VisitChange } from '@/src/domain/visits/rotaChange';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import { writeClientAccess } from './clientAccess';
import { readAccessChanges } from './readAccessChanges';
import { writeRotaNotifications } from './rotaNotifications';

/**
 * The only way to create, move, assign, cancel or delete visits. It also updates `clientAccess`
 * and each paired visit's `pairedCarerId`, and notifies the carers.
 *
 * It reads before it writes, so call it before any other write in `transaction`.
 */
export async function writeVisitChanges(
  transaction: Transaction,
  context: OrgContext,
  changes: readonly VisitChange[],
): Promise<void> {
  const visitCollection = context.database.getCollection(VISITS);
  const previousVisits = compact(changes.map((change) => change.before));
  const nextVisits = compact(changes.map((change) => change.after));
  const accessChanges = await readAccessChanges(transaction, context, previousVisits, nextVisits);
  const partners = await readOtherPartners(transaction, context, [
    ...previousVisits,
    ...nextVisits,
  ]);
  const visitsById = new Map([...partners, ...nextVisits].map((visit) => [visit.id, visit]));

  for (const { before, after } of changes) {
    if (before && after) {
      transaction.set(visitCollection.doc(after.id), addPairedCarerId(after, visitsById));
    } else if (after) {
      // A creation fails rather than overwrite a visit that has the same id.
      transaction.create(visitCollection.doc(after.id), addPairedCarerId(after, visitsById));
    } else if (before) {
      transaction.delete(visitCollection.doc(before.id));
    }
  }
  for (const partner of partners.filter((visit) => visit.status !== 'completed')) {
    transaction.set(visitCollection.doc(partner.id), addPairedCarerId(partner, visitsById));
  }
  for (const { assignment, interval } of accessChanges) {
    writeClientAccess(transaction, context, assignment, interval);
  }
  writeRotaNotifications(transaction, context, changes);
}

/** Reads the visits that `visits` are paired with and that are not among them. */
async function readOtherPartners(
  transaction: Transaction,
  { database }: OrgContext,
  visits: readonly Visit[],
): Promise<Visit[]> {
  const partnerIds = difference(
    uniq(compact(visits.map((visit) => visit.pairedVisitId))),
    visits.map((visit) => visit.id),
  );
  const snapshots = await Promise.all(
    partnerIds.map((id) => transaction.get(database.getCollection(VISITS).doc(id))),
  );
  return compact(snapshots.map((snapshot) => snapshot.data()));
}

function addPairedCarerId(visit: Visit, visitsById: ReadonlyMap<string, Visit>): Visit {
  const partner = visit.pairedVisitId ? visitsById.get(visit.pairedVisitId) : undefined;
  const pairedCarerId = partner && partner.status !== 'cancelled' ? partner.carerId : null;
  return { ...visit, pairedCarerId };
}
