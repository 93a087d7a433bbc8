import type { Transaction } from 'firebase-admin/firestore';

import { CLIENTS, type Client } from '@/src/domain/clients/client';
import type { VisitVersion } from '@/src/domain/rota/rotaCallables';
import { STAFF, type Staff } from '@/src/domain/staff/staff';
import { VISITS, type Visit, type VisitStatus } from '@/src/domain/visits/visit';
import { getVisitStatus } from '@/src/domain/visits/visitStatus';

import type { ManagerContext, OrgContext } from '../shared/context';
import { assertNoEditConflict, createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';

const NOT_EDITABLE_MESSAGES: Partial<Record<VisitStatus, string>> = {
  in_progress: 'This visit has started, so it can’t be changed.',
  completed: 'This visit is completed, so it can’t be changed.',
  missed: 'This visit was missed and stays on record. Plan a new visit instead.',
  cancelled: 'This visit was cancelled.',
};

/** Throws if the client is archived. */
export async function readActiveClient(
  transaction: Transaction,
  { database }: OrgContext,
  clientId: string,
): Promise<Client> {
  const client = requireEntity(
    await transaction.get(database.getCollection(CLIENTS).doc(clientId)),
  );
  if (client.archived) {
    throw createRefusal('failed-precondition', `Client ${clientId} is archived`, {
      userMessage: `${client.name} is archived. Restore them to plan visits.`,
      field: 'clientId',
    });
  }
  return client;
}

/** Throws if the staff member is deactivated. */
export async function readActiveCarer(
  transaction: Transaction,
  { database }: OrgContext,
  carerId: string,
): Promise<Staff> {
  const carer = requireEntity(await transaction.get(database.getCollection(STAFF).doc(carerId)));
  if (!carer.active) {
    throw createRefusal('failed-precondition', `Staff ${carerId} is not active`, {
      userMessage: `${carer.displayName} is deactivated. Choose another carer.`,
      field: 'carerId',
    });
  }
  return carer;
}

/** Throws if the visit no longer awaits its start, or was edited after `revision`. */
export async function readEditableVisit(
  transaction: Transaction,
  { database, managerId, now }: ManagerContext,
  { visitId, revision }: VisitVersion,
): Promise<Visit> {
  const visit = requireEntity(await transaction.get(database.getCollection(VISITS).doc(visitId)));
  const status = getVisitStatus(visit, now);
  const userMessage = NOT_EDITABLE_MESSAGES[status];
  if (userMessage) {
    throw createRefusal('failed-precondition', `Visit ${visitId} is ${status}`, { userMessage });
  }
  assertNoEditConflict(visit, revision, managerId);
  return visit;
}
