import { expect, it } from 'vitest';

import { findBundleProblems } from '../bundleChecks';

const BUNDLE = { name: 'ios', sizeBytes: 8_000_000, maxMegabytes: 8, modulePaths: ['/index.tsx'] };

it('accepts a bundle at the size limit', () => {
  expect(findBundleProblems(BUNDLE)).toEqual([]);
});

it('rejects a bundle over the size limit', () => {
  const problems = findBundleProblems({ ...BUNDLE, sizeBytes: 8_000_001 });

  expect(problems).toEqual(['The ios bundle is larger than 8 MB']);
});

it('rejects a module from dev/', () => {
  const problems = findBundleProblems({
    ...BUNDLE,
    modulePaths: ['/index.tsx', '/dev/fakePush.ts'],
  });

  expect(problems).toEqual(['The ios bundle contains the development module /dev/fakePush.ts']);
});

it('accepts a dev directory inside a library', () => {
  const modulePaths = ['/index.tsx', '/node_modules/library/dev/index.js'];

  expect(findBundleProblems({ ...BUNDLE, modulePaths })).toEqual([]);
});

it('rejects a source map with paths in another format', () => {
  const problems = findBundleProblems({ ...BUNDLE, modulePaths: ['index.tsx', 'dev/fakePush.ts'] });

  expect(problems).toEqual(['The ios source map does not list /index.tsx']);
});
