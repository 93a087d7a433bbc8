import type { Transaction } from 'firebase-admin/firestore';

import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgDatabase } from '../shared/database';

/** Returns the other visit of a two-carer pair, or its latest rebooking, unless that is cancelled. */
export async function readPairedVisit(
  transaction: Transaction,
  database: OrgDatabase,
  visit: Visit,
): Promise<Visit | undefined> {
  const readVisit = async (id: string) =>
    (await transaction.get(database.getCollection(VISITS).doc(id))).data();

  // A rebooking has no `pairedVisitId` of its own.
  let original: Visit | undefined = visit;
  while (original?.rebookedFromVisitId && !original.pairedVisitId) {
    original = await readVisit(original.rebookedFromVisitId);
  }
  if (!original?.pairedVisitId) return undefined;

  let partner = await readVisit(original.pairedVisitId);
  while (partner?.rebookedAsVisitId) partner = await readVisit(partner.rebookedAsVisitId);
  return partner?.status === 'cancelled' ? undefined : partner;
}
