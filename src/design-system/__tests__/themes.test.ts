import { describe, expect, it } from 'vitest';

import { brandColors, darkTheme, heroTheme, lightTheme } from '../themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function getLinearChannel(hexColor: string, offset: number): number {
  const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colours. */
function getContrastRatio(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function expectTextContrast(foreground: string, background: string): void {
  expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}

describe('getContrastRatio', () => {
  it('returns 4.54 for #767676 on white', () => {
    expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  });
});

describe.each(Object.entries({ lightTheme, darkTheme, heroTheme }))(
  'text contrast in %s',
  (_, { colors, tones }) => {
    describe.each(['background', 'surface', 'surfaceVariant'] as const)('on %s', (background) => {
      it.each(['text', 'muted', 'primary'] as const)('is at least 4.5 for %s', (foreground) => {
        expectTextContrast(colors[foreground], colors[background]);
      });
    });

    describe.each(Object.entries(tones))('of the %s tone', (_, tone) => {
      it('is at least 4.5 on its tint', () => {
        expectTextContrast(tone.text, tone.tint);
      });

      it.each(['background', 'surface', 'onPrimary'] as const)(
        'is at least 4.5 against %s',
        (color) => {
          expectTextContrast(tone.text, colors[color]);
        },
      );

      it('is at least 4.5 for text on its tint', () => {
        expectTextContrast(colors.text, tone.tint);
      });
    });

    it('is at least 4.5 for text on surfaceRaised', () => {
      expectTextContrast(colors.text, colors.surfaceRaised);
    });

    it('is at least 4.5 for onPrimary on primary', () => {
      expectTextContrast(colors.onPrimary, colors.primary);
    });

    it('is at least 4.5 for onSos on sos', () => {
      expectTextContrast(colors.onSos, brandColors.sos);
    });
  },
);

describe.each(Object.entries({ lightTheme, darkTheme }))(
  'control contrast in %s',
  (_, { colors }) => {
    it('is at least 3 for outline on surface', () => {
      const ratio = getContrastRatio(colors.outline, colors.surface);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    });
  },
);
