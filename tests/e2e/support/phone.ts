import { expect, type Page } from '@playwright/test';
import { format, parseISO } from 'date-fns';

import type { Controls } from '@/dev/browser/controls';

import { captureScreen } from './captureScreen';
import type { ConsoleMonitor } from './consoleMonitor';

/** One browser preview, with its own storage and user. */
export interface Phone {
  page: Page;
  /** Signs in through the account chooser, and waits until the session is open. */
  signIn(email: string): Promise<void>;
  /** Starts the sign-in and returns at once, for a test that expects a refusal. */
  submitSignIn(email: string): Promise<void>;
  /** Navigates inside the running app, as a link does. */
  goToRoute(route: string): Promise<void>;
  setControls(controls: Partial<Controls>): Promise<void>;
  simulateBackground(durationMinutes: number): Promise<void>;
  /** Confirms `date` (`YYYY-MM-DD`) in the open date picker. */
  pickDate(date: string): Promise<void>;
  /** Confirms `time` (`HH:mm`) in the open time picker. */
  pickTime(time: string): Promise<void>;
  /** Saves `screenshots/<variant>/<area>-<name>.png`, where `area` is the spec file's name. */
  capture(name: string): Promise<void>;
  /** Stops later console messages that match `pattern` from failing the test. */
  allowConsoleMessage(pattern: RegExp): void;
}

export function createPhone(page: Page, consoleMonitor: ConsoleMonitor, area: string): Phone {
  const systemDialog = page.getByTestId('system-dialog');

  async function submitSignIn(email: string): Promise<void> {
    await page.getByRole('button', { name: /^(Sign in|Try again)$/ }).click();
    await systemDialog.getByRole('textbox').fill(email);
    await systemDialog.getByRole('button', { name: 'Continue' }).click();
  }

  async function confirmPicker(optionsByWheel: Record<string, string>): Promise<void> {
    for (const [wheelName, optionName] of Object.entries(optionsByWheel)) {
      const option = systemDialog
        .getByRole('radiogroup', { name: wheelName })
        .getByRole('radio', { name: optionName, exact: true });
      await option.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await expect(option).toBeChecked();
    }
    await systemDialog.getByRole('button', { name: 'Done' }).click();
  }

  return {
    page,
    submitSignIn,
    async signIn(email) {
      await submitSignIn(email);
      await expect
        .poll(() => page.evaluate(() => window.preview.sessionManager.store.getState().status))
        .toBe('signedIn');
    },
    goToRoute: (route) => page.evaluate((href) => window.preview.navigate(href), route),
    async setControls(controls) {
      if (controls.connection && controls.connection !== 'online')
        consoleMonitor.allowNetworkFailures();
      await page.evaluate((changes) => window.preview.setControls(changes), controls);
    },
    simulateBackground: (durationMinutes) =>
      page.evaluate((minutes) => window.preview.simulateBackground(minutes), durationMinutes),
    pickDate(date) {
      const day = parseISO(date);
      return confirmPicker({
        Year: format(day, 'yyyy'),
        Month: format(day, 'MMM'),
        Day: format(day, 'd'),
      });
    },
    pickTime: (time) => confirmPicker({ Hour: time.slice(0, 2), Minute: time.slice(3) }),
    capture: (name) => captureScreen(page, `${area}-${name}.png`),
    allowConsoleMessage: (pattern) => consoleMonitor.allowMessage(pattern),
  };
}
