import { compact, groupBy, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { VisitChange } from '@/src/domain/visits/rotaChange';
import { VISITS, type Visit } from '@/src/domain/visits/visit';

import type { OrgContext } from '../shared/context';
import {
  filterAssignmentsWithAccess,
  readAssignmentVisits,
  writeClientAccess,
  type Assignment,
} from './clientAccess';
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
  const changedIds = new Set([...previousVisits, ...nextVisits].map((visit) => visit.id));
  const createdIds = new Set(changes.filter(({ before }) => !before).map(({ after }) => after?.id));

  const assignments = getAssignments([...previousVisits, ...nextVisits]);
  const existingAssignments = await filterAssignmentsWithAccess(transaction, context, assignments);
  const nextVisitsByKey = groupBy(nextVisits, toKey);
  const accessUpdates = await Promise.all(
    assignments.map(async (assignment) => {
      // Without a clientAccess document, no stored visit grants access, so the query is skipped.
      const storedVisits = existingAssignments.includes(assignment)
        ? await readAssignmentVisits(transaction, context, assignment)
        : [];
      const visits = [
        ...storedVisits.filter((visit) => !changedIds.has(visit.id)),
        ...(nextVisitsByKey[toKey(assignment)] ?? []),
      ];
      return { assignment, visits };
    }),
  );
  const partnerIds = compact(
    [...previousVisits, ...nextVisits].map((visit) => visit.pairedVisitId),
  );
  const partners = await Promise.all(
    [...new Set(partnerIds)]
      .filter((id) => !changedIds.has(id))
      .map(async (id) => (await transaction.get(visitCollection.doc(id))).data()),
  );

  const visitsById = new Map(
    [...compact(partners), ...nextVisits].map((visit) => [visit.id, visit]),
  );
  for (const visit of visitsById.values()) {
    const isUnchangedCompletedVisit = !changedIds.has(visit.id) && visit.status === 'completed';
    if (isUnchangedCompletedVisit) continue;
    const visitRef = visitCollection.doc(visit.id);
    // A creation fails rather than overwrite a visit that has the same id.
    if (createdIds.has(visit.id)) transaction.create(visitRef, addPairedCarerId(visit, visitsById));
    else transaction.set(visitRef, addPairedCarerId(visit, visitsById));
  }
  for (const { before, after } of changes) {
    if (before && !after) transaction.delete(visitCollection.doc(before.id));
  }
  for (const { assignment, visits } of accessUpdates) {
    writeClientAccess(transaction, context, assignment, visits);
  }
  writeRotaNotifications(transaction, context, changes);
}

function addPairedCarerId(visit: Visit, visitsById: ReadonlyMap<string, Visit>): Visit {
  const partner = visit.pairedVisitId ? visitsById.get(visit.pairedVisitId) : undefined;
  const pairedCarerId = partner && partner.status !== 'cancelled' ? partner.carerId : null;
  return { ...visit, pairedCarerId };
}

function getAssignments(visits: readonly Visit[]): Assignment[] {
  const assignments = visits.flatMap(({ carerId, clientId }) =>
    carerId ? [{ carerId, clientId }] : [],
  );
  return uniqBy(assignments, toKey);
}

function toKey({ carerId, clientId }: Pick<Visit, 'carerId' | 'clientId'>): string {
  return [carerId, clientId].join('/');
}
