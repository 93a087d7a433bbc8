import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildLog } from '@/dev/fixtures/careRecords';

import { isCacheTruncated, LOG_FEEDS } from '../logFeeds';
import { logTypeSchema } from '../observationLog';

const notes = range(100).map(() => buildLog({ type: 'note' }));

it('caches each type in exactly one feed', () => {
  expect(LOG_FEEDS.flatMap(({ types }) => types).sort()).toEqual([...logTypeSchema.options].sort());
});

it('reports truncation for a type that shares a full feed', () => {
  expect(isCacheTruncated(notes, 'pain')).toBe(true);
});

it('reports no truncation for a type of another feed', () => {
  expect(isCacheTruncated(notes, 'weight')).toBe(false);
});
