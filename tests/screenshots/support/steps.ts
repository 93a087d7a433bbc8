import { expect, type Locator } from '@playwright/test';

import type { Phone } from '../../e2e/support/phone';

/** Exceeds the width of a row, and has a word that does so with large text. */
export const LONG_NAME = 'Wilhelmina Featherstonehaugh-Cholmondeley';

type RouteCapture = [route: string, text: string | RegExp, name: string];

export function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export async function captureWhenVisible(
  phone: Phone,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(phone.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await phone.capture(name);
}

/** Opens each `route` in turn, and captures it as `name` once `text` is visible. */
export async function captureRoutes(phone: Phone, captures: RouteCapture[]): Promise<void> {
  for (const [route, text, name] of captures) {
    await phone.goToRoute(route);
    await captureWhenVisible(phone, text, name);
  }
}

/** Waits until Today has the client of every visit. */
export async function waitForClients({ page }: Phone): Promise<void> {
  await expect(page.getByRole('button', { name: 'Open visit' })).toBeVisible();
  await expect(page.getByText('Details not downloaded yet')).toHaveCount(0);
}
