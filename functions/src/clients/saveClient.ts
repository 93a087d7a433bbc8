import type { Transaction } from 'firebase-admin/firestore';

import { CLIENTS, type Client } from '@/src/domain/clients/client';
import { SAVE_CLIENT } from '@/src/domain/clients/clientCallables';
import { applyClientDetails } from '@/src/domain/clients/clientDetails';
import { isSameAddress } from '@/src/domain/clients/pinState';
import { toLocalDate } from '@/src/domain/time/zonedTime';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { OrgContext } from '../shared/context';
import { readForEdit } from '../shared/readForEdit';
import { createRefusal } from '../shared/refusal';
import { getEntities } from '../shared/snapshots';

export const saveClient = createManagerCallable(
  SAVE_CLIENT,
  ({ revision, ...details }, context) => {
    const { database, managerId } = context;
    const clientRef = database.getCollection(CLIENTS).doc(details.id);

    return database.firestore.runTransaction(async (transaction) => {
      const stored = await readForEdit(transaction, clientRef, { revision, managerId });
      const client = applyClientDetails(stored, details, { orgId: database.orgId, managerId });
      assertValidDateOfBirth(context, client);
      if (!stored) await assertNoDuplicate(transaction, context, client);

      transaction.set(clientRef, client);
      writeAuditEvent(transaction, context, {
        category: 'clients',
        summary: stored ? 'Edited a client' : 'Added a client',
        clientId: client.id,
      });
    });
  },
);

function assertValidDateOfBirth({ now, organisation }: OrgContext, client: Client): void {
  if (client.dateOfBirth && client.dateOfBirth > toLocalDate(now, organisation.timeZone)) {
    throw createRefusal('invalid-argument', `dateOfBirth of client ${client.id} is in the future`, {
      userMessage: 'The date of birth can’t be in the future.',
      field: 'dateOfBirth',
    });
  }
}

/** Two clients may share a name and an address only if their dates of birth differ. */
async function assertNoDuplicate(
  transaction: Transaction,
  { database }: OrgContext,
  client: Client,
): Promise<void> {
  const sameNameQuery = database.getCollection(CLIENTS).where('sortName', '==', client.sortName);
  const duplicate = getEntities(await transaction.get(sameNameQuery)).find(
    ({ address, dateOfBirth }) =>
      isSameAddress(address, client.address) &&
      (!dateOfBirth || !client.dateOfBirth || dateOfBirth === client.dateOfBirth),
  );
  if (!duplicate) return;

  throw createRefusal('already-exists', `Client ${client.id} duplicates ${duplicate.id}`, {
    userMessage: duplicate.archived
      ? `${duplicate.name} at this address is archived. Restore them from the Archived list.`
      : `${duplicate.name} at this address is already a client.`,
    field: 'name',
  });
}
