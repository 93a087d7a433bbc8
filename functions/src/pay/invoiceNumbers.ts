import type { Transaction } from 'firebase-admin/firestore';

import {
  INVOICE_SETTINGS,
  INVOICE_SETTINGS_ID,
  type InvoiceSettings,
} from '@/src/domain/pay/invoiceSettings';

import type { OrgDatabase } from '../shared/database';
import { createRefusal } from '../shared/refusal';

export async function assertUnusedInvoiceNumber(
  transaction: Transaction,
  database: OrgDatabase,
  { numberPrefix, nextNumber }: InvoiceSettings,
): Promise<void> {
  const stored = (await transaction.get(getSettingsRef(database))).data();
  if (stored?.numberPrefix !== numberPrefix || nextNumber >= stored.nextNumber) return;

  throw createRefusal(
    'failed-precondition',
    `nextNumber must be at least ${stored.nextNumber}, received ${nextNumber}`,
    {
      userMessage: `That invoice number has been used. Start from ${stored.nextNumber} or higher.`,
      field: 'settings.nextNumber',
    },
  );
}

/** Stores `settings` for the next export, with `nextNumber` advanced by `invoiceCount`. */
export function advanceInvoiceNumber(
  transaction: Transaction,
  database: OrgDatabase,
  settings: InvoiceSettings,
  invoiceCount: number,
): void {
  transaction.set(getSettingsRef(database), {
    ...settings,
    nextNumber: settings.nextNumber + invoiceCount,
  });
}

function getSettingsRef(database: OrgDatabase) {
  return database.getCollection(INVOICE_SETTINGS).doc(INVOICE_SETTINGS_ID);
}
