import { describe, expect, it } from 'vitest';

import type { DataPage } from '@/src/domain/privacy/dataExport';

import { selectNextSources } from '../dataDownload';

function buildSource(id: string, documentCount: number, pages: DataPage[] = []) {
  return { id, title: id, documentCount, pages };
}

describe('selectNextSources', () => {
  it('selects the three longest sources', () => {
    const sources = [
      buildSource('details', 1),
      buildSource('visits', 3000),
      buildSource('logs', 2000),
      buildSource('pings', 15_000),
    ];

    const nextSources = selectNextSources(sources);

    expect(nextSources.map(({ id }) => id)).toEqual(['pings', 'visits', 'logs']);
  });

  it('counts only the unread documents', () => {
    const page = { records: [], documentCount: 1000, nextCursor: 'visits/last' };
    const sources = [buildSource('visits', 1100, [page]), buildSource('logs', 200)];

    const nextSources = selectNextSources(sources);

    expect(nextSources.map(({ id }) => id)).toEqual(['logs', 'visits']);
  });
});
