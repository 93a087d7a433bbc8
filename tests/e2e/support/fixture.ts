import path from 'node:path';

import { test as baseTest, type BrowserContext, expect } from '@playwright/test';
import { noop } from 'es-toolkit';

import { type ConsoleMonitor, monitorConsole } from './consoleMonitor';
import { createPhone, type Phone } from './phone';
import { DEFAULT_VARIANT } from './screenVariants';

export { expect };

export const test = baseTest.extend<{ openPhone: () => Promise<Phone> }>({
  /** Opens a new signed-out phone on each call. A console error or warning fails the test. */
  openPhone: async ({ browser }, provideFixture, testInfo) => {
    const contexts: BrowserContext[] = [];
    const consoleMonitors: ConsoleMonitor[] = [];

    await provideFixture(async () => {
      const context = await browser.newContext({ viewport: DEFAULT_VARIANT.viewport });
      contexts.push(context);
      // Leaves Metro's sockets unconnected, so that a source edit cannot reload the page.
      await context.routeWebSocket(/\/(hot|message)\b/, noop);

      const page = await context.newPage();
      const consoleMonitor = monitorConsole(page);
      consoleMonitors.push(consoleMonitor);
      await page.goto('/');
      return createPhone(page, consoleMonitor, path.basename(testInfo.file, '.spec.ts'));
    });

    const problems = consoleMonitors.flatMap((monitor) => monitor.getProblems());
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});
