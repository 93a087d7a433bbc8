import { compact, groupBy, keyBy, partition, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import {
  CLIENT_ACCESS,
  getAccessInterval,
  type AccessInterval,
  type ClientAccess,
} from '@/src/domain/clients/clientAccess';
import type { Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import { readAssignmentVisits, toAssignment, type Assignment } from './clientAccess';

/**
 * Returns each assignment that is affected when `nextVisits` replace `previousVisits`, with the
 * access interval that it then has.
 *
 * An assignment's stored visits are read only if one of them changes or lies beyond the stored
 * interval. Otherwise that interval is extended. Without a `clientAccess` document, no stored visit
 * grants access.
 */
export async function readAccessChanges(
  transaction: Transaction,
  context: OrgContext,
  previousVisits: readonly Visit[],
  nextVisits: readonly Visit[],
): Promise<{ assignment: Assignment; interval: AccessInterval | null }[]> {
  const assignments = getAssignments([...previousVisits, ...nextVisits]);
  const changedKeys = new Set(previousVisits.map(toAssignmentKey));
  const [accessToRecompute, accessToExtend] = partition(
    await readStoredAccess(transaction, context, assignments),
    (access) => access.hasLaterInterval || changedKeys.has(toAssignmentKey(toAssignment(access))),
  );
  const storedVisits = await Promise.all(
    accessToRecompute.map((access) =>
      readAssignmentVisits(transaction, context, toAssignment(access)),
    ),
  );

  const replacedIds = new Set(previousVisits.map((visit) => visit.id));
  const visitsByKey = groupBy(
    [...storedVisits.flat().filter((visit) => !replacedIds.has(visit.id)), ...nextVisits],
    toAssignmentKey,
  );
  const intervalsByKey = keyBy(accessToExtend, (access) => toAssignmentKey(toAssignment(access)));

  return assignments.map((assignment) => {
    const key = toAssignmentKey(assignment);
    const interval = getAccessInterval(visitsByKey[key] ?? [], context.now, intervalsByKey[key]);
    return { assignment, interval };
  });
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

async function readStoredAccess(
  transaction: Transaction,
  { database }: OrgContext,
  assignments: readonly Assignment[],
): Promise<ClientAccess[]> {
  if (assignments.length === 0) return [];
  const snapshots = await transaction.getAll(
    ...assignments.map(({ carerId, clientId }) =>
      database.getSubcollection(CLIENT_ACCESS, carerId).doc(clientId),
    ),
  );
  return compact(snapshots.map((snapshot) => snapshot.data()));
}
