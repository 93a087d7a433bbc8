import type { Transaction } from 'firebase-admin/firestore';

import {
  CLIENT_ACCESS,
  getAccessInterval,
  getAccessWindow,
  type AccessInterval,
  type ClientAccess,
} from '@/src/domain/clients/clientAccess';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import { createConverter } from '../shared/database';
import { getEntities } from '../shared/snapshots';

const EXPIRED_ACCESS_PAGE_SIZE = 200;

export interface Assignment {
  carerId: string;
  clientId: string;
}

export function toAssignment(access: ClientAccess): Assignment {
  return { carerId: access.staffId, clientId: access.id };
}

/** Reads the visits that can still grant the carer access to the client. */
export async function readAssignmentVisits(
  transaction: Transaction,
  { database, now }: OrgContext,
  { carerId, clientId }: Assignment,
): Promise<Visit[]> {
  const query = database
    .getCollection(VISITS)
    .where('carerId', '==', carerId)
    .where('clientId', '==', clientId)
    .where('scheduledStart', '>=', getAccessWindow(now).start);
  return getEntities(await transaction.get(query));
}

/** Writes the assignment's `clientAccess` document, or deletes it if `interval` is null. */
export function writeClientAccess(
  transaction: Transaction,
  { database }: OrgContext,
  { carerId, clientId }: Assignment,
  interval: AccessInterval | null,
): void {
  const accessRef = database.getSubcollection(CLIENT_ACCESS, carerId).doc(clientId);
  if (interval) {
    transaction.set(accessRef, {
      id: clientId,
      orgId: database.orgId,
      staffId: carerId,
      ...interval,
    });
  } else {
    transaction.delete(accessRef);
  }
}

/**
 * Deletes each expired `clientAccess` document, or moves it to its next interval. The write is what
 * stops an open listener: Firestore does not evaluate rules again merely because time has passed.
 */
export async function refreshExpiredAccess(context: OrgContext): Promise<void> {
  const { firestore, orgId } = context.database;
  const expired = await firestore
    .collectionGroup(CLIENT_ACCESS.name)
    .withConverter(createConverter(CLIENT_ACCESS.schema))
    .where('orgId', '==', orgId)
    .where('validUntil', '<=', context.now)
    .limit(EXPIRED_ACCESS_PAGE_SIZE)
    .get();

  for (const access of getEntities(expired)) {
    const assignment = toAssignment(access);
    await firestore.runTransaction(async (transaction) => {
      const visits = await readAssignmentVisits(transaction, context, assignment);
      writeClientAccess(transaction, context, assignment, getAccessInterval(visits, context.now));
    });
  }
}
