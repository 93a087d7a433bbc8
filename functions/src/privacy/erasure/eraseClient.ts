import { subHours } from 'date-fns';
import type { Transaction } from 'firebase-admin/firestore';

import { ALERTS } from '@/src/domain/alerts/alert';
import { CLIENTS, type Client } from '@/src/domain/clients/client';
import {
  ERASE_CLIENT,
  ERASURE_DELAY_HOURS,
  isErasureConfirmed,
} from '@/src/domain/privacy/erasure';
import { VISITS } from '@/src/domain/visits/visit';

import { writeAuditEvent } from '../../shared/audit';
import { createManagerCallable } from '../../shared/callable';
import type { ManagerContext, OrgContext } from '../../shared/context';
import type { OrgDatabase } from '../../shared/database';
import { createRefusal } from '../../shared/refusal';
import { requireEntity } from '../../shared/snapshots';
import { CLIENT_ERASURES, type ClientErasure } from './clientErasure';
import { continueErasure, countClientVisits } from './continueErasure';
import { writeMissingTimesheetLines } from './writeMissingTimesheetLines';

export const eraseClient = createManagerCallable(
  ERASE_CLIENT,
  async ({ clientId, typedName }, context) => {
    await writeMissingTimesheetLines(context, clientId);
    return continueErasure(context, await startErasure(context, clientId, typedName));
  },
);

/**
 * Returns the client's erasure, starting it if necessary. The client's document is deleted first,
 * so that nobody can restore the client or add a record while the rest is being erased.
 */
function startErasure(
  context: ManagerContext,
  clientId: string,
  typedName: string,
): Promise<ClientErasure> {
  const { database, now } = context;
  const clientRef = database.getCollection(CLIENTS).doc(clientId);
  const erasureRef = database.getCollection(CLIENT_ERASURES).doc(clientId);

  return database.firestore.runTransaction(async (transaction) => {
    const client = (await transaction.get(clientRef)).data();
    if (!client) return requireEntity(await transaction.get(erasureRef));

    assertArchivedAndConfirmed(client, typedName);
    await assertNoVisitInProgress(transaction, database, clientId);
    await assertNoRecentVisit(transaction, context, clientId);
    await assertNoUnresolvedAlert(transaction, database, clientId);

    const visitCount = await countClientVisits(database, clientId);
    const erasure = { id: clientId, startedAt: now, visitCount, isComplete: false };
    transaction.set(erasureRef, erasure);
    transaction.delete(clientRef);
    writeAuditEvent(transaction, context, {
      category: 'privacy',
      summary: 'Erased a client',
      clientId,
    });
    return erasure;
  });
}

function assertArchivedAndConfirmed({ id, name, archived }: Client, typedName: string): void {
  if (!archived) {
    throw createRefusal('failed-precondition', `Client ${id} is not archived`, {
      userMessage: 'Only an archived client can be erased. Archive them first.',
    });
  }
  if (!isErasureConfirmed(typedName, name)) {
    throw createRefusal('invalid-argument', `typedName is not the name of client ${id}`, {
      userMessage: 'That isn’t this client’s full name.',
      field: 'typedName',
    });
  }
}

async function assertNoVisitInProgress(
  transaction: Transaction,
  database: OrgDatabase,
  clientId: string,
): Promise<void> {
  const visits = database
    .getCollection(VISITS)
    .where('clientId', '==', clientId)
    .where('status', '==', 'in_progress');
  if ((await transaction.get(visits.limit(1))).empty) return;

  throw createRefusal('failed-precondition', `Client ${clientId} has a visit in progress`, {
    userMessage: 'A visit to this client is still in progress. Close it in Visit records first.',
  });
}

/** The timesheet lines of a visit and of the carer's next visit need this client's coordinates. */
async function assertNoRecentVisit(
  transaction: Transaction,
  { database, now }: OrgContext,
  clientId: string,
): Promise<void> {
  const visits = database
    .getCollection(VISITS)
    .where('clientId', '==', clientId)
    .where('departedAt', '>', subHours(now, ERASURE_DELAY_HOURS));
  if ((await transaction.get(visits.limit(1))).empty) return;

  throw createRefusal('failed-precondition', `Client ${clientId} has a recently completed visit`, {
    userMessage: `Wait until ${ERASURE_DELAY_HOURS} hours after this client’s last visit. Their address is still needed for the carer’s travel pay.`,
  });
}

async function assertNoUnresolvedAlert(
  transaction: Transaction,
  database: OrgDatabase,
  clientId: string,
): Promise<void> {
  const alerts = database
    .getCollection(ALERTS)
    .where('clientId', '==', clientId)
    .where('status', 'in', ['open', 'acknowledged']);
  if ((await transaction.get(alerts.limit(1))).empty) return;

  throw createRefusal('failed-precondition', `Client ${clientId} has an unresolved alert`, {
    userMessage: 'An alert about this client isn’t resolved yet. Resolve it in Alerts first.',
  });
}
