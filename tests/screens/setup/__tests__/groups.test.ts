import { globSync } from 'node:fs';
import path from 'node:path';

import { expect, it } from 'vitest';

it('has a group.ts beside every screen test, so that npm test runs it', () => {
  const groupDirectories = globSync('tests/screens/*/group.ts').map((file) => path.dirname(file));

  const ungroupedFiles = globSync('tests/screens/**/*.test.tsx').filter(
    (file) => !groupDirectories.includes(path.dirname(file)),
  );

  expect(ungroupedFiles).toEqual([]);
});
