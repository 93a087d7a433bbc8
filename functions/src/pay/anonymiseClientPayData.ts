import type { CollectionReference } from 'firebase-admin/firestore';

import {
  ERASED_CLIENT_NAME,
  EXPORT_COLLECTIONS,
  EXPORT_NAMES_ID,
  type ExportKind,
} from '@/src/domain/pay/payExport';
import { CHARGE_RATES } from '@/src/domain/pay/rates';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';
import { TIMESHEET_REVIEWS } from '@/src/domain/pay/timesheetReview';

import type { OrgContext } from '../shared/context';
import type { OrgDatabase } from '../shared/database';

const BATCH_SIZE = 500;
const ERASED_REASON = 'Reason erased with the client’s records';

/**
 * Removes the client's name, their charge rates and the reasons typed about their visits, and
 * unlinks their entries, which can then be paid but not invoiced. No figure changes. Idempotent.
 */
export async function anonymiseClientPayData(
  { database }: OrgContext,
  clientId: string,
): Promise<void> {
  await Promise.all([
    unlinkDocuments(database.getCollection(TIMESHEET_LINES), clientId, { isChargeable: false }),
    unlinkDocuments(database.getCollection(TIMESHEET_ADJUSTMENTS), clientId, {
      isChargeable: false,
      reason: ERASED_REASON,
    }),
    unlinkDocuments(database.getCollection(TIMESHEET_REVIEWS), clientId, {}),
  ]);
  // The entries are unlinked first, so that an export in progress cannot add the name again.
  await Promise.all([
    eraseExportedName(database, 'payroll', clientId),
    eraseExportedName(database, 'invoice', clientId),
    deleteChargeRates(database, clientId),
  ]);
}

async function unlinkDocuments<Entity>(
  collection: CollectionReference<Entity>,
  clientId: string,
  changedFields: Partial<Entity>,
): Promise<void> {
  const query = collection.where('clientId', '==', clientId).select().limit(BATCH_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = collection.firestore.batch();
    for (const document of page.docs) {
      batch.update(document.ref, { ...changedFields, clientId: null });
    }
    await batch.commit();
  }
}

async function eraseExportedName(
  database: OrgDatabase,
  kind: ExportKind,
  clientId: string,
): Promise<void> {
  const { records, names } = EXPORT_COLLECTIONS[kind];
  for (const exportRef of await database.getCollection(records).listDocuments()) {
    const namesRef = database.getSubcollection(names, exportRef.id).doc(EXPORT_NAMES_ID);
    await database.firestore.runTransaction(async (transaction) => {
      const clients = (await transaction.get(namesRef)).data()?.clients ?? [];
      if (!clients.some((client) => client.id === clientId)) return;
      transaction.update(namesRef, {
        clients: clients.map((client) =>
          client.id === clientId ? { ...client, name: ERASED_CLIENT_NAME } : client,
        ),
      });
    });
  }
}

async function deleteChargeRates(database: OrgDatabase, clientId: string): Promise<void> {
  const rates = await database.getCollection(CHARGE_RATES).where('personId', '==', clientId).get();
  await Promise.all(rates.docs.map((rate) => rate.ref.delete()));
}
