import { sumBy } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import type { ExportedEntry } from '@/src/domain/pay/exportRows';
import {
  PENDING_ENTRY_FIELDS,
  type ExportKind,
  type ExportRequest,
} from '@/src/domain/pay/payExport';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';
import { TIMESHEET_LINES } from '@/src/domain/pay/timesheetLine';

import type { OrgDatabase } from '../shared/database';

function getEntryCollections(database: OrgDatabase): CollectionReference<ExportedEntry>[] {
  return [TIMESHEET_LINES, TIMESHEET_ADJUSTMENTS].map((definition) =>
    database.getCollection<ExportedEntry>(definition),
  );
}

/** There is no lower bound on `date`, so an entry that missed its own period's export is included. */
function buildPendingQuery(
  collection: CollectionReference<ExportedEntry>,
  { kind, period }: ExportRequest,
): Query<ExportedEntry> {
  let query = collection.where('date', '<=', period.endDate);
  for (const [field, value] of Object.entries(PENDING_ENTRY_FIELDS[kind])) {
    query = query.where(field, '==', value);
  }
  return query.orderBy('date');
}

export async function countPendingEntries(
  database: OrgDatabase,
  request: ExportRequest,
): Promise<number> {
  const snapshots = await Promise.all(
    getEntryCollections(database).map((collection) =>
      buildPendingQuery(collection, request).count().get(),
    ),
  );
  return sumBy(snapshots, (snapshot) => snapshot.data().count);
}

interface PendingChunk {
  documents: { ref: DocumentReference<ExportedEntry>; entry: ExportedEntry }[];
  isLast: boolean;
}

/**
 * Locks and returns up to `maxCount` entries: lines first, then adjustments. The queries run outside
 * `transaction`, where they would also block the lines of visits that end meanwhile.
 */
export async function readPendingChunk(
  transaction: Transaction,
  database: OrgDatabase,
  request: ExportRequest,
  maxCount: number,
): Promise<PendingChunk> {
  const refs: DocumentReference<ExportedEntry>[] = [];
  for (const collection of getEntryCollections(database)) {
    if (refs.length === maxCount) break;
    const snapshot = await buildPendingQuery(collection, request)
      .select()
      .limit(maxCount - refs.length)
      .get();
    refs.push(...snapshot.docs.map((document) => collection.doc(document.id)));
  }

  const snapshots = refs.length > 0 ? await transaction.getAll(...refs) : [];
  const documents = snapshots.flatMap((snapshot) => {
    const entry = snapshot.data();
    return entry && isPending(snapshot, request.kind) ? [{ ref: snapshot.ref, entry }] : [];
  });
  return { documents, isLast: refs.length < maxCount };
}

/** Another export can mark an entry between the query and the transaction's read. */
function isPending(snapshot: DocumentSnapshot<ExportedEntry>, kind: ExportKind): boolean {
  return Object.entries(PENDING_ENTRY_FIELDS[kind]).every(
    ([field, value]) => snapshot.get(field) === value,
  );
}
