import type { Transaction } from 'firebase-admin/firestore';

import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgDatabase } from '../shared/database';

/** Returns the other visit of a two-carer pair, or its latest rebooking, unless that is cancelled. */
export async function readPairedVisit(
  transaction: Transaction,
  database: OrgDatabase,
  { pairedVisitId }: Visit,
): Promise<Visit | undefined> {
  if (!pairedVisitId) return undefined;
  const readVisit = async (id: string) =>
    (await transaction.get(database.getCollection(VISITS).doc(id))).data();

  let partner = await readVisit(pairedVisitId);
  while (partner?.rebookedAsVisitId) partner = await readVisit(partner.rebookedAsVisitId);
  return partner?.status === 'cancelled' ? undefined : partner;
}
