import path from 'node:path';

import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '@/dev/servers/projectDirectory';

import { scaleText } from './scaleText';
import { DEFAULT_VARIANT, getSelectedVariants, type ScreenVariant } from './screenVariants';

/** Covers a list's second layout pass and a sheet's animation to its new height. */
const LAYOUT_DELAY_MS = 400;

async function applyVariant(
  page: Page,
  { viewport, colorScheme, fontScale }: ScreenVariant,
): Promise<void> {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async (scale) => {
    window.preview.setFontScale(scale);
    await document.fonts.ready;
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }, fontScale);
  await page.evaluate(scaleText, fontScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // Scales the text that mounted during the delay.
  await page.evaluate(scaleText, fontScale);
}

/** Saves the current screen as `screenshots/<variant>/<fileName>` in each selected variant. */
export async function captureScreen(page: Page, fileName: string): Promise<void> {
  for (const variant of getSelectedVariants()) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots', variant.name, fileName),
      style: '#control-panel { display: none }',
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
