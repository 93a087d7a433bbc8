import { FieldValue } from 'firebase-admin/firestore';

import { CARE_PLANS, getCarePlanId, SAVE_CARE_PLAN } from '@/src/domain/clients/carePlan';
import { CLIENTS } from '@/src/domain/clients/client';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { createRefusal } from '../shared/refusal';
import { getEntities, requireEntity } from '../shared/snapshots';

export const saveCarePlan = createManagerCallable(SAVE_CARE_PLAN, (input, context) => {
  const { clientId, body, baseVersion } = input;
  const { database, managerId } = context;
  const carePlans = database.getSubcollection(CARE_PLANS, clientId);

  return database.firestore.runTransaction(async (transaction) => {
    requireEntity(await transaction.get(database.getCollection(CLIENTS).doc(clientId)));
    const [latest] = getEntities(
      await transaction.get(carePlans.orderBy('version', 'desc').limit(1)),
    );
    // This also covers a request that is repeated because its reply was lost.
    if (latest?.body === body) return { version: latest.version };

    const latestVersion = latest?.version ?? 0;
    if (latestVersion !== baseVersion) {
      throw createRefusal('aborted', `Expected version ${baseVersion}, found ${latestVersion}`, {
        userMessage: 'A newer version was saved while you were writing. Your draft is still here.',
        field: 'baseVersion',
      });
    }

    const version = latestVersion + 1;
    const id = getCarePlanId(clientId, version);
    transaction.create(carePlans.doc(id), {
      id,
      clientId,
      body,
      version,
      updatedAt: FieldValue.serverTimestamp(),
      updatedBy: managerId,
    });
    writeAuditEvent(transaction, context, {
      category: 'clients',
      summary: `Saved version ${version} of a care plan`,
      clientId,
    });
    return { version };
  });
});
