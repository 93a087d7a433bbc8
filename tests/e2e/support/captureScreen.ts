import path from 'node:path';

import type { Page } from '@playwright/test';
import { isEqual, partition } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '@/scripts/projectDirectory';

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

/**
 * Returns the selected variants, starting with the page's colour scheme. A scheme change renders
 * every mounted screen again, so a capture makes only one, and the next capture reverses it.
 */
async function getOrderedVariants(page: Page): Promise<ScreenVariant[]> {
  const variants = partition(
    getSelectedVariants(),
    ({ colorScheme }) => colorScheme === 'light',
  ).flat();
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  return isDark ? variants.reverse() : variants;
}

function hasDefaultLayout({ viewport, fontScale }: ScreenVariant): boolean {
  return isEqual(viewport, DEFAULT_VARIANT.viewport) && fontScale === DEFAULT_VARIANT.fontScale;
}

/** Saves the current screen as `screenshots/<variant>/<fileName>` in each selected variant. */
export async function captureScreen(page: Page, fileName: string): Promise<void> {
  const variants = await getOrderedVariants(page);
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'screenshots', variant.name, fileName),
      style: '#control-panel { display: none }',
    });
  }
  const lastVariant = variants.at(-1);
  if (lastVariant && !hasDefaultLayout(lastVariant)) await applyVariant(page, DEFAULT_VARIANT);
}
