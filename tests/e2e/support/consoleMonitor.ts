import type { Page } from '@playwright/test';

import { EMULATOR_PROJECT_ID } from '@/dev/emulators';

/** Chromium logs each 4xx response, which is how a callable or a rule reports a refusal. */
const REFUSAL_PATTERN = /^Failed to load resource: the server responded with a status of 4\d\d/;

const NETWORK_FAILURE_PATTERN =
  /net::ERR_|blob:offline|Could not reach Cloud Firestore backend|Connection RPC '\w+'/;

export interface ConsoleMonitor {
  /** Accepts later messages that match `pattern`. */
  allowMessage(pattern: RegExp): void;
  allowNetworkFailures(): void;
  getProblems(): string[];
}

/** Collects the uncaught errors, console errors and console warnings of `page`. */
export function monitorConsole(page: Page): ConsoleMonitor {
  const allowedPatterns: RegExp[] = [];
  const problems: string[] = [];

  function recordProblem(text: string): void {
    if (!allowedPatterns.some((pattern) => pattern.test(text))) problems.push(text);
  }

  page.on('pageerror', (error) => recordProblem(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error' && message.type() !== 'warning') return;
    const isRefusal =
      REFUSAL_PATTERN.test(message.text()) && message.location().url.includes(EMULATOR_PROJECT_ID);
    if (!isRefusal) recordProblem(message.text());
  });

  return {
    allowMessage: (pattern) => allowedPatterns.push(pattern),
    allowNetworkFailures: () => allowedPatterns.push(NETWORK_FAILURE_PATTERN),
    getProblems: () => problems,
  };
}
