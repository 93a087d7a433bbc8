import { sumBy } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { ExportedEntry } from '@/src/domain/pay/exportRows';
import { PENDING_ENTRY_FIELDS, type ExportRequest } from '@/src/domain/pay/payExport';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';

import type { OrgDatabase } from '../shared/database';

/** There is no lower bound on `date`, so an entry that missed its own period's export is included. */
function buildPendingQueries(
  database: OrgDatabase,
  { kind, period }: ExportRequest,
): Query<ExportedEntry>[] {
  return [TIMESHEET_LINES, TIMESHEET_ADJUSTMENTS].map((definition) => {
    let query = database
      .getCollection<ExportedEntry>(definition)
      .where('date', '<=', period.endDate);
    for (const [field, value] of Object.entries(PENDING_ENTRY_FIELDS[kind])) {
      query = query.where(field, '==', value);
    }
    return query.orderBy('date');
  });
}

export async function countPendingEntries(
  database: OrgDatabase,
  request: ExportRequest,
): Promise<number> {
  const snapshots = await Promise.all(
    buildPendingQueries(database, request).map((query) => query.count().get()),
  );
  return sumBy(snapshots, (snapshot) => snapshot.data().count);
}

/** Reads up to `maxCount` entries: lines first, then adjustments. */
export async function readPendingEntries(
  transaction: Transaction,
  database: OrgDatabase,
  request: ExportRequest,
  maxCount: number,
): Promise<QueryDocumentSnapshot<ExportedEntry>[]> {
  const documents: QueryDocumentSnapshot<ExportedEntry>[] = [];
  for (const query of buildPendingQueries(database, request)) {
    if (documents.length === maxCount) break;
    documents.push(...(await transaction.get(query.limit(maxCount - documents.length))).docs);
  }
  return documents;
}
