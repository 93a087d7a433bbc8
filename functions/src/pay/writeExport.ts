import type { Transaction } from 'firebase-admin/firestore';

import {
  EXPORT_CHUNK_SIZE,
  EXPORT_COLLECTIONS,
  EXPORT_NAMES_ID,
  type ExportKey,
  type ExportKind,
  type ExportRequest,
  type PayExport,
} from '@/src/domain/pay/payExport';
import { extendPeriodStart } from '@/src/domain/pay/period';

import { writeAuditEvent } from '../shared/audit';
import type { ManagerContext, OrgContext } from '../shared/context';
import type { OrgDatabase } from '../shared/database';
import { createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';
import { extendExportNames } from './exportNames';
import { advanceInvoiceNumber, assertUnusedInvoiceNumber } from './invoiceNumbers';
import { countPendingEntries, readPendingChunk } from './pendingEntries';
import { priceEntries } from './priceEntries';

const AUDIT_SUMMARIES = { payroll: 'Exported payroll', invoice: 'Exported invoices' };

/** Creates the export with its first chunk. If `request.id` exists, returns that export unchanged. */
export function startExport(
  context: ManagerContext,
  request: ExportRequest,
  chunkSize = EXPORT_CHUNK_SIZE,
): Promise<PayExport> {
  const { database, managerId, now } = context;
  return database.firestore.runTransaction(async (transaction) => {
    const storedExport = (await transaction.get(getExportRef(database, request))).data();
    if (storedExport) return storedExport;

    await assertNoUnfinishedExport(transaction, database, request.kind);
    if (request.kind === 'invoice') {
      await assertUnusedInvoiceNumber(transaction, database, request.settings);
    }

    const emptyExport = {
      ...request,
      isComplete: false,
      chunkCount: 0,
      entryCount: 0,
      expectedEntryCount: await countPendingEntries(database, request),
      authorId: managerId,
      createdAt: now,
    };
    const payExport = await writeNextChunk(transaction, context, emptyExport, chunkSize);
    if (payExport.entryCount === 0) {
      throw createRefusal(
        'failed-precondition',
        `No entry is pending up to ${request.period.endDate}`,
        {
          userMessage: 'There is nothing new to export for these dates.',
        },
      );
    }
    writeAuditEvent(transaction, context, {
      category: 'pay',
      summary: AUDIT_SUMMARIES[request.kind],
    });
    return payExport;
  });
}

export function continueExport(
  context: OrgContext,
  key: ExportKey,
  chunkSize = EXPORT_CHUNK_SIZE,
): Promise<PayExport> {
  const { database } = context;
  return database.firestore.runTransaction(async (transaction) => {
    const payExport = requireEntity(await transaction.get(getExportRef(database, key)));
    return payExport.isComplete
      ? payExport
      : writeNextChunk(transaction, context, payExport, chunkSize);
  });
}

/** Marks entries and stores their rows in one transaction, so each entry is in exactly one export. */
async function writeNextChunk(
  transaction: Transaction,
  context: OrgContext,
  payExport: PayExport,
  chunkSize: number,
): Promise<PayExport> {
  const { database } = context;
  const { id, kind, createdAt, chunkCount, entryCount } = payExport;
  const collections = EXPORT_COLLECTIONS[kind];
  const namesRef = database.getSubcollection(collections.names, id).doc(EXPORT_NAMES_ID);
  const chunkRef = database.getSubcollection(collections.chunks, id).doc(String(chunkCount));

  const storedNames = (await transaction.get(namesRef)).data() ?? { staff: [], clients: [] };
  const { documents, isLast } = await readPendingChunk(transaction, database, payExport, chunkSize);
  const entries = documents.map((document) => document.entry);
  const rows = await priceEntries(context, kind, entries);
  const names = await extendExportNames(database, storedNames, rows);

  const exportedFields =
    kind === 'payroll'
      ? { exportedAt: createdAt, payrollExportId: id }
      : { invoicedAt: createdAt, invoiceExportId: id };
  const nextExport = {
    ...payExport,
    period: extendPeriodStart(
      payExport.period,
      entries.map((entry) => entry.date),
    ),
    chunkCount: chunkCount + 1,
    entryCount: entryCount + entries.length,
    isComplete: isLast,
  };
  for (const document of documents) transaction.update(document.ref, exportedFields);
  transaction.create(chunkRef, { rowsJson: JSON.stringify(rows) });
  transaction.set(namesRef, names);
  transaction.set(getExportRef(database, payExport), nextExport);

  if (nextExport.kind === 'invoice' && nextExport.isComplete) {
    advanceInvoiceNumber(transaction, database, nextExport.settings, names.clients.length);
  }
  return nextExport;
}

/** Two unfinished exports would split a carer's pay, or a client's invoice, between them. */
async function assertNoUnfinishedExport(
  transaction: Transaction,
  database: OrgDatabase,
  kind: ExportKind,
): Promise<void> {
  const query = database
    .getCollection(EXPORT_COLLECTIONS[kind].records)
    .where('isComplete', '==', false)
    .limit(1);
  const [unfinishedExport] = (await transaction.get(query)).docs;
  if (!unfinishedExport) return;

  throw createRefusal('failed-precondition', `Export ${unfinishedExport.id} is not complete`, {
    userMessage: 'Another export hasn’t finished. Open it under Exports to finish it.',
  });
}

function getExportRef(database: OrgDatabase, { kind, id }: ExportKey) {
  return database.getCollection(EXPORT_COLLECTIONS[kind].records).doc(id);
}
