import { defineConfig } from '@playwright/test';

import { PREVIEW_URL } from './dev/servers/expoServer';
import { getChromiumPath } from './dev/servers/prerequisites';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', retries: 2 },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  globalSetup: './tests/e2e/support/globalSetup.ts',
  testMatch: '*.spec.ts',
  // The default on two cores is one worker.
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  // An assertion or an action can wait for the cold start of several functions in the emulator.
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    // Emulating a GPU in software is slower than drawing without one.
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-gpu'] },
  },
});
