import { difference } from 'es-toolkit';

export interface ScreenVariant {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

export const DEFAULT_VARIANT: ScreenVariant = {
  name: 'light-390',
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  fontScale: 1,
};

const VARIANTS: ScreenVariant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark-390', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'light-320', viewport: { width: 320, height: 640 } },
  { ...DEFAULT_VARIANT, name: 'large-text', fontScale: 2 },
];

/** Returns the variants named in the comma-separated `SCREENSHOT_VARIANTS`, or all of them. */
export function getSelectedVariants(): ScreenVariant[] {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.match(/[^\s,]+/g);
  if (!selectedNames) return VARIANTS;

  const knownNames = VARIANTS.map(({ name }) => name);
  const unknownNames = difference(selectedNames, knownNames);
  if (unknownNames.length > 0) {
    throw new Error(
      `SCREENSHOT_VARIANTS contains ${unknownNames.join(', ')}, expected ${knownNames.join(', ')}`,
    );
  }
  return VARIANTS.filter(({ name }) => selectedNames.includes(name));
}
