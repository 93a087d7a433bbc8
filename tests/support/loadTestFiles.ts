import { globSync } from 'node:fs';
import path from 'node:path';

import { describe, jest } from '@jest/globals';

// Imported here so that its `afterEach` applies to every file, and not only to the first.
import './renderApp';

/**
 * Defines the tests of every file in `directory` in the calling test file. Jest would load the
 * whole app again for each file, which takes longer than most files' tests.
 */
export function loadTestFiles(directory: string): void {
  describe.each(globSync('*.test.tsx', { cwd: directory }).sort())('%s', (fileName) => {
    jest.requireActual(path.join(directory, fileName));
  });
}
