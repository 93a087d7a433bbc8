import { mapValues } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { DataPage } from '@/src/domain/privacy/dataExport';
import type { SubcollectionDefinition } from '@/src/domain/schema/collection';
import { toLocalDate, toLocalTime } from '@/src/domain/time/zonedTime';

import type { OrgContext } from '../../shared/context';
import { createConverter, type OrgDatabase } from '../../shared/database';
import { getEntities } from '../../shared/snapshots';

/** Documents per page, by their largest size. A response holds at most about 5 million characters. */
export const PAGE_SIZES = {
  /** No typed text: a record is under 200 characters. */
  locationPing: 5000,
  /** Up to 2,000 characters of text in each of two fields. */
  standard: 1000,
  /** Up to 20,000 characters. */
  long: 250,
  /** Up to 1,000 priced rows, of which few are the subject's. */
  payExportChunk: 20,
};

type FieldValue = string | number | boolean | Date | null;

/** Values by the label that the reader sees. A section is sorted by its records' first value. */
export type DataRecord = Record<string, FieldValue>;

/** One query's contribution to an export. */
export interface DataSource {
  id: string;
  title: string;
  countDocuments(): Promise<number>;
  readPage(context: OrgContext, cursor: string | null): Promise<DataPage>;
}

interface SourceDefinition<Entity> extends Pick<DataSource, 'id' | 'title'> {
  /** Pages are in order of document path, so equality filters need no composite index. */
  query: Query<Entity>;
  pageSize?: number;
  /** Selects the fields to export. An empty array omits the document. */
  toRecords: (entity: Entity) => DataRecord[] | Promise<DataRecord[]>;
}

export function defineSource<Entity>({
  id,
  title,
  query,
  pageSize = PAGE_SIZES.standard,
  toRecords,
}: SourceDefinition<Entity>): DataSource {
  return {
    id,
    title,
    countDocuments: async () => (await query.count().get()).data().count,
    async readPage({ database, organisation }, cursor) {
      const pathPrefix = `${database.organisationRef.path}/`;
      const firstPageQuery = query.orderBy(FieldPath.documentId()).limit(pageSize);
      const pageQuery = cursor
        ? firstPageQuery.startAfter(database.firestore.doc(pathPrefix + cursor))
        : firstPageQuery;

      const page = await pageQuery.get();
      const records = await Promise.all(getEntities(page).map(async (entity) => toRecords(entity)));
      return {
        records: records.flat().map((record) => formatRecord(record, organisation.timeZone)),
        documentCount: page.size,
        nextCursor: page.docs[pageSize - 1]?.ref.path.slice(pathPrefix.length) ?? null,
      };
    },
  };
}

/** Queries a subcollection under all of its parents. The path range excludes other organisations. */
export function buildGroupQuery<Entity>(
  { firestore, organisationRef }: OrgDatabase,
  { parentName, name, schema }: SubcollectionDefinition<Entity>,
): Query<Entity> {
  const parents = organisationRef.collection(parentName);
  // Every character that `idSchema` allows sorts between `!` and `~`.
  return firestore
    .collectionGroup(name)
    .withConverter(createConverter(schema))
    .where(FieldPath.documentId(), '>', parents.doc('!'))
    .where(FieldPath.documentId(), '<', parents.doc('~'));
}

function formatRecord(record: DataRecord, timeZone: string): DataPage['records'][number] {
  const [firstValue] = Object.values(record);
  return {
    sortKey: firstValue instanceof Date ? firstValue.toISOString() : String(firstValue),
    fields: mapValues(record, (value) => formatValue(value, timeZone)),
  };
}

function formatValue(value: FieldValue, timeZone: string): string {
  if (value instanceof Date) {
    return `${toLocalDate(value, timeZone)} ${toLocalTime(value, timeZone)}`;
  }
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return String(value ?? '');
}
