import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Functions } from 'firebase/functions';

import {
  READ_DATA_EXPORT_PAGE,
  START_DATA_EXPORT,
  type DataPage,
  type DataSection,
  type DataSubject,
  type SourceSummary,
} from '@/src/domain/privacy/dataExport';

import { callFunction } from '../firestore/callFunction';

const MAX_CONCURRENT_REQUESTS = 3;

interface SourceDownload extends SourceSummary {
  pages: DataPage[];
}

/** The pages of an export that have arrived. They are held in memory only. */
export interface DataDownload {
  subject: DataSubject;
  sources: SourceDownload[];
}

export async function startDownload(
  functions: Functions,
  subject: DataSubject,
): Promise<DataDownload> {
  const summaries = await callFunction(functions, START_DATA_EXPORT, { subject });
  return { subject, sources: summaries.map((summary) => ({ ...summary, pages: [] })) };
}

/** Returns `download` with a few more pages. After a failure, call it again with the same value. */
export async function continueDownload(
  functions: Functions,
  { subject, sources }: DataDownload,
): Promise<DataDownload> {
  const nextSources = selectNextSources(sources);
  const updatedSources = await Promise.all(
    sources.map(async (source) => {
      if (!nextSources.includes(source)) return source;
      const page = await callFunction(functions, READ_DATA_EXPORT_PAGE, {
        subject,
        sourceId: source.id,
        cursor: source.pages.at(-1)?.nextCursor ?? null,
      });
      return { ...source, pages: [...source.pages, page] };
    }),
  );
  return { subject, sources: updatedSources };
}

/** A source's pages are sequential, so the sources with the most unread documents go first. */
export function selectNextSources(sources: readonly SourceDownload[]): SourceDownload[] {
  const getUnreadCount = (source: SourceDownload) => source.documentCount - getReadCount(source);
  return sources
    .filter(hasNextPage)
    .sort((left, right) => getUnreadCount(right) - getUnreadCount(left))
    .slice(0, MAX_CONCURRENT_REQUESTS);
}

export function isDownloadComplete({ sources }: DataDownload): boolean {
  return !sources.some(hasNextPage);
}

/** Returns a fraction from 0 to 1. Documents can be added after they were counted. */
export function getDownloadProgress({ sources }: DataDownload): number {
  const readCount = sumBy(sources, getReadCount);
  return Math.min(1, readCount / sumBy(sources, (source) => source.documentCount));
}

/** Returns the sections that have records. */
export function getDataSections({ sources }: DataDownload): DataSection[] {
  return Object.entries(groupBy(sources, (source) => source.title))
    .map(([title, sectionSources]) => {
      const records = sectionSources.flatMap(({ pages }) => pages).flatMap((page) => page.records);
      return { title, records: sortBy(records, ['sortKey']).map((record) => record.fields) };
    })
    .filter((section) => section.records.length > 0);
}

function getReadCount({ pages }: SourceDownload): number {
  return sumBy(pages, (page) => page.documentCount);
}

function hasNextPage({ pages }: SourceDownload): boolean {
  return pages.at(-1)?.nextCursor !== null;
}
