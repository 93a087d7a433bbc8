import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import {
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type DocumentReference,
} from 'firebase/firestore';

import { buildExportContent, type ExportContent } from '@/src/domain/pay/exportContent';
import {
  EXPORT_CHUNK_SIZE,
  EXPORT_COLLECTIONS,
  EXPORT_NAMES_ID,
  type PayExport,
} from '@/src/domain/pay/payExport';
import { TIMESHEET_ADJUSTMENTS } from '@/src/domain/pay/timesheetAdjustment';

import type { Database } from '../firestore/database';
import { fetchDocument } from '../firestore/fetchDocument';

const CONCURRENT_DOWNLOAD_COUNT = 4;

/** Downloads a complete export. `onProgress` receives a fraction from 0 to 1. */
export async function fetchExportContent(
  database: Database,
  payExport: PayExport,
  onProgress: (progress: number) => void,
): Promise<ExportContent> {
  const namesRef = doc(
    database.getSubcollection(EXPORT_COLLECTIONS[payExport.kind].names, payExport.id),
    EXPORT_NAMES_ID,
  );
  const [names, chunksJson, reasonsByAdjustmentId] = await Promise.all([
    fetchRequiredDocument(namesRef),
    fetchChunksJson(database, payExport, onProgress),
    payExport.kind === 'payroll' ? fetchAdjustmentReasons(database, payExport.id) : {},
  ]);
  return buildExportContent(payExport, { names, chunksJson, reasonsByAdjustmentId });
}

async function fetchChunksJson(
  database: Database,
  { kind, id, chunkCount }: PayExport,
  onProgress: (progress: number) => void,
): Promise<string[]> {
  const collection = database.getSubcollection(EXPORT_COLLECTIONS[kind].chunks, id);
  const chunksJson: string[] = [];
  for (const indexes of chunk(range(chunkCount), CONCURRENT_DOWNLOAD_COUNT)) {
    const chunks = await Promise.all(
      indexes.map((index) => fetchRequiredDocument(doc(collection, String(index)))),
    );
    chunksJson.push(...chunks.map(({ rowsJson }) => rowsJson));
    onProgress(chunksJson.length / chunkCount);
  }
  return chunksJson;
}

async function fetchAdjustmentReasons(
  database: Database,
  exportId: string,
): Promise<Record<string, string>> {
  const firstPage = query(
    database.getCollection(TIMESHEET_ADJUSTMENTS),
    where('payrollExportId', '==', exportId),
    orderBy(documentId()),
    limit(EXPORT_CHUNK_SIZE),
  );
  const reasons: Record<string, string> = {};
  let lastId: string | undefined;
  do {
    const { docs } = await getDocsFromServer(
      lastId ? query(firstPage, startAfter(lastId)) : firstPage,
    );
    for (const adjustment of docs) reasons[adjustment.id] = adjustment.data().reason;
    lastId = docs[EXPORT_CHUNK_SIZE - 1]?.id;
  } while (lastId);
  return reasons;
}

async function fetchRequiredDocument<Entity>(
  reference: DocumentReference<Entity>,
): Promise<Entity> {
  const entity = await fetchDocument(reference);
  if (entity === null) throw new Error(`Document ${reference.path} does not exist`);
  return entity;
}
