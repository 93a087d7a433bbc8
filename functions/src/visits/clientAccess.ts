import { groupBy, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import {
  CLIENT_ACCESS,
  getAccessInterval,
  getAccessWindow,
} from '@/src/domain/clients/clientAccess';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import { createConverter } from '../shared/database';
import { getEntities } from '../shared/snapshots';

const EXPIRED_ACCESS_PAGE_SIZE = 200;

interface Assignment {
  carerId: string;
  clientId: string;
}

/**
 * Returns each assignment that is affected when `nextVisits` replace `previousVisits`, with all the
 * visits that it then has.
 */
export async function readChangedAssignments(
  transaction: Transaction,
  context: OrgContext,
  previousVisits: readonly Visit[],
  nextVisits: readonly Visit[],
): Promise<{ assignment: Assignment; visits: Visit[] }[]> {
  const assignments = getAssignments([...previousVisits, ...nextVisits]);
  const assignmentsWithAccess = await filterAssignmentsWithAccess(
    transaction,
    context,
    assignments,
  );
  const replacedIds = new Set(previousVisits.map((visit) => visit.id));
  const nextVisitsByKey = groupBy(nextVisits, toAssignmentKey);

  return Promise.all(
    assignments.map(async (assignment) => {
      // Without a clientAccess document, no stored visit grants access, so the query is skipped.
      const storedVisits = assignmentsWithAccess.includes(assignment)
        ? await readAssignmentVisits(transaction, context, assignment)
        : [];
      const visits = [
        ...storedVisits.filter((visit) => !replacedIds.has(visit.id)),
        ...(nextVisitsByKey[toAssignmentKey(assignment)] ?? []),
      ];
      return { assignment, visits };
    }),
  );
}

function getAssignments(visits: readonly Visit[]): Assignment[] {
  const assignments = visits.flatMap(({ carerId, clientId }) =>
    carerId ? [{ carerId, clientId }] : [],
  );
  return uniqBy(assignments, toAssignmentKey);
}

function toAssignmentKey({ carerId, clientId }: Pick<Visit, 'carerId' | 'clientId'>): string {
  return [carerId, clientId].join('/');
}

/** Returns those of `assignments` that have a `clientAccess` document. */
async function filterAssignmentsWithAccess(
  transaction: Transaction,
  { database }: OrgContext,
  assignments: readonly Assignment[],
): Promise<Assignment[]> {
  if (assignments.length === 0) return [];
  const snapshots = await transaction.getAll(
    ...assignments.map(({ carerId, clientId }) =>
      database.getSubcollection(CLIENT_ACCESS, carerId).doc(clientId),
    ),
  );
  return assignments.filter((_, index) => snapshots[index]?.exists);
}

/** Reads the visits that can still grant the carer access to the client. */
async function readAssignmentVisits(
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

/** Writes or deletes the `clientAccess` document so that it matches the assignment's `visits`. */
export function writeClientAccess(
  transaction: Transaction,
  { database, now }: OrgContext,
  { carerId, clientId }: Assignment,
  visits: readonly Visit[],
): void {
  const accessRef = database.getSubcollection(CLIENT_ACCESS, carerId).doc(clientId);
  const interval = getAccessInterval(visits, now);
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
    const assignment = { carerId: access.staffId, clientId: access.id };
    await firestore.runTransaction(async (transaction) => {
      const visits = await readAssignmentVisits(transaction, context, assignment);
      writeClientAccess(transaction, context, assignment, visits);
    });
  }
}
